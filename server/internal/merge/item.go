package merge

import (
	"maps"
	"slices"

	"github.com/google/uuid"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
)

func (s *State) applyToItem(e edit.Edit) (Outcome, *apierror.Error) {
	item, exists := s.Items[e.EntityID]
	switch {
	case e.Operation == contract.OperationCreate && exists:
		return Outcome{}, ErrAlreadyExists
	case e.Operation == contract.OperationCreate:
		return s.createItem(e)
	case !exists:
		return Outcome{}, errNotFound
	case e.Operation == contract.OperationDelete:
		return s.deleteItem(item, e.AuthorID), nil
	case item.IsPurged:
		return Outcome{}, errNotFound
	case e.Operation == contract.OperationRestore:
		return s.restoreItem(item)
	case e.Operation == contract.OperationIncrement:
		return s.incrementItem(item, e.Changes)
	default:
		return s.updateItem(item, e.Changes)
	}
}

func (s *State) createItem(e edit.Edit) (Outcome, *apierror.Error) {
	if s.Collection.ItemCount >= catalog.MaxItemCount {
		return Outcome{}, errItemLimit
	}
	changes, droppedKeys, rejection := s.resolveItemChanges(e.Changes)
	if rejection != nil {
		return Outcome{}, rejection
	}
	item := &catalog.Item{
		ID:           e.EntityID,
		CollectionID: s.Collection.ID,
		FieldValues:  map[string]any{},
		Tags:         []string{},
		Timestamps:   catalog.Timestamps{},
		CreatedBy:    catalog.Reference(e.AuthorID),
	}
	initializeRow(item, changes, setItemValue)
	if len(item.Tags) > catalog.MaxTagCount {
		return Outcome{}, errTagLimit
	}
	s.storeItem(item)
	s.CreatedItemIDs[item.ID] = true
	s.Collection.ItemCount++
	outcome := newOutcome(item.ID, item.Name)
	outcome.DroppedKeys = droppedKeys
	return outcome, nil
}

func (s *State) updateItem(stored *catalog.Item, changes []edit.Change) (Outcome, *apierror.Error) {
	changes, droppedKeys, rejection := s.resolveItemChanges(changes)
	if rejection != nil {
		return Outcome{}, rejection
	}
	winners := s.selectWinners(stored.Timestamps, changes)
	for index, change := range winners {
		winners[index].Value = s.replayIncrements(stored.ID, change)
	}
	item := cloneItem(stored)
	differences := updateRow(item, item.Timestamps, winners, setItemValue)
	if len(item.Tags) > catalog.MaxTagCount {
		return Outcome{}, errTagLimit
	}
	if len(winners) > 0 {
		s.storeItem(item)
	}
	return newItemUpdateOutcome(item, differences, droppedKeys), nil
}

func (s *State) deleteItem(item *catalog.Item, authorID uuid.UUID) Outcome {
	if item.IsDeleted() {
		return Outcome{}
	}
	item.Deletion = s.newDeletion(authorID)
	s.storeItem(item)
	s.Collection.ItemCount--
	return newOutcome(item.ID, item.Name)
}

func (s *State) restoreItem(item *catalog.Item) (Outcome, *apierror.Error) {
	if !item.IsDeleted() {
		return Outcome{}, nil
	}
	if s.Collection.ItemCount >= catalog.MaxItemCount {
		return Outcome{}, errItemLimit
	}
	item.Deletion = catalog.Deletion{}
	item.ContainerID = s.findLiveContainer(item.ContainerID)
	s.storeItem(item)
	s.Collection.ItemCount++
	return newOutcome(item.ID, item.Name), nil
}

// storeItem gives item the next version.
func (s *State) storeItem(item *catalog.Item) {
	item.Version = s.Collection.NextVersion()
	item.UpdatedAt = s.Now
	s.Items[item.ID] = item
}

// cloneItem returns a copy that an edit can change and then abandon.
func cloneItem(item *catalog.Item) *catalog.Item {
	clone := *item
	clone.FieldValues = maps.Clone(item.FieldValues)
	clone.Tags = slices.Clone(item.Tags)
	clone.Timestamps = maps.Clone(item.Timestamps)
	return &clone
}

func newItemUpdateOutcome(item *catalog.Item, differences Differences, droppedKeys []string) Outcome {
	outcome := newUpdateOutcome(item.ID, item.Name, differences)
	outcome.DroppedKeys = droppedKeys
	outcome.TargetDeleted = item.IsDeleted()
	return outcome
}
