package app

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"time"

	"github.com/google/uuid"

	"stowbook.app/server/internal/account"
	"stowbook.app/server/internal/api"
	"stowbook.app/server/internal/auth"
	"stowbook.app/server/internal/backup"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/editlog"
	"stowbook.app/server/internal/explore"
	"stowbook.app/server/internal/mail"
	"stowbook.app/server/internal/media"
	"stowbook.app/server/internal/ratelimit"
	"stowbook.app/server/internal/realtime"
	"stowbook.app/server/internal/sharing"
	"stowbook.app/server/internal/trash"
	"stowbook.app/server/internal/worker"
)

const socketPingInterval = 45 * time.Second

// buildServices constructs the domain services, and registers their jobs in a.Jobs.
func (a *App) buildServices(ctx context.Context) (*api.Server, error) {
	outbox, err := a.buildOutbox()
	if err != nil {
		return nil, err
	}
	limits := ratelimit.NewBackend(a.redis, a.config.RedisNamespace, a.config.RateLimits, a.logger)
	accounts := auth.NewService(a.db, outbox, a.broker, limits, auth.Settings{
		TokenKey:   a.deriveKey("session token"),
		CodeKey:    a.deriveKey("email code"),
		BcryptCost: a.config.BcryptCost,
	})
	collections := collection.NewStore(a.db, a.broker)
	shares := sharing.NewService(a.db, collections, outbox, a.broker, limits)
	files, err := a.openMediaStore(ctx)
	if err != nil {
		return nil, err
	}
	a.closers = append(a.closers, files.Close)
	photos := media.NewService(a.db, collections, files, a.logger)
	a.hub = a.buildHub(accounts, collections)

	server := &api.Server{
		Auth:           accounts,
		Collections:    collections,
		AccountDeleter: account.NewDeleter(a.db, collections, a.broker),
		Sharing:        shares,
		Explore:        explore.NewService(a.db),
		Photos:         photos,
		Backups:        backup.NewService(a.db, a.broker, photos, a.config.MaxBackupBytes, a.logger),
		Hub:            a.hub,
		EditLog:        editlog.NewService(a.db, collections),

		DB:             a.db,
		CheckHealth:    a.checkHealth,
		RequestLimiter: limits.NewRequestLimiter(),
		Metrics:        a.metrics,
		Logger:         a.logger,
	}
	a.Jobs = []worker.Job{
		outbox.DeliveryJob(),
		{Name: "media:delete-unreferenced", Interval: time.Minute, Run: photos.DeleteUnreferencedFiles},
		{Name: "auth:delete-expired", Interval: 10 * time.Minute, Run: accounts.DeleteExpired},
		{Name: "invites:expire", Interval: 10 * time.Minute, Run: shares.ExpireInvites},
	}
	a.Jobs = append(a.Jobs, trash.NewPurger(a.db, collections).ListJobs()...)
	return server, nil
}

func (a *App) buildOutbox() (*mail.Outbox, error) {
	sender, err := mail.NewSender(a.config.SMTPURL, a.config.MailFrom)
	if err != nil {
		return nil, err
	}
	return mail.NewOutbox(a.db, sender, a.worker, a.deriveKey("mail outbox"), a.config.MailRetryInterval, a.logger)
}

func (a *App) openMediaStore(ctx context.Context) (*media.Store, error) {
	if a.config.MediaBucketURL != "" {
		return media.OpenBucketStore(ctx, a.config.MediaBucketURL)
	}
	return media.OpenDirectoryStore(a.config.MediaDirectory)
}

func (a *App) buildHub(accounts *auth.Service, collections *collection.Store) *realtime.Hub {
	hub := realtime.NewHub(a.broker, realtime.HubSettings{
		AllowedOrigins:    a.config.AllowedOrigins,
		MaxSocketsPerUser: a.config.MaxSocketsPerUser,
		PingInterval:      socketPingInterval,
		Authenticate: func(ctx context.Context, token string) (uuid.UUID, error) {
			session, err := accounts.Authenticate(ctx, token)
			return session.User.ID, err
		},
		ListWatchableIDs: collections.ListWatchableIDs,
	}, a.logger)
	a.metrics.TrackSockets(hub.CountSockets)
	return hub
}

// deriveKey returns an independent 256-bit key for each purpose of JWT_SECRET.
func (a *App) deriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(a.config.JWTSecret))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}
