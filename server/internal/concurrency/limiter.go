// Package concurrency bounds the work that one instance does at once.
package concurrency

import (
	"sync"

	"github.com/google/uuid"

	"stowbook.app/server/internal/apierror"
)

// Limiter counts active operations, in total and for each user.
type Limiter struct {
	mutex        sync.Mutex
	freeCount    int
	maxPerUser   int
	countsByUser map[uuid.UUID]int
}

// NewLimiter returns a Limiter of capacity operations, of which one user can run maxPerUser.
func NewLimiter(capacity, maxPerUser int) *Limiter {
	return &Limiter{freeCount: capacity, maxPerUser: maxPerUser, countsByUser: map[uuid.UUID]int{}}
}

// Acquire does not wait: past a limit it returns the API's unavailable error.
func (l *Limiter) Acquire(userID uuid.UUID) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.freeCount == 0 || l.countsByUser[userID] == l.maxPerUser {
		return apierror.Unavailable()
	}
	l.freeCount--
	l.countsByUser[userID]++
	return nil
}

// Release ends an operation for which Acquire succeeded.
func (l *Limiter) Release(userID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.freeCount++
	if l.countsByUser[userID]--; l.countsByUser[userID] == 0 {
		delete(l.countsByUser, userID)
	}
}
