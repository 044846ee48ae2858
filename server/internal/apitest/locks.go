package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// BeginTransaction starts a transaction that runs statement and stays open, holding its locks,
// until the caller ends it or the test ends.
func (e *Environment) BeginTransaction(statement string, values ...any) *gorm.DB {
	e.t.Helper()
	tx := e.DB.WithContext(e.t.Context()).Begin()
	require.NoError(e.t, tx.Exec(statement, values...).Error)
	return tx
}

// LockCollection holds a collection's lock, as a writer on another instance would.
func (e *Environment) LockCollection(collectionID uuid.UUID) *gorm.DB {
	e.t.Helper()
	return e.BeginTransaction("SELECT FROM collections WHERE id = ? FOR NO KEY UPDATE", collectionID)
}
