package activity

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/edit"
)

// readDeletedFieldKeys returns the change keys of the deleted fields whose values the log still holds.
func readDeletedFieldKeys(tx *gorm.DB, collectionID uuid.UUID) (keys []string, err error) {
	err = tx.Raw("SELECT ?::text || id FROM fields WHERE collection_id = ? AND deleted_at IS NOT NULL AND NOT is_purged",
		edit.ValueKeyPrefix, collectionID).Scan(&keys).Error
	return keys, err
}

func listChanges(row actionRow, deletedFieldKeys []string) []contract.ActivityChange {
	changes := []contract.ActivityChange{}
	for _, key := range slices.Sorted(maps.Keys(row.Differences)) {
		if slices.Contains(deletedFieldKeys, key) {
			continue
		}
		change := contract.ActivityChange{Key: key, Value: row.Differences[key].Value}
		if row.EditCount == 1 {
			change.PreviousValue = row.Differences[key].Previous
		}
		changes = append(changes, change)
	}
	return changes
}

// readContainerNames names the sources and destinations of moves, which a device does not have
// once they are deleted.
func readContainerNames(tx *gorm.DB, collectionID uuid.UUID, entries []contract.ActivityEntry) (map[string]string, error) {
	var ids pq.StringArray
	for _, entry := range entries {
		for _, action := range entry.Actions {
			ids = append(ids, listContainerIDs(action.Changes)...)
		}
	}
	var containers []catalog.Container
	err := tx.Select("id", "name").Where("id = ANY(?) AND collection_id = ? AND NOT is_purged", ids, collectionID).Find(&containers).Error
	names := make(map[string]string, len(containers))
	for _, container := range containers {
		names[container.ID.String()] = container.Name
	}
	return names, err
}

func listContainerIDs(changes []contract.ActivityChange) []string {
	var ids []string
	for _, change := range changes {
		if change.Key != edit.KeyContainerID && change.Key != edit.KeyParentID {
			continue
		}
		for _, value := range []any{change.PreviousValue, change.Value} {
			if id, isID := value.(string); isID {
				ids = append(ids, id)
			}
		}
	}
	return ids
}
