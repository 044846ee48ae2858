package backup

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/media"
)

// Export streams a collection's archive to an admin or its owner. It calls openOutput once the
// rows are read; an error after that leaves the output incomplete.
func (s *Service) Export(ctx context.Context, userID, collectionID uuid.UUID, openOutput func(fileName string) io.Writer) error {
	if err := s.exports.Acquire(userID); err != nil {
		return err
	}
	defer s.exports.Release(userID)

	items, err := newSpool()
	if err != nil {
		return media.ToAPIError(err)
	}
	defer items.discard()

	content := &snapshot{items: items}
	err = database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) error {
		if err := collection.Authorize(tx, collectionID, userID, contract.RoleADMIN); err != nil {
			return err
		}
		return content.read(tx, collectionID, userID)
	})
	if err != nil {
		return media.ToAPIError(err)
	}

	fileName := fmt.Sprintf("stowbook-backup-%s.zip", content.manifest.CreatedAt.Format(time.DateOnly))
	return s.writeArchive(ctx, zip.NewWriter(openOutput(fileName)), content)
}

func (s *Service) writeArchive(ctx context.Context, archive *zip.Writer, content *snapshot) error {
	manifestJSON, err := json.MarshalIndent(content.manifest, "", "  ")
	if err != nil {
		return fmt.Errorf("encode manifest: %w", err)
	}
	modified := content.manifest.CreatedAt
	for _, entry := range []struct {
		path string
		data io.Reader
	}{
		{manifestPath, bytes.NewReader(manifestJSON)},
		{fieldsPath, &content.fields},
		{containersPath, &content.containers},
		{itemsPath, content.items.newReader()},
	} {
		header := &zip.FileHeader{Name: entry.path, Method: zip.Deflate, Modified: modified}
		if err := writeEntry(archive, header, entry.data); err != nil {
			return err
		}
	}

	for _, photo := range content.photos {
		file, err := s.photos.OpenFile(ctx, photo.FileID)
		if errors.Is(err, media.ErrFileMissing) {
			// The photo can have been deleted since the snapshot.
			s.logger.WarnContext(ctx, "backup omits a photo", "error", err)
			continue
		}
		if err != nil {
			return err
		}
		header := &zip.FileHeader{Name: buildPhotoPath(photo.ID), Method: zip.Store, Modified: modified}
		if err := errors.Join(writeEntry(archive, header, file), file.Close()); err != nil {
			return err
		}
	}
	return archive.Close()
}

func writeEntry(archive *zip.Writer, header *zip.FileHeader, data io.Reader) error {
	writer, err := archive.CreateHeader(header)
	if err == nil {
		_, err = io.Copy(writer, data)
	}
	if err != nil {
		return fmt.Errorf("write entry %s: %w", header.Name, err)
	}
	return nil
}
