// Package testsupport gives tests isolated PostgreSQL databases, Redis namespaces, an SMTP server
// and a TCP proxy. It connects to DATABASE_URL and REDIS_URL, or to the local default servers.
package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"stowbook.app/server/internal/config"
	"stowbook.app/server/internal/database"
)

const (
	// MaxConnections is the pool size of a test's server.
	MaxConnections = 4
	// go test runs packages in parallel, and PostgreSQL allows 100 connections by default.
	maxConcurrentTests = 3
)

var (
	testSlots   = make(chan struct{}, maxConcurrentTests)
	slotHolders sync.Map
)

// CreateDatabase creates an empty database that is dropped after the test, and returns its URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	acquireSlot(t)
	adminURL := cmp.Or(os.Getenv("DATABASE_URL"), "postgresql:///postgres")
	databaseURL, err := url.Parse(adminURL)
	require.NoError(t, err, "DATABASE_URL must be a URL")

	name := newResourceName()
	ExecuteSQL(t, adminURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { ExecuteSQL(t, adminURL, "DROP DATABASE "+name+" WITH (FORCE)") })
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// OpenDatabase returns a migrated connection pool for databaseURL that is closed after the test.
func OpenDatabase(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), config.Database{URL: databaseURL, MaxConnections: MaxConnections, IdleTransactionTimeout: time.Minute})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// acquireSlot limits the tests that use PostgreSQL at once. A subtest shares its parent's slot.
func acquireSlot(t testing.TB) {
	for holder := range slotHolders.Range {
		if name, _ := holder.(string); strings.HasPrefix(t.Name()+"/", name+"/") {
			return
		}
	}
	testSlots <- struct{}{}
	slotHolders.Store(t.Name(), true)
	t.Cleanup(func() {
		slotHolders.Delete(t.Name())
		<-testSlots
	})
}

// ExecuteSQL runs one or more statements on a connection of its own.
func ExecuteSQL(t testing.TB, databaseURL, statement string) {
	t.Helper()
	ctx := context.WithoutCancel(t.Context())
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err, "set DATABASE_URL to a PostgreSQL role that can create databases")
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, connection.Close(ctx))
	require.NoError(t, err)
}

func newResourceName() string {
	return "stowbook_test_" + strings.ToLower(rand.Text())
}
