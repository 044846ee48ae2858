package editlog

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/merge"
)

// saveState writes the rows whose version is above initialVersion, parents before their items.
func saveState(tx *gorm.DB, state *merge.State, initialVersion int64) error {
	if err := saveRows(tx, state.Containers, state.CreatedContainerIDs, func(row *catalog.Container) bool { return row.Version > initialVersion }); err != nil {
		return err
	}
	if err := saveRows(tx, state.Fields, state.CreatedFieldIDs, func(row *catalog.Field) bool { return row.Version > initialVersion }); err != nil {
		return err
	}
	if err := saveRows(tx, state.Items, state.CreatedItemIDs, func(row *catalog.Item) bool { return row.Version > initialVersion }); err != nil {
		return err
	}
	if err := database.OverwriteRows(tx, slices.Collect(maps.Values(state.ChangedPhotos))); err != nil {
		return err
	}
	if state.Collection.Version == initialVersion {
		return nil
	}
	return updateItemLocations(tx, state.Contents.Items)
}

func saveRows[Row any](tx *gorm.DB, rows map[uuid.UUID]*Row, createdIDs map[uuid.UUID]bool, isChanged func(*Row) bool) error {
	var createdRows, changedRows []*Row
	for id, row := range rows {
		if createdIDs[id] {
			createdRows = append(createdRows, row)
		} else if isChanged(row) {
			changedRows = append(changedRows, row)
		}
	}
	// One statement holds every created row, because a container can precede its parent. It is a
	// plain INSERT: when another collection takes an ID first, the unique violation restarts the
	// transaction, which then finds that row.
	if err := database.InsertRows(tx, createdRows); err != nil {
		return err
	}
	return database.OverwriteRows(tx, changedRows)
}

// updateItemLocations writes the items of a cascade, which all have the same Deletion.
func updateItemLocations(tx *gorm.DB, items []*merge.ItemLocation) error {
	if len(items) == 0 {
		return nil
	}
	ids := make([]uuid.UUID, len(items))
	containerIDs := make([]uuid.NullUUID, len(items))
	versions := make(pq.Int64Array, len(items))
	for index, item := range items {
		ids[index], containerIDs[index], versions[index] = item.ID, item.ContainerID, item.Version
	}
	deletion := items[0].Deletion
	return tx.Exec(`
		UPDATE items
		SET container_id = changed.container_id, version = changed.version, deleted_at = ?, deleted_by = ?, deleted_with = ?
		FROM unnest(?::uuid[], ?::uuid[], ?::bigint[]) AS changed (id, container_id, version)
		WHERE items.id = changed.id`,
		deletion.DeletedAt, deletion.DeletedBy, deletion.DeletedWith,
		catalog.IDArray(ids), pq.GenericArray{A: containerIDs}, versions).Error
}
