package explore

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestCursorSurvivesEncoding(t *testing.T) {
	original := cursor{id: uuid.New(), searchName: "копеика 100%"}

	decoded, isValid := decodeCursor(original.encode())

	assert.True(t, isValid)
	assert.Equal(t, original, decoded)
}

func FuzzDecodeCursor(f *testing.F) {
	f.Add("short")
	f.Add(cursor{searchName: "coins"}.encode())
	f.Add(cursor{searchName: "\x00"}.encode())
	f.Add(cursor{searchName: "\xff"}.encode())
	f.Fuzz(func(t *testing.T, encoded string) {
		if decoded, isValid := decodeCursor(encoded); isValid {
			assert.NotContains(t, decoded.searchName, "\x00")
			assert.Equal(t, strings.ToValidUTF8(decoded.searchName, ""), decoded.searchName)
		}
	})
}
