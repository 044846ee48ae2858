package media

import (
	"context"
	"errors"
	"log/slog"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/concurrency"
	"stowbook.app/server/internal/database"
)

// MaxPhotoCount limits the photos of one item.
const MaxPhotoCount = 10

// Each active upload holds up to MaxFileBytes in memory.
const (
	maxActiveUploads        = 24
	maxActiveUploadsPerUser = 8
)

// Service adds photos to items, serves them and deletes their files.
type Service struct {
	// Uploads must admit an upload before its body is read.
	Uploads *concurrency.Limiter

	db          *gorm.DB
	collections *collection.Store
	store       *Store
	processor   *Processor
	logger      *slog.Logger
}

// NewService returns a Service. A process needs exactly one, because it bounds decoding memory.
func NewService(db *gorm.DB, collections *collection.Store, store *Store, logger *slog.Logger) *Service {
	return &Service{
		Uploads:     concurrency.NewLimiter(maxActiveUploads, maxActiveUploadsPerUser),
		db:          db,
		collections: collections,
		store:       store,
		processor:   NewProcessor(),
		logger:      logger,
	}
}

type photoLocation struct {
	CollectionID  uuid.UUID
	FileID        uuid.UUID
	IsItemDeleted bool
}

// OpenPhoto returns a reader of the photo for a user who can see its item. The caller closes it.
func (s *Service) OpenPhoto(ctx context.Context, userID, publicID uuid.UUID, size Size) (*blob.Reader, error) {
	db := s.db.WithContext(ctx)
	photo, err := database.ScanOne[photoLocation](db.Raw(`
		SELECT p.collection_id, p.file_id, i.deleted_at IS NOT NULL AS is_item_deleted
		FROM photos p JOIN items i ON i.id = p.item_id
		WHERE p.id = ? AND p.deleted_at IS NULL`, publicID), apierror.NotFound())
	if err != nil {
		return nil, err
	}

	access, err := collection.GetAccess(db, photo.CollectionID, userID)
	if err != nil {
		return nil, err
	}
	// Only members see the trash.
	if access.Role == collection.NoRole && (!access.IsPublic || photo.IsItemDeleted) {
		return nil, apierror.NotFound()
	}

	reader, err := s.store.OpenFile(ctx, photo.FileID, size)
	if errors.Is(err, ErrFileMissing) {
		s.logger.WarnContext(ctx, "a photo's file is missing", "error", err)
	}
	return reader, ToAPIError(err)
}

// OpenFile returns a reader of a full-size file, without an access check. The caller closes it.
func (s *Service) OpenFile(ctx context.Context, fileID uuid.UUID) (*blob.Reader, error) {
	return s.store.OpenFile(ctx, fileID, SizeOriginal)
}
