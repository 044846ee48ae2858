package edit

import (
	"maps"
	"slices"

	"stowbook.app/server/internal/contract"
)

// DefaultFormat supplies the members that a format omits.
var DefaultFormat = contract.FieldFormat{
	ThousandsSep: true,
	DatePattern:  "dd MMM yyyy",
	TextCase:     contract.TextCaseNone,
}

var formatMembers = map[string]valueParser{
	"prefix":       newTextParser(20),
	"suffix":       newTextParser(20),
	"decimals":     newIntegerParser(0, 6),
	"thousandsSep": parseBoolean,
	"datePattern":  newNameParser(40),
	"textCase":     newChoiceParser("none", "upper", "lower", "title"),
}

func parseFormat(value any) (any, string) {
	members, isObject := value.(map[string]any)
	if !isObject && value != nil {
		return nil, "Choose a format."
	}
	format := DefaultFormat
	for _, name := range slices.Sorted(maps.Keys(members)) {
		parse, isKnown := formatMembers[name]
		if !isKnown {
			return nil, problemUnknownKey
		}
		member, problem := parse(members[name])
		if problem != "" {
			return nil, name + ": " + problem
		}
		setFormatMember(&format, name, member)
	}
	return format, ""
}

func setFormatMember(format *contract.FieldFormat, name string, value any) {
	switch name {
	case "prefix":
		format.Prefix = value.(string)
	case "suffix":
		format.Suffix = value.(string)
	case "decimals":
		format.Decimals = value.(int)
	case "thousandsSep":
		format.ThousandsSep = value.(bool)
	case "datePattern":
		format.DatePattern = value.(string)
	case "textCase":
		format.TextCase = contract.TextCase(value.(string))
	}
}
