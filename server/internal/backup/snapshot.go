package backup

import (
	"bufio"
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/pull"
)

// snapshot is a collection's content at one version. It is read before the download starts, so
// that a slow client holds no database connection.
type snapshot struct {
	manifest   manifest
	fields     bytes.Buffer
	containers bytes.Buffer
	items      *spool
	photos     []photoFile
}

type photoFile struct {
	ID     uuid.UUID
	FileID uuid.UUID
}

// read needs a REPEATABLE READ transaction, and a user who is a member.
func (s *snapshot) read(tx *gorm.DB, collectionID, userID uuid.UUID) error {
	items := bufio.NewWriter(s.items)
	page := contract.Changes{HasMore: true}
	for page.HasMore {
		var err error
		if page, err = pull.ReadPage(tx, collectionID, userID, page.Version); err != nil {
			return err
		}
		for writer, rows := range map[io.Writer][]any{&s.fields: page.Fields, &s.containers: page.Containers, items: page.Items} {
			if err := writeLiveRows(writer, rows); err != nil {
				return err
			}
		}
	}
	if err := items.Flush(); err != nil {
		return err
	}

	s.manifest = manifest{
		Format:    formatName,
		Version:   formatVersion,
		CreatedAt: time.Now().UTC().Truncate(time.Second),
		Collection: archivedCollection{
			Name:        page.Collection.Name,
			Description: page.Collection.Description,
			Icon:        page.Collection.Icon,
			Color:       page.Collection.Color,
		},
	}
	return tx.Raw(`
		SELECT p.id, p.file_id FROM photos p JOIN items i ON i.id = p.item_id
		WHERE p.collection_id = ? AND p.deleted_at IS NULL AND i.deleted_at IS NULL`, collectionID).Scan(&s.photos).Error
}

// writeLiveRows writes one line of JSON for each row of a pulled page that is not deleted.
func writeLiveRows(writer io.Writer, rows []any) error {
	encoder := json.NewEncoder(writer)
	encoder.SetEscapeHTML(false)
	for _, row := range rows {
		switch typedRow := row.(type) {
		case contract.Tombstone:
			continue
		case pull.Item:
			typedRow.Authorship = nil
			row = typedRow
		}
		if err := encoder.Encode(row); err != nil {
			return fmt.Errorf("write row: %w", err)
		}
	}
	return nil
}
