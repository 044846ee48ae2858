// Package sharing manages who can see a collection: members, invites, ownership and visibility.
// Every change takes the collection's lock and a new version, like an edit.
package sharing

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/mail"
	"stowbook.app/server/internal/ratelimit"
	"stowbook.app/server/internal/realtime"
)

// Service changes the access to collections.
type Service struct {
	db            *gorm.DB
	collections   *collection.Store
	outbox        *mail.Outbox
	broker        *realtime.Broker
	inviteLimiter *ratelimit.EmailLimiter
}

// NewService returns a Service.
func NewService(db *gorm.DB, collections *collection.Store, outbox *mail.Outbox, broker *realtime.Broker, limits *ratelimit.Backend) *Service {
	return &Service{db: db, collections: collections, outbox: outbox, broker: broker, inviteLimiter: limits.NewEmailLimiter("invite")}
}

// SetVisibility makes a collection public or private.
func (s *Service) SetVisibility(ctx context.Context, collectionID, userID uuid.UUID, isPublic bool) (contract.Collection, error) {
	err := s.collections.WriteAs(ctx, collectionID, userID, contract.RoleADMIN, func(_ *gorm.DB, row *collection.Row) error {
		if row.IsPublic != isPublic {
			row.IsPublic = isPublic
			row.NextVersion()
		}
		return nil
	})
	if err != nil {
		return contract.Collection{}, err
	}
	s.broker.NotifyVisibilityChanged(collectionID)
	return s.collections.Get(ctx, collectionID, userID)
}
