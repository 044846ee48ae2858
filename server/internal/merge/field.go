package merge

import (
	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
)

func (s *State) applyToField(e edit.Edit) (Outcome, *apierror.Error) {
	field, exists := s.Fields[e.EntityID]
	switch {
	case e.Operation == contract.OperationCreate && exists:
		return Outcome{}, ErrAlreadyExists
	case e.Operation == contract.OperationCreate:
		return s.createField(e)
	case !exists:
		return Outcome{}, errNotFound
	case e.Operation == contract.OperationDelete:
		return s.deleteField(field), nil
	default:
		return s.updateField(field, e.Changes)
	}
}

func (s *State) createField(e edit.Edit) (Outcome, *apierror.Error) {
	if s.Collection.FieldCount >= catalog.MaxFieldCount {
		return Outcome{}, errFieldLimit
	}
	field := &catalog.Field{
		ID:           e.EntityID,
		CollectionID: s.Collection.ID,
		Searchable:   true,
		Format:       edit.DefaultFormat,
		Timestamps:   catalog.Timestamps{},
		Version:      s.Collection.NextVersion(),
	}
	initializeRow(field, e.Changes, setFieldValue)
	s.Fields[field.ID] = field
	s.CreatedFieldIDs[field.ID] = true
	s.Collection.FieldCount++
	return newOutcome(field.ID, field.Label), nil
}

func (s *State) updateField(field *catalog.Field, changes []edit.Change) (Outcome, *apierror.Error) {
	if field.DeletedAt != nil {
		return Outcome{}, errNotFound
	}
	winners := s.selectWinners(field.Timestamps, changes)
	if len(winners) == 0 {
		return Outcome{}, nil
	}
	differences := updateRow(field, field.Timestamps, winners, setFieldValue)
	field.Version = s.Collection.NextVersion()
	return newUpdateOutcome(field.ID, field.Label, differences), nil
}

// deleteField writes only the tombstone. Reads omit the field's values until a job removes them.
func (s *State) deleteField(field *catalog.Field) Outcome {
	if field.DeletedAt != nil {
		return Outcome{}
	}
	field.DeletedAt = &s.Now
	field.Version = s.Collection.NextVersion()
	s.Collection.FieldCount--
	return newOutcome(field.ID, field.Label)
}

func setFieldValue(field *catalog.Field, change edit.Change) Difference {
	switch change.Key {
	case "label":
		return swapValue(&field.Label, change.Value)
	case "type":
		return swapValue(&field.Type, contract.FieldType(change.Value.(string)))
	case "format":
		return swapValue(&field.Format, change.Value)
	case "order":
		return swapValue(&field.SortOrder, change.Value)
	}
	flags := map[string]*bool{
		"mandatory":   &field.Mandatory,
		"showInList":  &field.ShowInList,
		"searchable":  &field.Searchable,
		"membersOnly": &field.MembersOnly,
		"isCount":     &field.IsCount,
		"showTotal":   &field.ShowTotal,
		"isDueDate":   &field.IsDueDate,
	}
	return swapValue(flags[change.Key], change.Value)
}
