// Package validate checks text that users supply. Each check returns a message for the user, or
// the empty string for a valid value.
package validate

import (
	"fmt"
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"
)

const maxEmailBytes = 254

// Text checks that value has at most maxLength code points and that PostgreSQL can store it.
func Text(value string, maxLength int) string {
	if !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
		return "This contains a character that cannot be saved."
	}
	if utf8.RuneCountInString(value) > maxLength {
		return fmt.Sprintf("Use at most %d characters.", maxLength)
	}
	return ""
}

// Name checks value like Text, and that it is not blank.
func Name(value string, maxLength int) string {
	if strings.TrimSpace(value) == "" {
		return "This is required."
	}
	return Text(value, maxLength)
}

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// Email checks that email is one bare address, without a display name or a comment.
func Email(email string) string {
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	isValid := err == nil && address.Address == email && len(email) <= maxEmailBytes &&
		strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[") &&
		!strings.ContainsFunc(email, func(r rune) bool { return unicode.IsControl(r) || unicode.IsSpace(r) })
	if !isValid {
		return "Enter a valid email address."
	}
	return ""
}
