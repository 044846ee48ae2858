package backup

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/media"
)

// photoConcurrency leaves most of the decoding budget to uploads.
const photoConcurrency = 3

// restoration is one restore of an archive.
type restoration struct {
	userID       uuid.UUID
	collectionID uuid.UUID
	ids          idMapper
	archived     *contents
	// photos holds the row of each of archived.photos once its file is staged.
	photos []catalog.Photo
}

// Restore creates the private collection collectionID, with new IDs for everything in file, or
// creates nothing. If the user already has that collection, it returns it without reading file.
func (s *Service) Restore(ctx context.Context, userID, collectionID uuid.UUID, file io.Reader) (contract.Collection, error) {
	if existing, isFound, err := findCollection(s.db.WithContext(ctx), collectionID, userID); isFound || err != nil {
		return existing, err
	}
	if err := s.restores.Acquire(userID); err != nil {
		return contract.Collection{}, err
	}
	defer s.restores.Release(userID)

	restored, err := s.restoreFile(ctx, &restoration{userID: userID, collectionID: collectionID, ids: idMapper(uuid.New())}, file)
	if err != nil {
		return contract.Collection{}, media.ToAPIError(err)
	}
	s.broker.NotifyCollectionsChanged(userID)
	return restored, nil
}

func (s *Service) restoreFile(ctx context.Context, r *restoration, file io.Reader) (restored contract.Collection, err error) {
	upload, err := newSpool()
	if err != nil {
		return restored, err
	}
	defer upload.discard()
	if _, err := io.Copy(upload, io.LimitReader(file, s.maxArchiveBytes+1)); err != nil {
		return restored, err
	}
	if upload.size > s.maxArchiveBytes {
		return restored, apierror.PayloadTooLarge(fmt.Sprintf("A backup can be up to %d MB.", s.maxArchiveBytes>>20))
	}

	opened, err := openArchive(upload.newReader())
	if err != nil {
		return restored, err
	}
	if r.archived, err = readContents(opened); err != nil {
		return restored, err
	}

	// Thousands of photos take longer than a phone waits for a response. The restore then
	// continues, and the collection arrives with a notification.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), media.MaxStagingTime)
	defer cancel()
	defer func() { s.photos.DiscardStagedFiles(ctx, r.listFileIDs()...) }()
	if err := s.stagePhotos(ctx, r); err != nil {
		return restored, err
	}
	err = database.Transact(ctx, s.db, func(tx *gorm.DB) (err error) {
		restored, err = r.insertCollection(tx)
		return err
	})
	return restored, err
}

func (s *Service) stagePhotos(ctx context.Context, r *restoration) error {
	r.photos = make([]catalog.Photo, len(r.archived.photos))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(photoConcurrency)
	for index, photo := range r.archived.photos {
		group.Go(func() (err error) {
			if err := ctx.Err(); err != nil {
				return err
			}
			r.photos[index], err = s.stagePhoto(ctx, r, photo)
			return err
		})
	}
	return group.Wait()
}

func (s *Service) stagePhoto(ctx context.Context, r *restoration, photo archivedPhoto) (catalog.Photo, error) {
	path := buildPhotoPath(photo.publicID)
	file, err := r.archived.readEntry(path, media.MaxFileBytes)
	if err != nil {
		return catalog.Photo{}, err
	}
	staged, err := s.photos.StageImage(ctx, file)
	if errors.Is(err, media.ErrUnsupportedImage) {
		return catalog.Photo{}, newDamagedError(path)
	}
	if err != nil {
		return catalog.Photo{}, err
	}
	row := staged.NewPhoto(r.ids.mapID(photo.publicID), r.collectionID, r.ids.mapID(photo.itemID), r.userID)
	row.SortOrder = photo.index
	return row, nil
}

func (r *restoration) listFileIDs() []uuid.UUID {
	fileIDs := make([]uuid.UUID, len(r.photos))
	for index, photo := range r.photos {
		fileIDs[index] = photo.FileID
	}
	return fileIDs
}

func (r *restoration) insertCollection(tx *gorm.DB) (contract.Collection, error) {
	// A repeated request can have finished in the meantime.
	if existing, isFound, err := findCollection(tx, r.collectionID, r.userID); isFound || err != nil {
		return existing, err
	}

	details := r.archived.manifest.Collection
	locked, err := collection.Insert(tx, r.userID, collection.Draft{ID: r.collectionID, Name: details.Name, Description: details.Description})
	if apiError, ok := errors.AsType[*apierror.Error](err); ok && len(apiError.FieldErrors) > 0 {
		return contract.Collection{}, newRejectedRowError(details.Name, apiError.FieldErrors)
	}
	if err != nil {
		return contract.Collection{}, err
	}

	writer := editWriter{tx: tx, locked: locked, authorID: r.userID, ids: r.ids}
	if err := writer.writeContents(r.archived); err != nil {
		return contract.Collection{}, err
	}
	if err := media.InsertPhotos(tx, r.photos); err != nil {
		return contract.Collection{}, err
	}
	if err := collection.Save(tx, locked); err != nil {
		return contract.Collection{}, err
	}
	view, err := collection.GetView(tx, r.collectionID, r.userID)
	return view.Collection, err
}

// findCollection returns not_found when collectionID exists but the user is not a member.
func findCollection(tx *gorm.DB, collectionID, userID uuid.UUID) (existing contract.Collection, isFound bool, err error) {
	if err := tx.Raw("SELECT EXISTS (SELECT FROM collections WHERE id = ?)", collectionID).Scan(&isFound).Error; err != nil || !isFound {
		return existing, false, err
	}
	view, err := collection.GetView(tx, collectionID, userID)
	if err == nil && view.Role == nil {
		return existing, true, apierror.NotFound()
	}
	return view.Collection, true, err
}
