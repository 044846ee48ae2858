// Package trash lists the deleted rows that can be restored, and purges those that cannot.
package trash

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
)

// PageSize is the number of entries on a full page.
const PageSize = 100

// selectEntries omits the rows that were deleted with a container; its entry counts them.
const selectEntries = `
	WITH page AS (
		(SELECT 'container' AS type, id, name, parent_id, deleted_at, deleted_by FROM containers WHERE ` + pageCondition + `)
		UNION ALL
		(SELECT 'item', id, name, container_id, deleted_at, deleted_by FROM items WHERE ` + pageCondition + `)
		ORDER BY deleted_at DESC, id DESC LIMIT @limit
	)
	SELECT type, id, name, deleted_at,
		(SELECT display_name FROM users WHERE id = page.deleted_by) AS deleted_by_display_name,
		(SELECT name FROM containers WHERE id = page.parent_id AND NOT is_purged) AS parent_name,
		(SELECT count(*) FROM items WHERE deleted_with = page.id) AS item_count,
		(SELECT count(*) FROM containers WHERE deleted_with = page.id) AS container_count
	FROM page
	ORDER BY deleted_at DESC, id DESC`

const pageCondition = `
	collection_id = @collectionID AND deleted_with IS NULL AND deleted_at > @cutoff
	AND (deleted_at, id) < (@cursorTime, @cursorID)
	ORDER BY deleted_at DESC, id DESC LIMIT @limit`

// position is the sort key of the last entry of the previous page.
type position struct {
	deletedAt time.Time
	id        uuid.UUID
}

var firstPosition = position{deletedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), id: uuid.Max}

// List returns one page of a collection's trash to a member, most recently deleted first. An empty
// cursor selects the first page.
func List(ctx context.Context, db *gorm.DB, collectionID, userID uuid.UUID, cursor string) (contract.TrashPage, error) {
	page := contract.TrashPage{Entries: []contract.TrashEntry{}}
	after, err := parseCursor(cursor)
	if err != nil {
		return page, err
	}
	err = database.ReadSnapshot(ctx, db, func(tx *gorm.DB) error {
		if err := collection.Authorize(tx, collectionID, userID, contract.RoleREAD); err != nil {
			return err
		}
		if err := database.PreferIndexScans(tx); err != nil {
			return err
		}
		return tx.Raw(selectEntries, map[string]any{
			"collectionID": collectionID,
			"cutoff":       getCutoff(),
			"cursorTime":   after.deletedAt,
			"cursorID":     after.id,
			"limit":        PageSize + 1,
		}).Scan(&page.Entries).Error
	})
	if len(page.Entries) > PageSize {
		page.Entries = page.Entries[:PageSize]
		last := page.Entries[PageSize-1]
		page.NextCursor = new(fmt.Sprintf("%d_%s", last.DeletedAt.UnixMicro(), last.ID))
	}
	for index, entry := range page.Entries {
		page.Entries[index].ExpiresAt = entry.DeletedAt.Add(catalog.TrashRetention)
	}
	return page, err
}

// getCutoff returns the deletion time at or before which a row has expired.
func getCutoff() time.Time {
	return time.Now().Add(-catalog.TrashRetention)
}

func parseCursor(cursor string) (position, error) {
	if cursor == "" {
		return firstPosition, nil
	}
	timeText, idText, _ := strings.Cut(cursor, "_")
	microseconds, timeErr := strconv.ParseInt(timeText, 10, 64)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil || microseconds < 0 || microseconds > firstPosition.deletedAt.UnixMicro() {
		return position{}, apierror.InvalidCursor()
	}
	return position{deletedAt: time.UnixMicro(microseconds), id: id}, nil
}
