package edit

import (
	"math"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/validate"
)

// valueParser converts a decoded JSON value to its stored type. A problem that is not empty is a
// message for the user, and invalidates the result.
type valueParser func(value any) (parsed any, problem string)

const (
	maxTextValueLength = 4000
	maxTagLength       = 30
	minDate            = "0001-01-01"
)

const (
	problemNotText   = "Enter text."
	problemNotNumber = "Enter a number."
)

var appearanceNamePattern = regexp.MustCompile(`^[a-z0-9-]{1,40}$`)

func newNameParser(maxLength int) valueParser {
	return func(value any) (any, string) {
		text, isText := value.(string)
		if !isText && value != nil {
			return nil, problemNotText
		}
		return text, validate.Name(text, maxLength)
	}
}

// newTextParser returns a parser that reads null as the empty string.
func newTextParser(maxLength int) valueParser {
	return func(value any) (any, string) {
		text, isText := value.(string)
		if !isText && value != nil {
			return nil, problemNotText
		}
		return text, validate.Text(text, maxLength)
	}
}

func newChoiceParser(choices ...string) valueParser {
	return func(value any) (any, string) {
		if text, isText := value.(string); isText && slices.Contains(choices, text) {
			return text, ""
		}
		return nil, "Choose one of: " + strings.Join(choices, ", ") + "."
	}
}

func newIntegerParser(minimum, maximum float64) valueParser {
	return func(value any) (any, string) {
		number, isNumber := value.(float64)
		if !isNumber || number != math.Trunc(number) {
			return nil, "Enter a whole number."
		}
		if number < minimum || number > maximum {
			return nil, "This number is out of range."
		}
		return int(number), ""
	}
}

var parseOrder = newIntegerParser(math.MinInt32, math.MaxInt32)

func parseBoolean(value any) (any, string) {
	if _, isBoolean := value.(bool); !isBoolean {
		return nil, "Choose on or off."
	}
	return value, ""
}

func parseAppearanceName(value any) (any, string) {
	if text, _ := value.(string); !appearanceNamePattern.MatchString(text) {
		return nil, "Choose one from the list."
	}
	return value, ""
}

func parseContainerID(value any) (any, string) {
	if value == nil {
		return uuid.NullUUID{}, ""
	}
	text, _ := value.(string)
	id := parseID(text)
	if id == uuid.Nil {
		return nil, "Choose a container."
	}
	return catalog.Reference(id), ""
}

// parseTagState reads whether the item has the tag.
func parseTagState(value any) (any, string) {
	if value == nil {
		return false, ""
	}
	return parseBoolean(value)
}

func parseNumber(value any) (any, string) {
	number, isNumber := value.(float64)
	if !isNumber {
		return nil, problemNotNumber
	}
	if math.Abs(number) > catalog.MaxNumberMagnitude {
		return nil, "This number is too large."
	}
	return number, ""
}

// parseFieldValue applies the rules that hold for every field type. CheckFieldType applies the rest.
func parseFieldValue(value any) (any, string) {
	if value == nil || value == "" {
		return nil, ""
	}
	if text, isText := value.(string); isText {
		return text, validate.Text(text, maxTextValueLength)
	}
	if _, isNumber := value.(float64); isNumber {
		return parseNumber(value)
	}
	return nil, "Enter text, a number or a date."
}

// CheckFieldType returns a message for the user when a parsed value does not fit a field of
// fieldType, and the empty string otherwise.
func CheckFieldType(fieldType contract.FieldType, value any) string {
	text, isText := value.(string)
	switch {
	case value == nil:
		return ""
	case fieldType == contract.FieldTypeNumber && isText:
		return problemNotNumber
	case fieldType == contract.FieldTypeString && !isText:
		return problemNotText
	case fieldType == contract.FieldTypeDate && !isCalendarDate(text):
		return "Enter a valid date."
	default:
		return ""
	}
}

func isCalendarDate(text string) bool {
	_, err := time.Parse(time.DateOnly, text)
	return err == nil && text >= minDate
}
