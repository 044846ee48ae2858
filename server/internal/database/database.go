// Package database opens and migrates PostgreSQL, and runs transactions on it.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"stowbook.app/server/internal/config"
	"stowbook.app/server/migrations"
)

const (
	connectTimeout        = 10 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
	migrationLockAttempts = 600 // One per second.
)

// Open connects to PostgreSQL and applies the pending migrations. Release the pool with Close.
func Open(ctx context.Context, settings config.Database) (*gorm.DB, error) {
	connection, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connection.ConnectTimeout == 0 {
		connection.ConnectTimeout = connectTimeout
	}
	// Without this timeout, a frozen instance would hold a collection's lock indefinitely.
	connection.RuntimeParams["idle_in_transaction_session_timeout"] = strconv.FormatInt(settings.IdleTransactionTimeout.Milliseconds(), 10)

	pool := stdlib.OpenDB(*connection)
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}
	if err := applyMigrations(ctx, pool); err != nil {
		return nil, errors.Join(fmt.Errorf("apply migrations: %w", err), pool.Close())
	}
	// GORM's logger prints parameter values. Callers log the errors that it returns instead.
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// applyMigrations holds an advisory lock, so instances that start together migrate once.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, migrationLockAttempts))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
