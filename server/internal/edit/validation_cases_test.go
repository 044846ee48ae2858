package edit_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
)

// validationCase is an entry of the file that the app's tests also run.
type validationCase struct {
	Name  string
	Rule  string
	Value json.RawMessage
	Valid bool
}

// expandValue returns the case's value as JSON source, which preserves a lone surrogate.
func (c validationCase) expandValue() string {
	var repetition struct {
		Repeat string
		Count  int
	}
	if json.Unmarshal(c.Value, &repetition) != nil {
		return string(c.Value)
	}
	return `"` + strings.Repeat(repetition.Repeat, repetition.Count) + `"`
}

func isValidUpdate(entityType, key, value string) bool {
	_, problems := edit.Parse(json.RawMessage(formatEdit(entityType, "update", formatChange(key, value))))
	return len(problems) == 0
}

func isValidFieldValue(fieldType contract.FieldType, value string) bool {
	parsed, problems := edit.Parse(json.RawMessage(formatEdit("item", "update", formatChange(valueKey, value))))
	return len(problems) == 0 && edit.CheckFieldType(fieldType, parsed.GetValue(valueKey)) == ""
}

var validatorsByRule = map[string]func(value string) bool{
	"collectionName":        func(value string) bool { return isValidUpdate("collection", "name", value) },
	"collectionDescription": func(value string) bool { return isValidUpdate("collection", "description", value) },
	"containerName":         func(value string) bool { return isValidUpdate("container", "name", value) },
	"containerNote":         func(value string) bool { return isValidUpdate("container", "note", value) },
	"fieldLabel":            func(value string) bool { return isValidUpdate("field", "label", value) },
	"itemName":              func(value string) bool { return isValidUpdate("item", "name", value) },
	"itemDescription":       func(value string) bool { return isValidUpdate("item", "description", value) },
	"textValue":             func(value string) bool { return isValidFieldValue(contract.FieldTypeString, value) },
	"numberValue":           func(value string) bool { return isValidFieldValue(contract.FieldTypeNumber, value) },
	"dateValue":             func(value string) bool { return isValidFieldValue(contract.FieldTypeDate, value) },
	"tag":                   func(value string) bool { return isValidUpdate("item", "tags."+strings.Trim(value, `"`), "true") },
	"affix":                 func(value string) bool { return isValidUpdate("field", "format", `{"prefix":`+value+`}`) },
	"decimals":              func(value string) bool { return isValidUpdate("field", "format", `{"decimals":`+value+`}`) },
}

func TestSharedValidationCases(t *testing.T) {
	text, err := os.ReadFile("../../testdata/validation-cases.json")
	require.NoError(t, err)
	var cases []validationCase
	require.NoError(t, json.Unmarshal(text, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		t.Run(testCase.Rule+"/"+testCase.Name, func(t *testing.T) {
			require.Contains(t, validatorsByRule, testCase.Rule)
			assert.Equal(t, testCase.Valid, validatorsByRule[testCase.Rule](testCase.expandValue()))
		})
	}
}
