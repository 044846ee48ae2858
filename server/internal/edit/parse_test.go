package edit_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
)

const (
	editID       = "11111111-1111-4111-8111-111111111111"
	collectionID = "22222222-2222-4222-8222-222222222222"
	entityID     = "33333333-3333-4333-8333-333333333333"
	fieldID      = "abcdef44-4444-4444-8444-444444444444"
	valueKey     = "values." + fieldID
)

// formatEdit returns the JSON text of an edit whose changes object has the given members.
func formatEdit(entityType, operation string, members ...string) string {
	return fmt.Sprintf(`{"id":%q,"collectionId":%q,"entityId":%q,"entityType":%q,"operation":%q,"changes":{%s}}`,
		editID, collectionID, entityID, entityType, operation, strings.Join(members, ","))
}

// formatChange takes key and value as JSON source, so that a test can use any escape.
func formatChange(key, value string) string {
	return `"` + key + `":{"value":` + value + `,"timestamp":1000}`
}

func parseValidEdit(t *testing.T, text string) edit.Edit {
	t.Helper()
	parsed, problems := edit.Parse(json.RawMessage(text))
	require.Empty(t, problems)
	return parsed
}

func TestParseReadsEveryMember(t *testing.T) {
	parsed := parseValidEdit(t, formatEdit("item", "update", formatChange(valueKey, "12.5"), formatChange("name", `"Écu"`)))

	assert.Equal(t, edit.Edit{
		RawID:        editID,
		ID:           uuid.MustParse(editID),
		CollectionID: uuid.MustParse(collectionID),
		BatchID:      uuid.MustParse(editID),
		EntityType:   contract.EntityTypeItem,
		EntityID:     uuid.MustParse(entityID),
		Operation:    contract.OperationUpdate,
		Changes: []edit.Change{
			{Key: "name", Value: "Écu", Timestamp: 1000},
			{Key: valueKey, Value: 12.5, Timestamp: 1000, FieldID: uuid.MustParse(fieldID)},
		},
	}, parsed)
}

func TestParseNormalizesChanges(t *testing.T) {
	cases := []struct {
		name          string
		change        string
		expectedKey   string
		expectedValue any
	}{
		{"tag is trimmed and lower-cased", formatChange("tags. Rare ", "true"), "tags.rare", true},
		{"null removes a tag", formatChange("tags.rare", "null"), "tags.rare", false},
		{"null clears a description", formatChange("description", "null"), "description", ""},
		{"null container is the root", formatChange("containerId", "null"), "containerId", uuid.NullUUID{}},
		{"empty text clears a value", formatChange(valueKey, `""`), valueKey, nil},
		{"zero is a value", formatChange(valueKey, "0"), valueKey, 0.0},
		{"field ID is lower-cased", formatChange("values."+strings.ToUpper(fieldID), "1"), valueKey, 1.0},
		{"escaped surrogate pair is one character", formatChange("name", `"\ud83e\ude99"`), "name", "🪙"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			changes := parseValidEdit(t, formatEdit("item", "update", testCase.change)).Changes

			require.Len(t, changes, 1)
			assert.Equal(t, testCase.expectedKey, changes[0].Key)
			assert.Equal(t, testCase.expectedValue, changes[0].Value)
		})
	}
}

func TestParseFillsMissingFormatMembers(t *testing.T) {
	parsed := parseValidEdit(t, formatEdit("field", "update", formatChange("format", `{"prefix":"€ ","decimals":2}`)))

	expected := contract.FieldFormat{Prefix: "€ ", Decimals: 2, ThousandsSep: true, DatePattern: "dd MMM yyyy", TextCase: "none"}
	assert.Equal(t, expected, parsed.GetValue("format"))
}

func TestParseNamesTheInvalidMember(t *testing.T) {
	update := formatEdit("item", "update")
	tooManyChanges := make([]string, 301)
	for index := range tooManyChanges {
		tooManyChanges[index] = formatChange(fmt.Sprintf("tags.%d", index), "null")
	}
	cases := []struct{ name, text, expectedKey string }{
		{"not an object", `[1]`, "id"},
		{"numeric ID", strings.Replace(update, `"`+editID+`"`, "7", 1), "id"},
		{"collection ID in URN form", strings.Replace(update, collectionID, "urn:uuid:"+collectionID, 1), "collectionId"},
		{"nil entity ID", strings.Replace(update, entityID, uuid.Nil.String(), 1), "entityId"},
		{"malformed batch ID", strings.Replace(update, "{", `{"batchId":"x",`, 1), "batchId"},
		{"unknown entity type", formatEdit("user", "update"), "entityType"},
		{"unknown operation", formatEdit("item", "merge"), "operation"},
		{"restoration of a field", formatEdit("field", "restore"), "operation"},
		{"deletion of a collection", formatEdit("collection", "delete"), "operation"},
		{"unknown key", formatEdit("item", "update", formatChange("createdBy", `"x"`)), "createdBy"},
		{"visibility key", formatEdit("collection", "update", formatChange("isPublic", "true")), "isPublic"},
		{"type of an existing field", formatEdit("field", "update", formatChange("type", `"date"`)), "type"},
		{"creation without a name", formatEdit("item", "create"), "name"},
		{"field without a type", formatEdit("field", "create", formatChange("label", `"Year"`)), "type"},
		{"container deletion without a mode", formatEdit("container", "delete"), "deleteMode"},
		{"null name", formatEdit("item", "update", formatChange("name", "null")), "name"},
		{"change without a value", formatEdit("item", "update", `"description":{"timestamp":1}`), "description"},
		{"update without a timestamp", formatEdit("item", "update", `"name":{"value":"a"}`), "name"},
		{"change that is not an object", formatEdit("item", "update", `"name":"a"`), "changes"},
		{"number above float64", formatEdit("item", "update", formatChange(valueKey, "1e999")), valueKey},
		{"object as a value", formatEdit("item", "update", formatChange(valueKey, "{}")), valueKey},
		{"increment by text", formatEdit("item", "increment", formatChange(valueKey, `"1"`)), valueKey},
		{"increment of a name", formatEdit("item", "increment", formatChange("name", "1")), "name"},
		{"sort index above int32", formatEdit("container", "update", formatChange("sortIndex", "2147483648")), "sortIndex"},
		{"unknown format member", formatEdit("field", "update", formatChange("format", `{"color":"red"}`)), "format"},
		{"upper-case icon", formatEdit("collection", "update", formatChange("icon", `"Archive"`)), "icon"},
		{"NUL in a key", formatEdit("item", "update", formatChange(`a\u0000`, "1")), "a\uFFFD"},
		{"invalid UTF-8", formatEdit("item", "update", formatChange("name", "\"a\xff\"")), "name"},
		{"more than 300 changes", formatEdit("item", "update", tooManyChanges...), "changes"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, problems := edit.Parse(json.RawMessage(testCase.text))

			assert.Contains(t, problems, testCase.expectedKey)
		})
	}
}

func TestParseRejectsTwoKeysForOneTag(t *testing.T) {
	text := formatEdit("item", "update", formatChange("tags.rare", "true"), formatChange("tags.RARE", "null"))

	_, problems := edit.Parse(json.RawMessage(text))

	assert.Len(t, problems, 1)
}

func TestParseKeepsTheIDsOfAnInvalidEdit(t *testing.T) {
	parsed, _ := edit.Parse(json.RawMessage(formatEdit("item", "update", `"name":7`)))

	assert.True(t, parsed.IsAddressable())
}
