package apitest

import (
	"fmt"

	"github.com/google/uuid"

	"stowbook.app/server/internal/contract"
)

// PulledContainer is a container or its tombstone.
type PulledContainer struct {
	contract.Container
	Deleted bool `json:"deleted"`
}

// PulledField is a field or its tombstone.
type PulledField struct {
	contract.Field
	Deleted bool `json:"deleted"`
}

// PulledItem is an item or its tombstone.
type PulledItem struct {
	contract.Item
	Values  JSON `json:"values"`
	Deleted bool `json:"deleted"`
}

// Page is one response of GET /collections/{id}/changes.
type Page struct {
	contract.Changes
	Containers []PulledContainer `json:"containers"`
	Fields     []PulledField     `json:"fields"`
	Items      []PulledItem      `json:"items"`
}

// Replica holds the live rows that a sequence of pulls has produced.
type Replica struct {
	Collection contract.Collection
	Containers map[uuid.UUID]PulledContainer
	Fields     map[uuid.UUID]PulledField
	Items      map[uuid.UUID]PulledItem
	Version    int64
}

// RequestPage sends GET /collections/{id}/changes.
func (d *Device) RequestPage(since int64) *Response {
	d.t.Helper()
	return d.Get(fmt.Sprintf("%s?since=%d", CollectionPath(d.CollectionID, "changes"), since))
}

// PullPage returns the page after version since.
func (d *Device) PullPage(since int64) Page {
	d.t.Helper()
	return Decode[Page](d.RequestPage(since))
}

// Pull returns the replica of a first pull.
func (d *Device) Pull() *Replica {
	d.t.Helper()
	replica := &Replica{
		Containers: map[uuid.UUID]PulledContainer{},
		Fields:     map[uuid.UUID]PulledField{},
		Items:      map[uuid.UUID]PulledItem{},
	}
	d.PullInto(replica)
	return replica
}

// PullInto applies every page after the replica's version.
func (d *Device) PullInto(replica *Replica) {
	d.t.Helper()
	for hasMore := true; hasMore; {
		page := d.PullPage(replica.Version)
		for _, container := range page.Containers {
			storeRow(replica.Containers, container.ID, container, container.Deleted)
		}
		for _, field := range page.Fields {
			storeRow(replica.Fields, field.ID, field, field.Deleted)
			if field.Deleted {
				for _, item := range replica.Items {
					delete(item.Values, field.ID.String())
				}
			}
		}
		for _, item := range page.Items {
			storeRow(replica.Items, item.ID, item, item.Deleted)
		}
		replica.Collection, replica.Version, hasMore = page.Collection, page.Version, page.HasMore
	}
}

// PullValue returns one custom value of an item, or nil when it is empty.
func (d *Device) PullValue(itemID, fieldID uuid.UUID) any {
	d.t.Helper()
	return d.Pull().Items[itemID].Values[fieldID.String()]
}

func storeRow[Row any](rows map[uuid.UUID]Row, id uuid.UUID, row Row, isDeleted bool) {
	if isDeleted {
		delete(rows, id)
	} else {
		rows[id] = row
	}
}
