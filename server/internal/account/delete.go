// Package account deletes a user together with everything that they own.
package account

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/auth"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/realtime"
)

// Deleter deletes accounts.
type Deleter struct {
	db          *gorm.DB
	collections *collection.Store
	broker      *realtime.Broker
}

// NewDeleter returns a Deleter.
func NewDeleter(db *gorm.DB, collections *collection.Store, broker *realtime.Broker) *Deleter {
	return &Deleter{db: db, collections: collections, broker: broker}
}

type changedCollection struct {
	row      collection.Row
	audience collection.Audience
}

// Delete deletes user, their sessions and the collections that they own. What they wrote in other
// collections stays, without an author.
func (d *Deleter) Delete(ctx context.Context, user auth.User) error {
	var changed []changedCollection
	err := database.Transact(ctx, d.db, func(tx *gorm.DB) error {
		rows, err := lockCollectionsAndUser(tx, user.ID)
		if err != nil {
			return err
		}
		changed = make([]changedCollection, len(rows))
		for index, row := range rows {
			if changed[index], err = deleteOrLeaveCollection(tx, row, user.ID); err != nil {
				return err
			}
		}
		return deleteUser(tx, user)
	})
	if err != nil {
		return err
	}

	d.broker.NotifySessionsEnded(user.ID)
	for _, change := range changed {
		d.broker.NotifyCollectionChanged(change.row.ID, change.row.Version)
		d.collections.NotifyAudience(change.audience)
	}
	return nil
}

// lockCollectionsAndUser takes the locks in the order of a push, which locks its collection and
// then references its author. The opposite order deadlocks.
func lockCollectionsAndUser(tx *gorm.DB, userID uuid.UUID) ([]collection.Row, error) {
	collectionIDs, err := listCollectionIDs(tx, userID)
	if err != nil {
		return nil, err
	}
	rows := make([]collection.Row, 0, len(collectionIDs))
	for _, collectionID := range collectionIDs {
		row, err := collection.Lock(tx, collectionID)
		if apierror.HasCode(err, contract.ErrorCodeNotFound) {
			// Its owner deleted the collection while this transaction waited.
			return nil, database.ErrConflict
		}
		if err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	if err := tx.Exec("SELECT FROM users WHERE id = ? FOR UPDATE", userID).Error; err != nil {
		return nil, err
	}

	// Until the user's lock was held, they could still create or join a collection.
	currentIDs, err := listCollectionIDs(tx, userID)
	if err == nil && !slices.Equal(collectionIDs, currentIDs) {
		return nil, database.ErrConflict
	}
	return rows, err
}

// listCollectionIDs returns, in ID order, the collections whose rows can reference the user.
func listCollectionIDs(tx *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := tx.Raw(`
		SELECT collection_id FROM memberships WHERE user_id = ?
		UNION SELECT collection_id FROM former_members WHERE user_id = ?
		ORDER BY collection_id`, userID, userID).Scan(&ids).Error
	return ids, err
}

func deleteOrLeaveCollection(tx *gorm.DB, row collection.Row, userID uuid.UUID) (changedCollection, error) {
	access, err := collection.GetAccess(tx, row.ID, userID)
	if err != nil {
		return changedCollection{}, err
	}
	audience, err := collection.GetAudience(tx, row.ID)
	if err != nil {
		return changedCollection{}, err
	}
	if access.Role == contract.RoleOWNER {
		err = collection.ReplaceWithTombstone(tx, &row)
	} else {
		row.NextVersion()
		err = collection.Save(tx, &row)
	}
	return changedCollection{row: row, audience: audience}, err
}

// deleteUser also deletes the rows that name the user by email. Pending invites belong to their
// collections, and wait for a new account.
func deleteUser(tx *gorm.DB, user auth.User) error {
	for _, statement := range []string{
		"DELETE FROM email_codes WHERE email = ?",
		"DELETE FROM mail_outbox WHERE recipient = ?",
		"DELETE FROM invites WHERE email = ? AND status <> 'pending'",
	} {
		if err := tx.Exec(statement, user.Email).Error; err != nil {
			return err
		}
	}
	return tx.Exec("DELETE FROM users WHERE id = ?", user.ID).Error
}
