package edit

import (
	"bytes"
	"regexp"
	"unicode/utf8"
)

// escapePattern matches a surrogate pair, else one surrogate, else any other escape.
var escapePattern = regexp.MustCompile(`(?i)\\ud[89ab]..\\ud[c-f]..|\\ud[89a-f]..|\\.`)

// isWellFormedUnicode reports whether a JSON text is free of invalid UTF-8 and lone surrogates.
// encoding/json replaces both with U+FFFD, so they cannot be detected after decoding.
func isWellFormedUnicode(text []byte) bool {
	if !utf8.Valid(text) {
		return false
	}
	if !bytes.Contains(text, []byte(`\u`)) {
		return true
	}
	for _, escape := range escapePattern.FindAll(text, -1) {
		if len(escape) == len(`\ud800`) {
			return false
		}
	}
	return true
}
