package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

const maxTransactionAttempts = 4

// ErrConflict makes Transact run the transaction again.
var ErrConflict = errors.New("transaction conflicts with a concurrent transaction")

var conflictStates = []string{
	"23503", // foreign_key_violation
	"23505", // unique_violation
	"40001", // serialization_failure
	"40P01", // deadlock_detected
}

var unavailableStatePrefixes = []string{
	"08",    // connection_exception
	"25P03", // idle_in_transaction_session_timeout
	"53",    // insufficient_resources, such as disk_full
	"57",    // operator_intervention, such as admin_shutdown
}

// Transact runs work in a READ COMMITTED transaction. After a conflict with a concurrent
// transaction it runs work again, so work must reset any state that it keeps outside tx.
func Transact(ctx context.Context, db *gorm.DB, work func(tx *gorm.DB) error) error {
	var err error
	for range maxTransactionAttempts {
		if err = db.WithContext(ctx).Transaction(work); !isConflict(err) {
			break
		}
	}
	return err
}

// ReadSnapshot runs work in a read-only REPEATABLE READ transaction.
func ReadSnapshot(ctx context.Context, db *gorm.DB, work func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(work, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// IsTransient reports whether err is a lost connection, an overload or a conflict, after which
// the same request can succeed.
func IsTransient(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return isConflict(err) || slices.ContainsFunc(unavailableStatePrefixes, func(prefix string) bool {
			return strings.HasPrefix(postgresError.Code, prefix)
		})
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || isConflict(err) || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, sql.ErrTxDone) || errors.Is(err, io.ErrUnexpectedEOF)
}

func isConflict(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(conflictStates, postgresError.Code)
	}
	return errors.Is(err, ErrConflict)
}
