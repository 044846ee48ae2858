package sharing

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/auth"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
)

var (
	// Without verification, anyone could sign up with another person's email and take their invites.
	errEmailNotVerified = apierror.New(http.StatusForbidden, contract.ErrorCodeEmailNotVerified, "Verify your email to see your invites.")
	errInviteClosed     = apierror.New(http.StatusNotFound, contract.ErrorCodeNotFound, "This invite is no longer available.")
)

// ListUserInvites returns the open invites to the user's email, most recent first.
func (s *Service) ListUserInvites(ctx context.Context, user auth.User) ([]contract.Invite, error) {
	if !user.EmailVerified {
		return nil, errEmailNotVerified
	}
	return listOpenInvites(s.db.WithContext(ctx).Where("i.email = ?", user.Email))
}

// AcceptInvite makes the invitee a member with the READ role. A repeated call changes nothing.
func (s *Service) AcceptInvite(ctx context.Context, inviteID uuid.UUID, user auth.User) (contract.Collection, error) {
	collectionID, err := s.answerInvite(ctx, inviteID, user, contract.InviteStatusAccepted)
	if err != nil {
		return contract.Collection{}, err
	}
	joined, err := s.collections.Get(ctx, collectionID, user.ID)
	if err == nil && joined.Role == nil {
		// The user accepted earlier, and has since been removed from this public collection.
		return contract.Collection{}, errInviteClosed
	}
	s.broker.NotifyCollectionsChanged(user.ID)
	return joined, err
}

// DeclineInvite declines an invite. A repeated call changes nothing.
func (s *Service) DeclineInvite(ctx context.Context, inviteID uuid.UUID, user auth.User) error {
	_, err := s.answerInvite(ctx, inviteID, user, contract.InviteStatusDeclined)
	return err
}

// answerInvite returns the ID of the invite's collection.
func (s *Service) answerInvite(ctx context.Context, inviteID uuid.UUID, user auth.User, answer contract.InviteStatus) (uuid.UUID, error) {
	if !user.EmailVerified {
		return uuid.Nil, errEmailNotVerified
	}
	invite, err := getInvite(s.db.WithContext(ctx).Where("i.email = ?", user.Email), inviteID)
	if err != nil {
		return uuid.Nil, err
	}
	err = s.collections.Write(ctx, invite.CollectionID, func(tx *gorm.DB, row *collection.Row) error {
		// The status can change while this call waits for the lock.
		current, err := getInvite(tx, inviteID)
		if err != nil || current.Status == answer {
			return err
		}
		wasOpen, err := closeInvite(tx, row, inviteID, answer)
		switch {
		case err != nil:
			return err
		case !wasOpen:
			return errInviteClosed
		case answer == contract.InviteStatusAccepted:
			return tx.Exec("INSERT INTO memberships (collection_id, user_id, role) VALUES (?, ?, 'READ')", row.ID, user.ID).Error
		default:
			return nil
		}
	})
	if err == nil {
		s.broker.NotifyInvitesChanged(user.ID)
	}
	return invite.CollectionID, err
}
