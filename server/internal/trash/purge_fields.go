package trash

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/edit"
)

// Each statement removes @keys from the next @limit rows after @position, and returns the position
// of the last one. An item that is edited meanwhile moves to a later version, so none is missed.
const (
	removeItemValues = `
		WITH batch AS (
			SELECT id, version FROM items WHERE collection_id = @collectionID AND version > @position ORDER BY version LIMIT @limit
		), updated AS (
			UPDATE items SET field_values = field_values - CAST(@keys AS text[])
			WHERE id = ANY(ARRAY(SELECT id FROM batch)) AND jsonb_exists_any(field_values, @keys)
		)
		SELECT version FROM batch ORDER BY version DESC LIMIT 1`
	removeLoggedValues = `
		WITH batch AS (
			SELECT id FROM edits WHERE collection_id = @collectionID AND id > @position ORDER BY id LIMIT @limit
		), updated AS (
			UPDATE edits SET differences = differences - CAST(@keys AS text[])
			WHERE collection_id = @collectionID AND id = ANY(ARRAY(SELECT id FROM batch)) AND jsonb_exists_any(differences, @keys)
		)
		SELECT id FROM batch ORDER BY id DESC LIMIT 1`
)

// PurgeDeletedFields removes the values of deleted fields from the items and the edit log.
func (p *Purger) PurgeDeletedFields(ctx context.Context) error {
	var fields []catalog.Field
	err := p.db.WithContext(ctx).Select("id", "collection_id").Where("deleted_at IS NOT NULL AND NOT is_purged").Find(&fields).Error
	fieldIDsByCollection := map[uuid.UUID][]uuid.UUID{}
	for _, field := range fields {
		fieldIDsByCollection[field.CollectionID] = append(fieldIDsByCollection[field.CollectionID], field.ID)
	}
	for collectionID, fieldIDs := range fieldIDsByCollection {
		err = errors.Join(err, p.purgeFields(ctx, collectionID, catalog.IDArray(fieldIDs)))
	}
	return err
}

func (p *Purger) purgeFields(ctx context.Context, collectionID uuid.UUID, fieldIDs pq.StringArray) error {
	if err := p.runInBatches(ctx, collectionID, newKeyRemover[int64](removeItemValues, collectionID, fieldIDs)); err != nil {
		return err
	}
	changeKeys := make(pq.StringArray, len(fieldIDs))
	for index, fieldID := range fieldIDs {
		changeKeys[index] = edit.ValueKeyPrefix + fieldID
	}
	if err := p.runInBatches(ctx, collectionID, newKeyRemover[uuid.UUID](removeLoggedValues, collectionID, changeKeys)); err != nil {
		return err
	}
	return p.db.WithContext(ctx).Exec("UPDATE fields SET is_purged = true WHERE id = ANY(?)", fieldIDs).Error
}

// newKeyRemover returns a batch function that runs statement from the zero Position to the end.
func newKeyRemover[Position any](statement string, collectionID uuid.UUID, keys pq.StringArray) func(*gorm.DB) (bool, error) {
	var position Position
	return func(tx *gorm.DB) (bool, error) {
		parameters := map[string]any{"collectionID": collectionID, "keys": keys, "position": position, "limit": batchSize}
		var lastPositions []Position
		if err := tx.Raw(statement, parameters).Scan(&lastPositions).Error; err != nil || len(lastPositions) == 0 {
			return true, err
		}
		position = lastPositions[0]
		return false, nil
	}
}
