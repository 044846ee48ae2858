package sharing

import (
	"context"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
)

var errOwnerIsFixed = apierror.New(http.StatusForbidden, contract.ErrorCodeForbidden, "The owner has to transfer the collection first.")

// ListMembers returns the members of a collection, highest role first.
func (s *Service) ListMembers(ctx context.Context, collectionID, userID uuid.UUID) ([]contract.Member, error) {
	var members []contract.Member
	err := database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) error {
		if err := collection.Authorize(tx, collectionID, userID, contract.RoleREAD); err != nil {
			return err
		}
		return selectMembers(tx, collectionID).Order("m.added_at, m.user_id").Scan(&members).Error
	})
	slices.SortStableFunc(members, func(a, b contract.Member) int { return collection.CompareRoles(b.Role, a.Role) })
	return members, err
}

// SetRole gives a member who is not the owner a role below OWNER.
func (s *Service) SetRole(ctx context.Context, collectionID, userID, memberID uuid.UUID, role contract.Role) (contract.Member, error) {
	var member contract.Member
	err := s.collections.WriteAs(ctx, collectionID, userID, contract.RoleADMIN, func(tx *gorm.DB, row *collection.Row) (err error) {
		if member, err = getMember(tx, collectionID, memberID); err != nil {
			return err
		}
		if member.Role == contract.RoleOWNER {
			return errOwnerIsFixed
		}
		member.Role = role
		row.NextVersion()
		return updateRole(tx, collectionID, memberID, role)
	})
	if err == nil {
		s.broker.NotifyCollectionsChanged(memberID)
	}
	return member, err
}

// RemoveMember ends a membership. Any member but the owner may end their own.
func (s *Service) RemoveMember(ctx context.Context, collectionID, userID, memberID uuid.UUID) error {
	minimum := contract.RoleADMIN
	if memberID == userID {
		minimum = contract.RoleREAD
	}
	err := s.collections.WriteAs(ctx, collectionID, userID, minimum, func(tx *gorm.DB, row *collection.Row) error {
		member, err := getMember(tx, collectionID, memberID)
		if err != nil {
			return err
		}
		if member.Role == contract.RoleOWNER {
			return errOwnerIsFixed
		}
		row.NextVersion()
		return tx.Exec(`
			WITH removed AS (DELETE FROM memberships WHERE collection_id = ? AND user_id = ? RETURNING collection_id, user_id)
			INSERT INTO former_members (collection_id, user_id) SELECT * FROM removed ON CONFLICT DO NOTHING`,
			collectionID, memberID).Error
	})
	if err == nil {
		s.broker.NotifyCollectionsChanged(memberID)
	}
	return err
}

// TransferOwnership makes another member the owner, and the previous owner an ADMIN.
func (s *Service) TransferOwnership(ctx context.Context, collectionID, userID, newOwnerID uuid.UUID) (contract.Collection, error) {
	err := s.collections.WriteAs(ctx, collectionID, userID, contract.RoleOWNER, func(tx *gorm.DB, row *collection.Row) error {
		access, err := collection.GetAccess(tx, collectionID, newOwnerID)
		if err != nil {
			return err
		}
		if access.Role == collection.NoRole || access.Role == contract.RoleOWNER {
			return apierror.InvalidField("userId", "Choose another member of this collection.")
		}
		row.NextVersion()
		// A unique index allows one owner, so the demotion comes first.
		if err := updateRole(tx, collectionID, userID, contract.RoleADMIN); err != nil {
			return err
		}
		return updateRole(tx, collectionID, newOwnerID, contract.RoleOWNER)
	})
	if err != nil {
		return contract.Collection{}, err
	}
	s.broker.NotifyCollectionsChanged(userID, newOwnerID)
	return s.collections.Get(ctx, collectionID, userID)
}

func selectMembers(tx *gorm.DB, collectionID uuid.UUID) *gorm.DB {
	return tx.Table("memberships m").
		Select("m.user_id, m.role, m.added_at, u.display_name, u.email").
		Joins("JOIN users u ON u.id = m.user_id").
		Where("m.collection_id = ?", collectionID)
}

func getMember(tx *gorm.DB, collectionID, memberID uuid.UUID) (contract.Member, error) {
	return database.ScanOne[contract.Member](selectMembers(tx, collectionID).Where("m.user_id = ?", memberID), apierror.NotFound())
}

func updateRole(tx *gorm.DB, collectionID, memberID uuid.UUID, role contract.Role) error {
	return tx.Exec("UPDATE memberships SET role = ? WHERE collection_id = ? AND user_id = ?", role, collectionID, memberID).Error
}
