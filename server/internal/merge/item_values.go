package merge

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
)

// resolveItemChanges checks the container and the fields that changes name. It removes the
// values of deleted fields, and returns their keys.
func (s *State) resolveItemChanges(changes []edit.Change) (resolved []edit.Change, droppedKeys []string, rejection *apierror.Error) {
	problems := contract.FieldErrors{}
	for _, change := range changes {
		field := s.Fields[change.FieldID]
		switch {
		case change.FieldID == uuid.Nil:
			resolved = append(resolved, change)
		case field == nil:
			return nil, nil, errNotFound
		case field.DeletedAt != nil:
			droppedKeys = append(droppedKeys, change.Key)
		default:
			if problem := edit.CheckFieldType(field.Type, change.Value); problem != "" {
				problems[change.Key] = problem
			}
			resolved = append(resolved, change)
		}
	}
	if len(problems) > 0 {
		return nil, nil, apierror.InvalidFields(problems)
	}
	resolved, rejection = s.resolveDestination(resolved, edit.KeyContainerID)
	return resolved, droppedKeys, rejection
}

func setItemValue(item *catalog.Item, change edit.Change) Difference {
	if fieldID, isValue := strings.CutPrefix(change.Key, edit.ValueKeyPrefix); isValue {
		return setCustomValue(item, fieldID, change.Value)
	}
	if tag, isTag := strings.CutPrefix(change.Key, edit.TagKeyPrefix); isTag {
		return setTag(item, tag, change.Value.(bool))
	}
	switch change.Key {
	case "name":
		return swapValue(&item.Name, change.Value)
	case "description":
		return swapValue(&item.Description, change.Value)
	default:
		return swapValue(&item.ContainerID, change.Value)
	}
}

func setCustomValue(item *catalog.Item, fieldID string, value any) Difference {
	previous := item.FieldValues[fieldID]
	if value == nil {
		delete(item.FieldValues, fieldID)
	} else {
		item.FieldValues[fieldID] = value
	}
	return Difference{Previous: previous, Value: value}
}

func setTag(item *catalog.Item, tag string, isPresent bool) Difference {
	index, wasPresent := slices.BinarySearch(item.Tags, tag)
	if isPresent && !wasPresent {
		item.Tags = slices.Insert(item.Tags, index, tag)
	}
	if !isPresent && wasPresent {
		item.Tags = slices.Delete(item.Tags, index, index+1)
	}
	return Difference{Previous: wasPresent, Value: isPresent}
}
