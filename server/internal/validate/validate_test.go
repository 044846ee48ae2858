package validate_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"stowbook.app/server/internal/validate"
)

func TestEmailAcceptsOrdinaryAddresses(t *testing.T) {
	for _, email := range []string{"ana@example.com", "ana.lima+coins@mail.example.co.uk", "o'neil@example.com", "ана@пример.рф"} {
		assert.Empty(t, validate.Email(email), email)
	}
}

func TestEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, email := range []string{
		"", "ana", "ana@", "ana@localhost", "ana@[192.0.2.1]", "Ana <ana@example.com>", "ana@example.com, ben@example.com",
		"ana@example.com\r\nBcc: ben@example.com", `"a b"@example.com`, "a\x00@example.com", "\xff@example.com",
		strings.Repeat("a", 243) + "@example.com",
	} {
		assert.NotEmpty(t, validate.Email(email), "%q", email)
	}
}

func TestTextCountsCodePoints(t *testing.T) {
	assert.Empty(t, validate.Text("я🪙", 2))
	assert.Equal(t, "Use at most 2 characters.", validate.Text("abc", 2))
}

func TestNameRefusesWhitespace(t *testing.T) {
	assert.Equal(t, "This is required.", validate.Name(" \t\u00a0", 80))
}
