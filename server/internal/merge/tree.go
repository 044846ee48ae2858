package merge

import (
	"slices"

	"github.com/google/uuid"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/edit"
)

// findLiveContainer returns id when that container is live, else its nearest live ancestor, else
// the root.
func (s *State) findLiveContainer(id uuid.NullUUID) uuid.NullUUID {
	for id.Valid && s.Containers[id.UUID].IsDeleted() {
		id = s.Containers[id.UUID].ParentID
	}
	return id
}

// isInSubtree reports whether id is rootID or one of its descendants.
func (s *State) isInSubtree(id uuid.NullUUID, rootID uuid.UUID) bool {
	for id.Valid && id.UUID != rootID {
		id = s.Containers[id.UUID].ParentID
	}
	return id.Valid
}

// resolveDestination returns changes with the container that key names replaced by its nearest
// live ancestor.
func (s *State) resolveDestination(changes []edit.Change, key string) ([]edit.Change, *apierror.Error) {
	index := slices.IndexFunc(changes, func(change edit.Change) bool { return change.Key == key })
	if index < 0 {
		return changes, nil
	}
	destination := changes[index].Value.(uuid.NullUUID)
	if destination.Valid && s.Containers[destination.UUID] == nil {
		return nil, errNotFound
	}
	resolved := slices.Clone(changes)
	resolved[index].Value = s.findLiveContainer(destination)
	return resolved, nil
}
