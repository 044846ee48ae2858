package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testSender = "stowbook@example.com"

func TestOnlyALoopbackHostMayOmitTLS(t *testing.T) {
	for smtpURL, expectedPolicy := range map[string]string{
		"smtp://127.0.0.1:2525":   "NoTLS",
		"smtp://[::1]:2525":       "NoTLS",
		"smtp://localhost:2525":   "NoTLS",
		"smtp://mail.example.com": "TLSMandatory",
		"smtp://192.0.2.1":        "TLSMandatory",
	} {
		sender, err := NewSender(smtpURL, testSender)

		require.NoError(t, err)
		assert.Equal(t, expectedPolicy, sender.client.TLSPolicy(), smtpURL)
	}
}

func TestPortDefaultsToTheSchemesSubmissionPort(t *testing.T) {
	for smtpURL, expectedAddress := range map[string]string{
		"smtp://mail.example.com":                "mail.example.com:587",
		"smtps://mail.example.com":               "mail.example.com:465",
		"smtps://ana:secret@mail.example.com:25": "mail.example.com:25",
	} {
		sender, err := NewSender(smtpURL, testSender)

		require.NoError(t, err)
		assert.Equal(t, expectedAddress, sender.client.ServerAddr())
	}
}

func TestInvalidURLIsReportedWithoutItsPassword(t *testing.T) {
	for _, smtpURL := range []string{"https://ana:secret@mail.example.com", "smtp://ana:secret@mail.example.com:port", "smtp://ana:secret@mail.example.com:99999"} {
		_, err := NewSender(smtpURL, testSender)

		require.ErrorContains(t, err, "SMTP_URL")
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestInvalidSenderAddressIsReported(t *testing.T) {
	_, err := NewSender("smtp://localhost", "Stowbook")

	assert.ErrorContains(t, err, "MAIL_FROM")
}
