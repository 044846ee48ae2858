package collection

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
)

// selectCollections takes the user's ID as its first parameter.
const selectCollections = `
	SELECT c.id, c.name, c.description, c.icon, c.color, c.is_public, c.item_count, c.version,
		c.server_time, c.created_at, c.updated_at, member.role, owner_user.display_name AS owner_display_name
	FROM collections c
	JOIN memberships owner ON owner.collection_id = c.id AND owner.role = 'OWNER'
	JOIN users owner_user ON owner_user.id = owner.user_id
	LEFT JOIN memberships member ON member.collection_id = c.id AND member.user_id = ?`

// View is a collection as one user sees it. Role is nil for a public viewer.
type View struct {
	contract.Collection
	ServerTime int64
}

// GetView returns not_found unless the collection is public or the user is a member.
func GetView(tx *gorm.DB, collectionID, userID uuid.UUID) (View, error) {
	query := tx.Raw(selectCollections+" WHERE c.id = ? AND (c.is_public OR member.role IS NOT NULL)", userID, collectionID)
	return database.ScanOne[View](query, apierror.NotFound())
}

// Get is GetView outside a transaction.
func (s *Store) Get(ctx context.Context, collectionID, userID uuid.UUID) (contract.Collection, error) {
	view, err := GetView(s.db.WithContext(ctx), collectionID, userID)
	return view.Collection, err
}

// List returns the collections that the user is a member of, oldest first.
func (s *Store) List(ctx context.Context, userID uuid.UUID) ([]contract.Collection, error) {
	collections := []contract.Collection{}
	err := s.db.WithContext(ctx).
		Raw(selectCollections+" WHERE member.role IS NOT NULL ORDER BY c.created_at, c.id", userID).Scan(&collections).Error
	return collections, err
}

// ListWatchableIDs returns the IDs of the user's collections, and those of requestedIDs that are
// public.
func (s *Store) ListWatchableIDs(ctx context.Context, userID uuid.UUID, requestedIDs []uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		SELECT collection_id FROM memberships WHERE user_id = ?
		UNION SELECT id FROM collections WHERE is_public AND id IN ?`, userID, requestedIDs).Scan(&ids).Error
	return ids, err
}
