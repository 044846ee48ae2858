package collection

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/contract"
)

// Audience lists the users whose lists of collections or invites contain a collection.
type Audience struct {
	MemberIDs  []uuid.UUID
	InviteeIDs []uuid.UUID
}

// Delete deletes a collection and all its content. Only its owner may.
func (s *Store) Delete(ctx context.Context, collectionID, userID uuid.UUID) error {
	var audience Audience
	err := s.WriteAs(ctx, collectionID, userID, contract.RoleOWNER, func(tx *gorm.DB, row *Row) (err error) {
		if audience, err = GetAudience(tx, collectionID); err != nil {
			return err
		}
		return ReplaceWithTombstone(tx, row)
	})
	if err == nil {
		s.NotifyAudience(audience)
	}
	return err
}

// GetAudience returns the members of a collection, and the users with a pending invite to it.
func GetAudience(tx *gorm.DB, collectionID uuid.UUID) (audience Audience, err error) {
	if err := tx.Raw("SELECT user_id FROM memberships WHERE collection_id = ?", collectionID).Scan(&audience.MemberIDs).Error; err != nil {
		return audience, err
	}
	err = tx.Raw(`
		SELECT u.id FROM invites i JOIN users u ON u.email = i.email AND u.email_verified
		WHERE i.collection_id = ? AND i.status = 'pending'`, collectionID).Scan(&audience.InviteeIDs).Error
	return audience, err
}

// NotifyAudience tells the members and the invitees to load their lists again.
func (s *Store) NotifyAudience(audience Audience) {
	s.broker.NotifyCollectionsChanged(audience.MemberIDs...)
	s.broker.NotifyInvitesChanged(audience.InviteeIDs...)
}

// ReplaceWithTombstone deletes a locked row, which cascades to everything in the collection, and
// inserts a tombstone so that a repeated creation cannot bring the collection back.
func ReplaceWithTombstone(tx *gorm.DB, row *Row) error {
	if err := tx.Exec("DELETE FROM collections WHERE id = ?", row.ID).Error; err != nil {
		return err
	}
	*row = Row{ID: row.ID, Version: row.Version + 1, Timestamps: map[string]int64{}, Deleted: true}
	return tx.Create(row).Error
}
