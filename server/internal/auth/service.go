// Package auth manages users, passwords, emailed codes and sessions.
package auth

import (
	"context"
	"time"

	"gorm.io/gorm"

	"stowbook.app/server/internal/mail"
	"stowbook.app/server/internal/ratelimit"
	"stowbook.app/server/internal/realtime"
)

// Settings holds the secrets and the hashing cost of a Service.
type Settings struct {
	TokenKey   []byte
	CodeKey    []byte
	BcryptCost int
}

// Service signs users up, in and out.
type Service struct {
	db            *gorm.DB
	outbox        *mail.Outbox
	broker        *realtime.Broker
	settings      Settings
	codeLimiter   *ratelimit.EmailLimiter
	signInLimiter *ratelimit.EmailLimiter
}

// NewService returns a Service.
func NewService(db *gorm.DB, outbox *mail.Outbox, broker *realtime.Broker, limits *ratelimit.Backend, settings Settings) *Service {
	return &Service{
		db:            db,
		outbox:        outbox,
		broker:        broker,
		settings:      settings,
		codeLimiter:   limits.NewEmailLimiter("code"),
		signInLimiter: limits.NewEmailLimiter("signin"),
	}
}

// DeleteExpired deletes the codes and sessions that can no longer be used.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Exec("DELETE FROM email_codes WHERE expires_at <= now()").Error; err != nil {
		return err
	}
	return db.Exec("DELETE FROM sessions WHERE last_used_at <= ?", time.Now().Add(-sessionIdleLifetime)).Error
}
