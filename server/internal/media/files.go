package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/catalog"
)

const (
	// MaxStagingTime is the time that a caller has between StageImage and InsertPhotos.
	MaxStagingTime = time.Hour
	// deletionMargin separates the last moment at which a staged file can be inserted from the
	// first at which it can be deleted, so that the two need no lock.
	deletionMargin = 10 * time.Minute

	deletionBatchSize = 500
	insertBatchSize   = 1000
	discardTimeout    = 10 * time.Second
)

// StagedImage is a stored image that no photo refers to yet.
type StagedImage struct {
	FileID uuid.UUID
	Width  int
	Height int
}

// NewPhoto returns the row that refers to the image.
func (i StagedImage) NewPhoto(publicID, collectionID, itemID, authorID uuid.UUID) catalog.Photo {
	return catalog.Photo{
		ID:           publicID,
		CollectionID: collectionID,
		ItemID:       itemID,
		FileID:       i.FileID,
		Width:        i.Width,
		Height:       i.Height,
		Timestamps:   catalog.Timestamps{},
		CreatedBy:    catalog.Reference(authorID),
	}
}

// StageImage normalizes and stores file. The cleanup job deletes it unless InsertPhotos follows.
func (s *Service) StageImage(ctx context.Context, file []byte) (StagedImage, error) {
	img, err := s.processor.Normalize(ctx, file)
	if err != nil {
		return StagedImage{}, err
	}

	fileID := uuid.New()
	err = s.db.WithContext(ctx).Exec(
		"INSERT INTO unreferenced_files (file_id, delete_after) VALUES (?, now() + make_interval(secs => ?))",
		fileID, (MaxStagingTime + deletionMargin).Seconds()).Error
	if err != nil {
		return StagedImage{}, fmt.Errorf("register file %s: %w", fileID, err)
	}
	if err := s.store.WriteImage(ctx, fileID, img); err != nil {
		s.DiscardStagedFiles(ctx, fileID)
		return StagedImage{}, err
	}
	return StagedImage{FileID: fileID, Width: img.Width, Height: img.Height}, nil
}

// InsertPhotos inserts photos whose files are staged, and keeps those files.
func InsertPhotos(tx *gorm.DB, photos []catalog.Photo) error {
	if len(photos) == 0 {
		return nil
	}
	fileIDs := make([]uuid.UUID, len(photos))
	for index, photo := range photos {
		fileIDs[index] = photo.FileID
	}
	result := tx.Exec(
		"DELETE FROM unreferenced_files WHERE file_id = ANY(?) AND delete_after > clock_timestamp() + make_interval(secs => ?)",
		catalog.IDArray(fileIDs), deletionMargin.Seconds())
	if result.Error != nil {
		return fmt.Errorf("keep staged files: %w", result.Error)
	}
	if result.RowsAffected != int64(len(photos)) {
		return fmt.Errorf("%w: a staged file is older than %s", ErrStorageUnavailable, MaxStagingTime)
	}
	return tx.CreateInBatches(photos, insertBatchSize).Error
}

// DiscardStagedFiles lets the next cleanup delete those of fileIDs that no photo refers to. After
// a failure here they are deleted when MaxStagingTime has passed.
func (s *Service) DiscardStagedFiles(ctx context.Context, fileIDs ...uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), discardTimeout)
	defer cancel()
	err := s.db.WithContext(ctx).
		Exec("UPDATE unreferenced_files SET delete_after = now() WHERE file_id = ANY(?)", catalog.IDArray(fileIDs)).Error
	if err != nil {
		s.logger.WarnContext(ctx, "discarding staged files failed", "error", err)
	}
}

// DeleteUnreferencedFiles is the cleanup job. Several instances can run it at once.
func (s *Service) DeleteUnreferencedFiles(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	for {
		var fileIDs []uuid.UUID
		err := db.Raw("SELECT file_id FROM unreferenced_files WHERE delete_after <= now() ORDER BY delete_after LIMIT ?",
			deletionBatchSize).Scan(&fileIDs).Error
		if err != nil || len(fileIDs) == 0 {
			return err
		}

		var deletedIDs []uuid.UUID
		var lastFailure error
		for _, fileID := range fileIDs {
			if err := s.store.DeleteFiles(ctx, fileID); err != nil {
				lastFailure = err
			} else {
				deletedIDs = append(deletedIDs, fileID)
			}
		}
		err = db.Exec("DELETE FROM unreferenced_files WHERE file_id = ANY(?)", catalog.IDArray(deletedIDs)).Error
		if err := errors.Join(lastFailure, err); err != nil {
			return err
		}
	}
}
