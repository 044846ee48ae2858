package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/config"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"HTTP_ADDRESS":    ":8080",
		"DATABASE_URL":    "postgresql:///stowbook",
		"REDIS_URL":       "redis://127.0.0.1",
		"JWT_SECRET":      strings.Repeat("s", 32),
		"SMTP_URL":        "smtp://127.0.0.1",
		"MAIL_FROM":       "stowbook@example.com",
		"MEDIA_DIRECTORY": "media",
	}
}

func TestDefaultsTrustNoOriginOrProxyAndExposeNoMetrics(t *testing.T) {
	settings, err := config.Load(newEnvironment())

	require.NoError(t, err)
	assert.Empty(t, settings.AllowedOrigins)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.MetricsAddress)
}

func TestEmptyRequiredSettingIsNamed(t *testing.T) {
	for name := range newEnvironment() {
		environment := newEnvironment()
		environment[name] = ""

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestSettingOutOfRangeIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET": "short", "BCRYPT_COST": "3", "DATABASE_MAX_CONNECTIONS": "0", "RATE_LIMIT_EMAIL_PER_HOUR": "0", "MAIL_RETRY_INTERVAL": "1ms",
	} {
		environment := newEnvironment()
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}
