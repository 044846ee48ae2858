// Package pull reads the rows of a collection that changed after a version.
package pull

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
)

// pageReader reads the rows whose versions are above since, as one user may see them.
type pageReader struct {
	tx           *gorm.DB
	collectionID uuid.UUID
	isMember     bool
	since        int64
}

// GetChanges is ReadPage in a snapshot of its own.
func GetChanges(ctx context.Context, db *gorm.DB, collectionID, userID uuid.UUID, since int64) (page contract.Changes, err error) {
	err = database.ReadSnapshot(ctx, db, func(tx *gorm.DB) error {
		page, err = ReadPage(tx, collectionID, userID, since)
		return err
	})
	return page, err
}

// ReadPage returns the next items in version order, with the containers and fields in the same
// range of versions. Each row is a contract.Container, contract.Field, Item or contract.Tombstone.
// tx must be REPEATABLE READ, or a row that changes between two statements is lost.
func ReadPage(tx *gorm.DB, collectionID, userID uuid.UUID, since int64) (contract.Changes, error) {
	view, err := collection.GetView(tx, collectionID, userID)
	if err != nil {
		return contract.Changes{}, err
	}
	page := contract.Changes{
		Collection: view.Collection,
		Containers: []any{},
		Fields:     []any{},
		Items:      []any{},
		Version:    view.Version,
		ServerTime: max(view.ServerTime, time.Now().UnixMilli()),
	}
	if page.Epoch, err = database.GetEpoch(tx); err != nil || since >= view.Version {
		return page, err
	}
	reader := pageReader{tx: tx, collectionID: collectionID, isMember: view.Role != nil, since: since}
	err = reader.readRows(&page)
	return page, err
}

func (r pageReader) readRows(page *contract.Changes) error {
	// readItems lowers page.Version when the page is full, which bounds the other rows.
	if err := r.readItems(page); err != nil {
		return err
	}
	// No two rows share a version, so the items can account for the whole range.
	if int64(len(page.Items)) == page.Version-r.since {
		return nil
	}
	if err := r.readContainers(page); err != nil {
		return err
	}
	return r.readFields(page)
}

func (r pageReader) selectVersionRange(lastVersion int64) *gorm.DB {
	return r.tx.Where("collection_id = ? AND version > ? AND version <= ?", r.collectionID, r.since, lastVersion).Order("version")
}

func newTombstone(id uuid.UUID) contract.Tombstone {
	return contract.Tombstone{ID: id, Deleted: true}
}
