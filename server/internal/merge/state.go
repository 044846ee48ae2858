// Package merge applies edits to the rows of one collection, in memory.
package merge

import (
	"time"

	"github.com/google/uuid"

	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/collection"
)

// State holds the rows that a sequence of edits reads or changes. A row has changed when its
// version is above the version that the collection had before the sequence.
type State struct {
	Collection *collection.Row
	Now        time.Time

	// Containers includes the parent of each deleted container that it includes. When the sequence
	// edits a container, it includes every ancestor.
	Containers map[uuid.UUID]*catalog.Container
	Fields     map[uuid.UUID]*catalog.Field
	Items      map[uuid.UUID]*catalog.Item
	Photos     map[uuid.UUID]*catalog.Photo
	// Increments holds the applied increments of each item in arrival order.
	Increments map[uuid.UUID][]Increment
	// Contents holds the rows that the deletion or restoration of a container affects. Such an
	// edit is alone in its sequence.
	Contents Contents
	// ForeignIDs holds the IDs that the edits name and that belong to another collection.
	ForeignIDs map[uuid.UUID]bool

	CreatedContainerIDs map[uuid.UUID]bool
	CreatedFieldIDs     map[uuid.UUID]bool
	CreatedItemIDs      map[uuid.UUID]bool
	// ChangedPhotos holds the photos that the edits changed; photos have no version.
	ChangedPhotos map[uuid.UUID]*catalog.Photo
}

// Increment is an applied increment of one value.
type Increment struct {
	Key       string
	Delta     float64
	Timestamp int64
}

// Contents is the rows inside a container.
type Contents struct {
	// Containers points to entries of State.Containers.
	Containers []*catalog.Container
	Items      []*ItemLocation
}

// ItemLocation is the part of an item that a cascade changes. A cascade can reach every item of
// a collection, so it does not load their content.
type ItemLocation struct {
	ID          uuid.UUID
	ContainerID uuid.NullUUID
	Version     int64
	catalog.Deletion
}

// NewState returns a state without rows, and advances the collection's server time to now.
func NewState(locked *collection.Row, now time.Time) *State {
	locked.ServerTime = max(locked.ServerTime, now.UnixMilli())
	return &State{
		Collection:          locked,
		Now:                 now,
		Containers:          map[uuid.UUID]*catalog.Container{},
		Fields:              map[uuid.UUID]*catalog.Field{},
		Items:               map[uuid.UUID]*catalog.Item{},
		Photos:              map[uuid.UUID]*catalog.Photo{},
		Increments:          map[uuid.UUID][]Increment{},
		ForeignIDs:          map[uuid.UUID]bool{},
		CreatedContainerIDs: map[uuid.UUID]bool{},
		CreatedFieldIDs:     map[uuid.UUID]bool{},
		CreatedItemIDs:      map[uuid.UUID]bool{},
		ChangedPhotos:       map[uuid.UUID]*catalog.Photo{},
	}
}

func (s *State) newDeletion(authorID uuid.UUID) catalog.Deletion {
	return catalog.Deletion{DeletedAt: &s.Now, DeletedBy: catalog.Reference(authorID)}
}
