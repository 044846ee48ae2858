package ratelimit

import (
	"context"

	"github.com/go-redis/redis_rate/v10"
)

// EmailLimiter limits an action tightly per email, and loosely per client address, because many
// users can share one address.
type EmailLimiter struct {
	byEmail   *Limiter
	byAddress *Limiter
}

// NewEmailLimiter returns the limiter for the named action.
func (b *Backend) NewEmailLimiter(action string) *EmailLimiter {
	return &EmailLimiter{
		byEmail:   b.newLimiter(action+":email", redis_rate.PerHour(b.limits.EmailPerHour)),
		byAddress: b.newLimiter(action+":address", redis_rate.PerHour(b.limits.AddressPerHour)),
	}
}

// Consume counts one action for both keys, and returns a rate_limited error if either is over
// its limit.
func (l *EmailLimiter) Consume(ctx context.Context, email, clientAddress string) error {
	if err := l.byAddress.Consume(ctx, clientAddress); err != nil {
		return err
	}
	return l.byEmail.Consume(ctx, email)
}

// ResetEmail clears the count of email. It has no effect while Redis is unreachable.
func (l *EmailLimiter) ResetEmail(ctx context.Context, email string) {
	backend := l.byEmail.backend
	backend.callRedis(ctx, func(ctx context.Context) error {
		return backend.redis.Reset(ctx, l.byEmail.buildRedisKey(email))
	})
}
