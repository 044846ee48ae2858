package collection

import (
	"context"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

// writerQueue admits one writer per collection at a time, in arrival order. The others wait here
// instead of on the row lock, where each would hold a pooled connection.
type writerQueue struct {
	mutex   sync.Mutex
	entries map[uuid.UUID]*queueEntry
}

type queueEntry struct {
	semaphore   *semaphore.Weighted
	writerCount int
}

// runExclusively calls write when no other writer of collectionID is running.
func (q *writerQueue) runExclusively(ctx context.Context, collectionID uuid.UUID, write func() error) error {
	entry := q.addWriter(collectionID)
	defer q.removeWriter(collectionID)
	if err := entry.semaphore.Acquire(ctx, 1); err != nil {
		return err
	}
	defer entry.semaphore.Release(1)
	return write()
}

func (q *writerQueue) addWriter(collectionID uuid.UUID) *queueEntry {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	entry := q.entries[collectionID]
	if entry == nil {
		entry = &queueEntry{semaphore: semaphore.NewWeighted(1)}
		q.entries[collectionID] = entry
	}
	entry.writerCount++
	return entry
}

func (q *writerQueue) removeWriter(collectionID uuid.UUID) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	entry := q.entries[collectionID]
	entry.writerCount--
	if entry.writerCount == 0 {
		delete(q.entries, collectionID)
	}
}
