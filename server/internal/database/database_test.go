package database_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"stowbook.app/server/internal/config"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/testsupport"
)

func TestInstancesThatStartTogetherApplyEachMigrationOnce(t *testing.T) {
	t.Parallel()
	databaseURL := testsupport.CreateDatabase(t)

	var starts errgroup.Group
	for range 3 {
		starts.Go(func() error {
			db, err := database.Open(t.Context(), config.Database{URL: databaseURL, MaxConnections: 2, IdleTransactionTimeout: time.Minute})
			if err != nil {
				return err
			}
			return database.Close(db)
		})
	}

	require.NoError(t, starts.Wait())
	var repeatedCount int
	require.NoError(t, testsupport.OpenDatabase(t, databaseURL).
		Raw("SELECT count(*) - count(DISTINCT version_id) FROM goose_db_version").Scan(&repeatedCount).Error)
	assert.Zero(t, repeatedCount)
}

func TestFrozenInstanceLosesItsLock(t *testing.T) {
	t.Parallel()
	databaseURL := testsupport.CreateDatabase(t)
	healthy := testsupport.OpenDatabase(t, databaseURL)
	frozen, err := database.Open(t.Context(), config.Database{URL: databaseURL, MaxConnections: 2, IdleTransactionTimeout: 2 * time.Second})
	require.NoError(t, err)
	t.Cleanup(func() { _ = database.Close(frozen) })
	const lockRow = "SELECT FROM server_state FOR NO KEY UPDATE"
	abandoned := frozen.Begin()
	require.NoError(t, abandoned.Exec(lockRow).Error)

	ctx, cancel := context.WithTimeout(t.Context(), testsupport.Timeout)
	defer cancel()
	require.NoError(t, healthy.WithContext(ctx).Exec(lockRow).Error)

	assert.True(t, database.IsTransient(abandoned.Commit().Error))
}

func TestTransactRetriesOnlyConflicts(t *testing.T) {
	t.Parallel()
	db := testsupport.OpenDatabase(t, testsupport.CreateDatabase(t))
	for statement, expectedAttemptCount := range map[string]int{"INSERT INTO server_state DEFAULT VALUES": 4, "SELECT 1 / 0": 1} {
		attemptCount := 0

		err := database.Transact(t.Context(), db, func(tx *gorm.DB) error {
			attemptCount++
			return tx.Exec(statement).Error
		})

		require.Error(t, err)
		assert.Equal(t, expectedAttemptCount, attemptCount, statement)
	}
}

func TestEveryForeignKeyHasAnIndex(t *testing.T) {
	t.Parallel()
	var unindexed []string

	require.NoError(t, testsupport.OpenDatabase(t, testsupport.CreateDatabase(t)).Raw(`
		SELECT conname::text FROM pg_constraint WHERE contype = 'f'
		AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`).Scan(&unindexed).Error)

	assert.Empty(t, unindexed)
}
