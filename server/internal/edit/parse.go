package edit

import (
	"cmp"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	jsonv2 "github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	jsonv1 "github.com/go-json-experiment/json/v1"
	"github.com/google/uuid"

	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/validate"
)

const (
	// maxChangeCount exceeds an edit that sets every field and replaces every tag.
	maxChangeCount = 300
	// maxTimestamp is the largest integer that a JavaScript number holds exactly.
	maxTimestamp = 1<<53 - 1
)

const (
	problemNotUUID        = "Must be a UUID."
	problemUnknownKey     = "This can't be changed here."
	problemInvalidUnicode = "Contains a character that can't be saved."
)

type wireEdit struct {
	ID           string                `json:"id"`
	CollectionID string                `json:"collectionId"`
	BatchID      string                `json:"batchId"`
	EntityType   contract.EntityType   `json:"entityType"`
	EntityID     string                `json:"entityId"`
	Operation    contract.Operation    `json:"operation"`
	Changes      map[string]wireChange `json:"changes"`
}

type wireChange struct {
	Value     jsontext.Value `json:"value"`
	Timestamp *float64       `json:"timestamp"`
}

// Parse decodes and validates one edit. When problems is not empty the edit is invalid: it has
// no changes, and only those of its other members that could be read.
func Parse(text json.RawMessage) (parsed Edit, problems contract.FieldErrors) {
	var wire wireEdit
	// After a type mismatch, the v1 rules still fill the other members.
	decodeErr := jsonv1.Unmarshal(text, &wire)
	parsed = Edit{
		RawID:        wire.ID,
		ID:           parseID(wire.ID),
		CollectionID: parseID(wire.CollectionID),
		BatchID:      parseID(cmp.Or(wire.BatchID, wire.ID)),
		EntityType:   wire.EntityType,
		EntityID:     parseID(wire.EntityID),
		Operation:    wire.Operation,
	}
	if problems := checkEnvelope(parsed); len(problems) > 0 {
		return parsed, problems
	}
	if decodeErr != nil {
		return parsed, contract.FieldErrors{"changes": "Each change must have a value and a numeric timestamp."}
	}
	changes, problems := parseChanges(parsed, wire.Changes)
	if len(problems) > 0 {
		return parsed, problems
	}
	if !isWellFormedUnicode(text) {
		return parsed, contract.FieldErrors{"changes": problemInvalidUnicode}
	}
	parsed.Changes = changes
	return parsed, nil
}

// parseID returns uuid.Nil unless text is a UUID in its hyphenated form.
func parseID(text string) uuid.UUID {
	const hyphenatedLength = 36
	id, err := uuid.Parse(text)
	if err != nil || len(text) != hyphenatedLength {
		return uuid.Nil
	}
	return id
}

func checkEnvelope(parsed Edit) contract.FieldErrors {
	operations, isKnownType := schemas[parsed.EntityType]
	_, isKnownOperation := operations[parsed.Operation]
	switch {
	case parsed.ID == uuid.Nil:
		return contract.FieldErrors{"id": problemNotUUID}
	case parsed.CollectionID == uuid.Nil:
		return contract.FieldErrors{"collectionId": problemNotUUID}
	case parsed.BatchID == uuid.Nil:
		return contract.FieldErrors{"batchId": problemNotUUID}
	case parsed.EntityID == uuid.Nil:
		return contract.FieldErrors{"entityId": problemNotUUID}
	case !isKnownType:
		return contract.FieldErrors{"entityType": "Unknown entity type."}
	case !isKnownOperation:
		return contract.FieldErrors{"operation": "The entity type has no such operation."}
	default:
		return nil
	}
}

func parseChanges(parsed Edit, wireChanges map[string]wireChange) ([]Change, contract.FieldErrors) {
	if len(wireChanges) > maxChangeCount {
		return nil, contract.FieldErrors{"changes": fmt.Sprintf("An edit has at most %d changes.", maxChangeCount)}
	}
	rules := schemas[parsed.EntityType][parsed.Operation]
	needsTimestamp := parsed.Operation == contract.OperationUpdate || parsed.Operation == contract.OperationIncrement
	problems := contract.FieldErrors{}
	for _, key := range rules.requiredKeys {
		if _, isPresent := wireChanges[key]; !isPresent {
			problems[key] = "This is required."
		}
	}
	changesByKey := make(map[string]Change, len(wireChanges))
	for key, wire := range wireChanges {
		change, problem := parseChange(rules, key, wire)
		if _, isRepeated := changesByKey[change.Key]; problem == "" && isRepeated {
			problem = "This is listed twice."
		}
		if problem == "" && needsTimestamp && wire.Timestamp == nil {
			problem = "The change has no timestamp."
		}
		if problem != "" {
			problems[sanitizeKey(key)] = problem
			continue
		}
		changesByKey[change.Key] = change
	}
	return slices.SortedFunc(maps.Values(changesByKey), func(a, b Change) int { return cmp.Compare(a.Key, b.Key) }), problems
}

func parseChange(rules schema, key string, wire wireChange) (Change, string) {
	change, parseValue, problem := parseKey(rules, key)
	if problem != "" {
		return Change{}, problem
	}
	var value any
	if err := jsonv2.Unmarshal(wire.Value, &value); err != nil {
		if len(wire.Value) > 0 && !isWellFormedUnicode(wire.Value) {
			return Change{}, problemInvalidUnicode
		}
		return Change{}, "The value is missing or out of range."
	}
	if wire.Timestamp != nil {
		change.Timestamp = int64(min(max(*wire.Timestamp, 0), maxTimestamp))
	}
	change.Value, problem = parseValue(value)
	return change, problem
}

// parseKey returns a change that has the canonical form of key, and the parser of its value.
func parseKey(rules schema, key string) (Change, valueParser, string) {
	if parseValue, isProperty := rules.properties[key]; isProperty {
		return Change{Key: key}, parseValue, ""
	}
	if suffix, isValue := strings.CutPrefix(key, ValueKeyPrefix); isValue && rules.parseFieldValue != nil {
		if fieldID := parseID(suffix); fieldID != uuid.Nil {
			return Change{Key: ValueKeyPrefix + fieldID.String(), FieldID: fieldID}, rules.parseFieldValue, ""
		}
	}
	if suffix, isTag := strings.CutPrefix(key, TagKeyPrefix); isTag && rules.acceptsTags {
		tag := strings.ToLower(strings.TrimSpace(suffix))
		return Change{Key: TagKeyPrefix + tag}, parseTagState, validate.Name(tag, maxTagLength)
	}
	return Change{}, nil, problemUnknownKey
}

// isWellFormedUnicode reports whether a JSON text is free of invalid UTF-8 and lone surrogates.
// jsonv2.Unmarshal fails on both, but jsonv1.Unmarshal replaces them with U+FFFD.
func isWellFormedUnicode(text []byte) bool {
	return jsontext.Value(text).IsValid(jsontext.AllowDuplicateNames(true))
}

// sanitizeKey shortens a client's key and replaces NUL, so that a rejection that names the key
// can be stored as jsonb.
func sanitizeKey(key string) string {
	return fmt.Sprintf("%.100s", strings.ReplaceAll(key, "\x00", "\uFFFD"))
}
