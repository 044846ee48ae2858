package media

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/editlog"
)

// Upload is a request to add a photo to an item.
type Upload struct {
	UserID   uuid.UUID
	ItemID   uuid.UUID
	PublicID uuid.UUID
	// Order is nil for a photo that goes last.
	Order *int
	File  []byte
}

// uploadTarget is the state of an upload's item.
type uploadTarget struct {
	item catalog.Item
	// existingPhoto is set when the upload repeats an earlier one.
	existingPhoto *catalog.Photo
	nextOrder     int
}

// AddPhoto stores upload, and gives its item the next version. A repeated upload changes nothing,
// also when the photo has since been deleted. Like any edit, it can change an item in the trash.
func (s *Service) AddPhoto(ctx context.Context, upload Upload) (contract.UploadedPhoto, error) {
	// This first check spares the decoding. The one under the lock decides.
	target, err := checkUpload(s.db.WithContext(ctx), upload)
	if err != nil {
		return contract.UploadedPhoto{}, err
	}
	if target.existingPhoto != nil {
		return s.describeRepeatedUpload(ctx, *target.existingPhoto)
	}

	staged, err := s.StageImage(ctx, upload.File)
	if err != nil {
		return contract.UploadedPhoto{}, ToAPIError(err)
	}
	var photo catalog.Photo
	var version int64
	err = s.collections.Write(ctx, target.item.CollectionID, func(tx *gorm.DB, locked *collection.Row) (err error) {
		photo, err = attachPhoto(tx, locked, upload, staged)
		version = locked.Version
		return err
	})
	if err != nil || photo.FileID != staged.FileID {
		s.DiscardStagedFiles(ctx, staged.FileID)
	}
	return describeUpload(photo, version), ToAPIError(err)
}

func checkUpload(tx *gorm.DB, upload Upload) (uploadTarget, error) {
	var target uploadTarget
	result := tx.Select("id", "collection_id", "name").Where("id = ? AND NOT is_purged", upload.ItemID).Find(&target.item)
	if result.Error != nil {
		return target, fmt.Errorf("read item %s: %w", upload.ItemID, result.Error)
	}
	if result.RowsAffected == 0 {
		return target, apierror.NotFound()
	}
	var photos []catalog.Photo
	err := tx.Where("id = ? OR (item_id = ? AND deleted_at IS NULL)", upload.PublicID, upload.ItemID).Find(&photos).Error
	if err != nil {
		return target, fmt.Errorf("read photos of item %s: %w", upload.ItemID, err)
	}

	if index := slices.IndexFunc(photos, func(photo catalog.Photo) bool { return photo.ID == upload.PublicID }); index >= 0 {
		target.existingPhoto = &photos[index]
		if photos[index].ItemID != upload.ItemID {
			return target, apierror.NotFound()
		}
		// Its author learns the result even after losing the role.
		if photos[index].CreatedBy == catalog.Reference(upload.UserID) {
			return target, nil
		}
	}
	err = collection.Authorize(tx, target.item.CollectionID, upload.UserID, contract.RoleWRITE)
	if err != nil || target.existingPhoto != nil {
		return target, err
	}
	if len(photos) >= MaxPhotoCount {
		return target, apierror.LimitExceeded(fmt.Sprintf("An item can have up to %d photos.", MaxPhotoCount))
	}
	for _, photo := range photos {
		target.nextOrder = max(target.nextOrder, min(photo.SortOrder+1, math.MaxInt32))
	}
	return target, nil
}

// attachPhoto returns the inserted photo, or the one that a concurrent repeat inserted.
func attachPhoto(tx *gorm.DB, locked *collection.Row, upload Upload, staged StagedImage) (catalog.Photo, error) {
	target, err := checkUpload(tx, upload)
	if err != nil {
		return catalog.Photo{}, err
	}
	if target.existingPhoto != nil {
		return *target.existingPhoto, nil
	}

	photo := staged.NewPhoto(upload.PublicID, locked.ID, upload.ItemID, upload.UserID)
	photo.SortOrder = target.nextOrder
	if upload.Order != nil {
		photo.SortOrder = *upload.Order
	}
	if err := InsertPhotos(tx, []catalog.Photo{photo}); err != nil {
		return catalog.Photo{}, err
	}
	err = tx.Exec("UPDATE items SET version = ?, updated_at = ? WHERE id = ?", locked.NextVersion(), time.Now(), upload.ItemID).Error
	if err != nil {
		return catalog.Photo{}, fmt.Errorf("update item %s: %w", upload.ItemID, err)
	}
	return photo, editlog.RecordPhotoUpload(tx, locked, upload.UserID, upload.ItemID, target.item.Name)
}

// describeRepeatedUpload reads the version after the photo, so that the version includes it.
func (s *Service) describeRepeatedUpload(ctx context.Context, photo catalog.Photo) (contract.UploadedPhoto, error) {
	var version int64
	err := s.db.WithContext(ctx).Raw("SELECT version FROM items WHERE id = ?", photo.ItemID).Scan(&version).Error
	return describeUpload(photo, version), err
}

func describeUpload(photo catalog.Photo, version int64) contract.UploadedPhoto {
	return contract.UploadedPhoto{
		PublicID: photo.ID,
		Width:    photo.Width,
		Height:   photo.Height,
		Order:    photo.SortOrder,
		Version:  version,
	}
}
