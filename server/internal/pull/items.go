package pull

import (
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"

	"stowbook.app/server/internal/contract"
)

// A page ends at whichever limit it reaches first.
const (
	MaxPageItemCount = 2000
	maxPageByteCount = 8 << 20
)

// Item is contract.Item with the members that PostgreSQL returns as JSON left undecoded.
type Item struct {
	ID          uuid.UUID       `json:"id"`
	ContainerID *uuid.UUID      `json:"containerId"`
	Name        string          `json:"name"`
	Description string          `json:"description"`
	Values      json.RawMessage `json:"values"`
	Tags        json.RawMessage `json:"tags"`
	Photos      json.RawMessage `json:"photos"`
	// Authorship is nil for a public viewer, which omits its members.
	*Authorship
}

// Authorship holds the members of an item that only a member receives.
type Authorship struct {
	CreatedBy *uuid.UUID `json:"createdBy"`
	UpdatedAt time.Time  `json:"updatedAt"`
}

// selectItems omits the values of deleted fields, and for a public viewer of members-only fields.
const selectItems = `
	SELECT version, deleted_at IS NOT NULL, id, container_id, name, description,
		field_values - ARRAY(
			SELECT id::text FROM fields
			WHERE collection_id = @collectionID AND NOT is_purged AND (deleted_at IS NOT NULL OR (members_only AND NOT @isMember))),
		tags,
		(SELECT coalesce(json_agg(json_build_object('publicId', id, 'width', width, 'height', height, 'order', sort_order)
				ORDER BY sort_order, id), '[]')
			FROM photos WHERE item_id = items.id AND deleted_at IS NULL),
		created_by, updated_at
	FROM items
	WHERE collection_id = @collectionID AND version > @since
	ORDER BY version
	LIMIT @limit`

// readItems fills page.Items. When more items remain, it ends the page at the last one's version.
func (r pageReader) readItems(page *contract.Changes) (err error) {
	rows, err := r.tx.Raw(selectItems, map[string]any{
		"collectionID": r.collectionID,
		"isMember":     r.isMember,
		"since":        r.since,
		"limit":        MaxPageItemCount + 1,
	}).Rows()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	var version int64
	byteCount := 0
	for rows.Next() {
		if len(page.Items) == MaxPageItemCount || byteCount >= maxPageByteCount {
			page.Version, page.HasMore = version, true
			break
		}
		var isDeleted bool
		item := Item{Authorship: &Authorship{}}
		if err := rows.Scan(&version, &isDeleted, &item.ID, &item.ContainerID, &item.Name, &item.Description,
			(*[]byte)(&item.Values), (*[]byte)(&item.Tags), (*[]byte)(&item.Photos), &item.CreatedBy, &item.UpdatedAt); err != nil {
			return err
		}
		if isDeleted {
			page.Items = append(page.Items, newTombstone(item.ID))
			continue
		}
		if !r.isMember {
			item.Authorship = nil
		}
		page.Items = append(page.Items, item)
		byteCount += len(item.Description) + len(item.Values)
	}
	return rows.Err()
}
