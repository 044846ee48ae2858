package edit_test

import (
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/edit"
)

// FuzzParse checks that Parse never panics, and returns no text that PostgreSQL would refuse.
func FuzzParse(f *testing.F) {
	for _, seed := range []string{
		formatEdit("item", "create", formatChange("name", `"Écu"`), formatChange(valueKey, "1.5"), formatChange("tags.rare", "true")),
		formatEdit("item", "update", formatChange("containerId", `"`+entityID+`"`), formatChange(valueKey, `"a\u0000"`)),
		formatEdit("item", "increment", formatChange(valueKey, "-1")),
		formatEdit("container", "delete", formatChange("deleteMode", `"recursive"`)),
		formatEdit("field", "create", formatChange("label", `"\ud83e"`), formatChange("type", `"number"`)),
		formatEdit("field", "update", formatChange("format", `{"prefix":"€","decimals":2,"textCase":"title"}`)),
		formatEdit("collection", "update", formatChange("icon", `"archive"`)),
		formatEdit("photo", "update", formatChange("order", "3")),
		`null`,
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, text []byte) {
		parsed, problems := edit.Parse(text)

		for key, problem := range problems {
			requireStorable(t, key+problem)
		}
		if len(problems) > 0 {
			require.Empty(t, parsed.Changes)
			return
		}
		require.True(t, parsed.IsAddressable())
		require.True(t, parsed.EntityType.Valid())
		require.True(t, parsed.Operation.Valid())
		for _, change := range parsed.Changes {
			requireStorable(t, fmt.Sprint(change.Key, change.Value))
			require.GreaterOrEqual(t, change.Timestamp, int64(0))
		}
	})
}

func requireStorable(t *testing.T, text string) {
	t.Helper()
	require.True(t, utf8.ValidString(text) && !strings.ContainsRune(text, 0), "text %q has a NUL or invalid UTF-8", text)
}
