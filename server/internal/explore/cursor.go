package explore

import (
	"encoding/base64"

	"github.com/google/uuid"

	"stowbook.app/server/internal/validate"
)

// cursor is the sort key of the last collection of a page. The zero value precedes the first page.
type cursor struct {
	id         uuid.UUID
	searchName string
}

func (c cursor) encode() string {
	return base64.RawURLEncoding.EncodeToString(append(c.id[:], c.searchName...))
}

func decodeCursor(encoded string) (decoded cursor, isValid bool) {
	if encoded == "" {
		return cursor{}, true
	}
	data, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil || len(data) < len(decoded.id) {
		return cursor{}, false
	}
	idLength := copy(decoded.id[:], data)
	decoded.searchName = string(data[idLength:])
	return decoded, validate.Text(decoded.searchName, len(data)) == ""
}
