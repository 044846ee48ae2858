package merge

import (
	"github.com/google/uuid"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
)

func (s *State) applyToContainer(e edit.Edit) (Outcome, *apierror.Error) {
	container, exists := s.Containers[e.EntityID]
	switch {
	case e.Operation == contract.OperationCreate && exists:
		return Outcome{}, ErrAlreadyExists
	case e.Operation == contract.OperationCreate:
		return s.createContainer(e)
	case !exists:
		return Outcome{}, errNotFound
	case e.Operation == contract.OperationDelete:
		return s.deleteContainer(container, e), nil
	case container.IsPurged:
		return Outcome{}, errNotFound
	case e.Operation == contract.OperationRestore:
		return s.restoreContainer(container)
	default:
		return s.updateContainer(container, e.Changes)
	}
}

func (s *State) createContainer(e edit.Edit) (Outcome, *apierror.Error) {
	if s.Collection.ContainerCount >= catalog.MaxContainerCount {
		return Outcome{}, errContainerLimit
	}
	changes, rejection := s.resolveDestination(e.Changes, edit.KeyParentID)
	if rejection != nil {
		return Outcome{}, rejection
	}
	container := &catalog.Container{
		ID:           e.EntityID,
		CollectionID: s.Collection.ID,
		Timestamps:   catalog.Timestamps{},
		Version:      s.Collection.NextVersion(),
	}
	initializeRow(container, changes, setContainerValue)
	s.Containers[container.ID] = container
	s.CreatedContainerIDs[container.ID] = true
	s.Collection.ContainerCount++
	return newOutcome(container.ID, container.Name), nil
}

func (s *State) updateContainer(container *catalog.Container, changes []edit.Change) (Outcome, *apierror.Error) {
	changes, rejection := s.resolveDestination(changes, edit.KeyParentID)
	if rejection != nil {
		return Outcome{}, rejection
	}
	winners := s.selectWinners(container.Timestamps, changes)
	for _, change := range winners {
		if change.Key == edit.KeyParentID && s.isInSubtree(change.Value.(uuid.NullUUID), container.ID) {
			return Outcome{}, errCycle
		}
	}
	differences := updateRow(container, container.Timestamps, winners, setContainerValue)
	if len(winners) > 0 {
		container.Version = s.Collection.NextVersion()
	}
	outcome := newUpdateOutcome(container.ID, container.Name, differences)
	outcome.TargetDeleted = container.IsDeleted()
	return outcome, nil
}

func setContainerValue(container *catalog.Container, change edit.Change) Difference {
	switch change.Key {
	case "name":
		return swapValue(&container.Name, change.Value)
	case "note":
		return swapValue(&container.Note, change.Value)
	case edit.KeyParentID:
		return swapValue(&container.ParentID, change.Value)
	default:
		return swapValue(&container.SortIndex, change.Value)
	}
}
