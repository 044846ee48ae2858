package backup

import (
	"log/slog"

	"gorm.io/gorm"

	"stowbook.app/server/internal/concurrency"
	"stowbook.app/server/internal/media"
	"stowbook.app/server/internal/realtime"
)

// Each export and restore holds a temporary file, so an instance bounds how many run at once.
const (
	maxActiveExports  = 16
	maxActiveRestores = 4
	maxActivePerUser  = 2
)

// Service exports and restores collections.
type Service struct {
	db              *gorm.DB
	broker          *realtime.Broker
	photos          *media.Service
	maxArchiveBytes int64
	logger          *slog.Logger
	exports         *concurrency.Limiter
	restores        *concurrency.Limiter
}

// NewService returns a Service that restores archives of up to maxArchiveBytes.
func NewService(db *gorm.DB, broker *realtime.Broker, photos *media.Service, maxArchiveBytes int64, logger *slog.Logger) *Service {
	return &Service{
		db:              db,
		broker:          broker,
		photos:          photos,
		maxArchiveBytes: maxArchiveBytes,
		logger:          logger,
		exports:         concurrency.NewLimiter(maxActiveExports, maxActivePerUser),
		restores:        concurrency.NewLimiter(maxActiveRestores, maxActivePerUser),
	}
}
