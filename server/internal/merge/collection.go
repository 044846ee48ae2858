package merge

import (
	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/edit"
)

func (s *State) applyToCollection(e edit.Edit) (Outcome, *apierror.Error) {
	if e.EntityID != s.Collection.ID {
		return Outcome{}, errNotFound
	}
	winners := s.selectWinners(s.Collection.Timestamps, e.Changes)
	if len(winners) == 0 {
		return Outcome{}, nil
	}
	differences := updateRow(s.Collection, s.Collection.Timestamps, winners, setCollectionValue)
	s.Collection.NextVersion()
	return newUpdateOutcome(s.Collection.ID, s.Collection.Name, differences), nil
}

func setCollectionValue(row *collection.Row, change edit.Change) Difference {
	properties := map[string]*string{
		"name":        &row.Name,
		"description": &row.Description,
		"icon":        &row.Icon,
		"color":       &row.Color,
	}
	return swapValue(properties[change.Key], change.Value)
}
