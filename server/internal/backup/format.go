// Package backup writes a collection to a ZIP archive, and restores one as a new collection.
// docs/backup-format.md describes the archive.
package backup

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"stowbook.app/server/internal/contract"
)

const (
	formatName = "stowbook-backup"
	// formatVersion increases with each change that an older server would misread.
	formatVersion = 1

	manifestPath   = "manifest.json"
	fieldsPath     = "fields.jsonl"
	containersPath = "containers.jsonl"
	itemsPath      = "items.jsonl"
	photoDirectory = "photos/"
)

type manifest struct {
	Format     string             `json:"format"`
	Version    int                `json:"version"`
	CreatedAt  time.Time          `json:"createdAt"`
	Collection archivedCollection `json:"collection"`
}

type archivedCollection struct {
	Name        string `json:"name"`
	Description string `json:"description"`
	Icon        string `json:"icon"`
	Color       string `json:"color"`
}

// archivedItem is a line of itemsPath. The other two files hold the API's own types.
type archivedItem struct {
	ID          uuid.UUID                     `json:"id"`
	ContainerID *uuid.UUID                    `json:"containerId"`
	Name        string                        `json:"name"`
	Description string                        `json:"description"`
	Values      map[uuid.UUID]json.RawMessage `json:"values"`
	Tags        []string                      `json:"tags"`
	Photos      []contract.Photo              `json:"photos"`
}

func buildPhotoPath(publicID uuid.UUID) string {
	return photoDirectory + publicID.String() + ".jpg"
}
