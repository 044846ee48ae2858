package edit

import (
	"maps"

	"stowbook.app/server/internal/contract"
)

// schema lists the keys that one operation on one entity type accepts.
type schema struct {
	properties   map[string]valueParser
	requiredKeys []string
	// parseFieldValue parses the keys with ValueKeyPrefix. It is nil when none is accepted.
	parseFieldValue valueParser
	acceptsTags     bool
}

var collectionProperties = map[string]valueParser{
	"name":        newNameParser(80),
	"description": newTextParser(1000),
	"icon":        parseAppearanceName,
	"color":       parseAppearanceName,
}

var containerProperties = map[string]valueParser{
	"name":      newNameParser(80),
	"note":      newTextParser(1000),
	KeyParentID: parseContainerID,
	"sortIndex": parseOrder,
}

var fieldProperties = map[string]valueParser{
	"label":       newNameParser(40),
	"mandatory":   parseBoolean,
	"showInList":  parseBoolean,
	"searchable":  parseBoolean,
	"membersOnly": parseBoolean,
	"isCount":     parseBoolean,
	"showTotal":   parseBoolean,
	"isDueDate":   parseBoolean,
	"format":      parseFormat,
	"order":       parseOrder,
}

var itemProperties = map[string]valueParser{
	"name":         newNameParser(120),
	"description":  newTextParser(4000),
	KeyContainerID: parseContainerID,
}

var schemas = map[contract.EntityType]map[contract.Operation]schema{
	contract.EntityTypeCollection: {
		contract.OperationUpdate: {properties: collectionProperties},
	},
	contract.EntityTypeContainer: {
		contract.OperationCreate: {properties: containerProperties, requiredKeys: []string{"name"}},
		contract.OperationUpdate: {properties: containerProperties},
		contract.OperationDelete: {
			properties:   map[string]valueParser{KeyDeleteMode: newChoiceParser(DeleteModeMoveContents, DeleteModeRecursive)},
			requiredKeys: []string{KeyDeleteMode},
		},
		contract.OperationRestore: {},
	},
	contract.EntityTypeField: {
		contract.OperationCreate: {
			properties:   addProperty(fieldProperties, "type", newChoiceParser("string", "number", "date")),
			requiredKeys: []string{"label", "type"},
		},
		contract.OperationUpdate: {properties: fieldProperties},
		contract.OperationDelete: {},
	},
	contract.EntityTypeItem: {
		contract.OperationCreate: {
			properties:      itemProperties,
			requiredKeys:    []string{"name"},
			parseFieldValue: parseFieldValue,
			acceptsTags:     true,
		},
		contract.OperationUpdate:    {properties: itemProperties, parseFieldValue: parseFieldValue, acceptsTags: true},
		contract.OperationIncrement: {parseFieldValue: parseNumber},
		contract.OperationDelete:    {},
		contract.OperationRestore:   {},
	},
	contract.EntityTypePhoto: {
		contract.OperationUpdate: {properties: map[string]valueParser{"order": parseOrder}},
		contract.OperationDelete: {},
	},
}

func addProperty(properties map[string]valueParser, key string, parse valueParser) map[string]valueParser {
	extended := maps.Clone(properties)
	extended[key] = parse
	return extended
}
