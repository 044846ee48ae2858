package collection

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/validate"
)

const (
	defaultIcon  = "archive"
	defaultColor = "blue"
	// MaxOwnedCollections is the number of collections that one user can create.
	MaxOwnedCollections = 1000
)

// Draft describes a new collection. An empty Icon or Color takes the default.
type Draft struct {
	ID          uuid.UUID
	Name        string
	Description string
	Icon        string
	Color       string
}

// Create makes a private collection that userID owns. A repeated call returns the same collection.
func (s *Store) Create(ctx context.Context, userID uuid.UUID, draft Draft) (contract.Collection, error) {
	var view View
	err := database.Transact(ctx, s.db, func(tx *gorm.DB) (err error) {
		var existingCount int64
		if err := tx.Model(&Row{}).Where("id = ?", draft.ID).Count(&existingCount).Error; err != nil {
			return err
		}
		if existingCount == 0 {
			if _, err := Insert(tx, userID, draft); err != nil {
				return err
			}
		}
		if view, err = GetView(tx, draft.ID, userID); err == nil && view.Role == nil {
			return apierror.NotFound()
		}
		return err
	})
	if err != nil {
		return contract.Collection{}, err
	}
	s.broker.NotifyCollectionsChanged(userID)
	return view.Collection, nil
}

// Insert validates draft and inserts the collection, at version 1, with its owner. An ID that
// exists is a unique violation, so a concurrent creation can never take over a row.
func Insert(tx *gorm.DB, ownerID uuid.UUID, draft Draft) (*Row, error) {
	if err := apierror.CheckFields(map[string]string{
		"name":        validate.Name(draft.Name, MaxNameLength),
		"description": validate.Text(draft.Description, MaxDescriptionLength),
	}); err != nil {
		return nil, err
	}
	var ownedCount int64
	if err := tx.Table("memberships").Where("user_id = ? AND role = 'OWNER'", ownerID).Count(&ownedCount).Error; err != nil {
		return nil, err
	}
	if ownedCount >= MaxOwnedCollections {
		return nil, apierror.LimitExceeded(fmt.Sprintf("You can own up to %d collections.", MaxOwnedCollections))
	}

	row := &Row{
		ID:          draft.ID,
		Name:        draft.Name,
		Description: draft.Description,
		Icon:        cmp.Or(draft.Icon, defaultIcon),
		Color:       cmp.Or(draft.Color, defaultColor),
		Version:     1,
		Timestamps:  map[string]int64{},
	}
	if err := tx.Create(row).Error; err != nil {
		return nil, err
	}
	return row, tx.Exec("INSERT INTO memberships (collection_id, user_id, role) VALUES (?, ?, 'OWNER')", row.ID, ownerID).Error
}
