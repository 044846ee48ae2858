// Package collection creates and deletes collections, serializes their writers and checks roles.
package collection

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/concurrency"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/realtime"
)

// Store reads and writes collections.
type Store struct {
	db     *gorm.DB
	broker *realtime.Broker
	// The writers of a collection wait here instead of on the row lock, where each would hold a
	// pooled connection.
	writers concurrency.Queue
}

// NewStore returns a Store. A process needs exactly one, because it holds the writer queue.
func NewStore(db *gorm.DB, broker *realtime.Broker) *Store {
	return &Store{db: db, broker: broker}
}

// Write runs work in a transaction that holds the collection's lock. It checks no role, and also
// calls work with a tombstone; without any row it returns not_found.
//
// If work changes row.Version or row.ServerTime, Write saves row. After a new version commits, it
// notifies the collection's sockets. Like database.Transact, it can run work more than once. work
// must use only tx: a second connection can deadlock the pool.
func (s *Store) Write(ctx context.Context, collectionID uuid.UUID, work func(tx *gorm.DB, row *Row) error) error {
	var before, row Row
	err := s.writers.RunExclusively(ctx, collectionID, func() error {
		return database.Transact(ctx, s.db, func(tx *gorm.DB) (err error) {
			if before, err = Lock(tx, collectionID); err != nil {
				return err
			}
			row = before
			if err := work(tx, &row); err != nil {
				return err
			}
			if row.Version == before.Version && row.ServerTime == before.ServerTime {
				return nil
			}
			return Save(tx, &row)
		})
	})
	if err == nil && row.Version != before.Version {
		s.broker.NotifyCollectionChanged(collectionID, row.Version)
	}
	return err
}

// WriteAs is Write for a user who needs at least the role minimum.
func (s *Store) WriteAs(ctx context.Context, collectionID, userID uuid.UUID, minimum contract.Role, work func(tx *gorm.DB, row *Row) error) error {
	return s.Write(ctx, collectionID, func(tx *gorm.DB, row *Row) error {
		if err := Authorize(tx, collectionID, userID, minimum); err != nil {
			return err
		}
		return work(tx, row)
	})
}

// Lock reads a collection's row and holds its lock until tx ends. A transaction that locks several
// collections must do so in ID order; any other uses Write.
func Lock(tx *gorm.DB, collectionID uuid.UUID) (Row, error) {
	query := tx.Raw("SELECT * FROM collections WHERE id = ? FOR NO KEY UPDATE", collectionID)
	return database.ScanOne[Row](query, apierror.NotFound())
}

// Save writes every mutable column of a row that tx has locked or inserted.
func Save(tx *gorm.DB, row *Row) error {
	return tx.Model(row).Where("id = ?", row.ID).Select("*").Omit("id", "created_at").Updates(row).Error
}
