package sharing

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/auth"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
)

const (
	inviteLifetime     = 30 * 24 * time.Hour
	inviteMailLifetime = 3 * 24 * time.Hour
	// MaxMembers limits the members and the pending invites of one collection, together.
	MaxMembers = 500

	// An invite stops being open when it expires, even if ExpireInvites has not run yet.
	isInviteOpen = "i.status = 'pending' AND i.expires_at > now()"
)

var errAlreadyMember = apierror.New(http.StatusConflict, contract.ErrorCodeAlreadyMember, "already a member")

// CreateInvite invites email to a collection and mails it. It renews a pending invite to the same
// email.
func (s *Service) CreateInvite(ctx context.Context, collectionID, userID uuid.UUID, email, clientAddress string) (contract.Invite, error) {
	email, err := auth.ParseEmail(email)
	if err != nil {
		return contract.Invite{}, err
	}
	// The limiter runs outside the lock because it waits for Redis, and only for an admin because
	// any user could otherwise use up the limit of an email.
	if err := collection.Authorize(s.db.WithContext(ctx), collectionID, userID, contract.RoleADMIN); err != nil {
		return contract.Invite{}, err
	}
	if err := s.inviteLimiter.Consume(ctx, email, clientAddress); err != nil {
		return contract.Invite{}, err
	}

	var invite contract.Invite
	var inviteeIDs []uuid.UUID
	err = s.collections.WriteAs(ctx, collectionID, userID, contract.RoleADMIN, func(tx *gorm.DB, row *collection.Row) (err error) {
		if err := checkInvitable(tx, collectionID, email); err != nil {
			return err
		}
		if invite, err = storeInvite(tx, collectionID, userID, email); err != nil {
			return err
		}
		if inviteeIDs, err = listVerifiedUserIDs(tx, email); err != nil {
			return err
		}
		row.NextVersion()
		return s.outbox.Add(tx, composeInviteMail(invite), inviteMailLifetime)
	})
	if err != nil {
		return contract.Invite{}, err
	}
	s.broker.NotifyInvitesChanged(inviteeIDs...)
	s.outbox.TriggerDelivery(ctx)
	return invite, nil
}

// ListCollectionInvites returns the open invites to a collection, most recent first.
func (s *Service) ListCollectionInvites(ctx context.Context, collectionID, userID uuid.UUID) ([]contract.Invite, error) {
	db := s.db.WithContext(ctx)
	if err := collection.Authorize(db, collectionID, userID, contract.RoleADMIN); err != nil {
		return nil, err
	}
	return listOpenInvites(db.Where("i.collection_id = ?", collectionID))
}

// RevokeInvite withdraws a pending invite. For any other status it changes nothing.
func (s *Service) RevokeInvite(ctx context.Context, inviteID, userID uuid.UUID) error {
	invite, err := getInvite(s.db.WithContext(ctx), inviteID)
	if err != nil {
		return err
	}
	var inviteeIDs []uuid.UUID
	err = s.collections.WriteAs(ctx, invite.CollectionID, userID, contract.RoleADMIN, func(tx *gorm.DB, row *collection.Row) (err error) {
		if inviteeIDs, err = listVerifiedUserIDs(tx, invite.Email); err != nil {
			return err
		}
		_, err = closeInvite(tx, row, inviteID, contract.InviteStatusRevoked)
		return err
	})
	if err == nil {
		s.broker.NotifyInvitesChanged(inviteeIDs...)
	}
	return err
}

// ExpireInvites sets the status of the pending invites whose lifetime has passed.
func (s *Service) ExpireInvites(ctx context.Context) error {
	var inviteeIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		WITH expired AS (UPDATE invites SET status = 'expired' WHERE status = 'pending' AND expires_at <= now() RETURNING email)
		SELECT id FROM users WHERE email_verified AND email IN (SELECT email FROM expired)`).Scan(&inviteeIDs).Error
	s.broker.NotifyInvitesChanged(inviteeIDs...)
	return err
}

func checkInvitable(tx *gorm.DB, collectionID uuid.UUID, email string) error {
	var takenEmails struct {
		Count    int
		IsMember bool
	}
	err := tx.Raw(`
		SELECT count(*) AS count, bool_or(email = @email) AS is_member FROM (
			SELECT u.email FROM memberships m JOIN users u ON u.id = m.user_id WHERE m.collection_id = @collection
			UNION ALL
			SELECT i.email FROM invites i WHERE i.collection_id = @collection AND i.email <> @email AND `+isInviteOpen+`
		) taken`, map[string]any{"collection": collectionID, "email": email}).Scan(&takenEmails).Error
	switch {
	case err != nil:
		return err
	case takenEmails.IsMember:
		return errAlreadyMember
	case takenEmails.Count >= MaxMembers:
		return apierror.LimitExceeded(fmt.Sprintf("A collection can have up to %d members and invites.", MaxMembers))
	default:
		return nil
	}
}

func storeInvite(tx *gorm.DB, collectionID, inviterID uuid.UUID, email string) (contract.Invite, error) {
	var stored struct{ ID uuid.UUID }
	err := tx.Raw(`
		INSERT INTO invites (id, collection_id, email, invited_by, status, expires_at)
		VALUES (?, ?, ?, ?, 'pending', now() + make_interval(secs => ?))
		ON CONFLICT (email, collection_id) WHERE status = 'pending'
		DO UPDATE SET invited_by = excluded.invited_by, created_at = now(), expires_at = excluded.expires_at
		RETURNING id`, uuid.New(), collectionID, email, inviterID, inviteLifetime.Seconds()).Scan(&stored).Error
	if err != nil {
		return contract.Invite{}, err
	}
	return getInvite(tx, stored.ID)
}

// closeInvite gives an open invite its final status, and reports whether it was open.
func closeInvite(tx *gorm.DB, row *collection.Row, inviteID uuid.UUID, status contract.InviteStatus) (bool, error) {
	result := tx.Exec("UPDATE invites i SET status = ? WHERE i.id = ? AND "+isInviteOpen, status, inviteID)
	if result.RowsAffected > 0 {
		row.NextVersion()
	}
	return result.RowsAffected > 0, result.Error
}

func selectInvites(tx *gorm.DB) *gorm.DB {
	return tx.Table("invites i").
		Select(`i.id, i.collection_id, i.email, i.status, i.created_at, i.expires_at, u.display_name AS inviter_display_name,
			c.name AS collection_name, c.icon AS collection_icon, c.color AS collection_color`).
		Joins("JOIN collections c ON c.id = i.collection_id JOIN users u ON u.id = i.invited_by")
}

func getInvite(tx *gorm.DB, inviteID uuid.UUID) (contract.Invite, error) {
	return database.ScanOne[contract.Invite](selectInvites(tx).Where("i.id = ?", inviteID), apierror.NotFound())
}

func listOpenInvites(filtered *gorm.DB) ([]contract.Invite, error) {
	invites := []contract.Invite{}
	err := selectInvites(filtered).Where(isInviteOpen).Order("i.created_at DESC, i.id").Scan(&invites).Error
	return invites, err
}

// listVerifiedUserIDs returns the ID of the account that has verified email, if there is one.
func listVerifiedUserIDs(tx *gorm.DB, email string) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := tx.Raw("SELECT id FROM users WHERE email = ? AND email_verified", email).Scan(&ids).Error
	return ids, err
}
