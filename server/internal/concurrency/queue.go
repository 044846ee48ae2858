package concurrency

import (
	"context"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

// Queue admits one caller per key at a time, in arrival order. The zero value is an empty queue.
type Queue struct {
	mutex   sync.Mutex
	entries map[uuid.UUID]*queueEntry
}

type queueEntry struct {
	semaphore   *semaphore.Weighted
	callerCount int
}

// RunExclusively calls work when no other caller with the same key is running.
func (q *Queue) RunExclusively(ctx context.Context, key uuid.UUID, work func() error) error {
	entry := q.addCaller(key)
	defer q.removeCaller(key)
	if err := entry.semaphore.Acquire(ctx, 1); err != nil {
		return err
	}
	defer entry.semaphore.Release(1)
	return work()
}

func (q *Queue) addCaller(key uuid.UUID) *queueEntry {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.entries == nil {
		q.entries = map[uuid.UUID]*queueEntry{}
	}
	entry := q.entries[key]
	if entry == nil {
		entry = &queueEntry{semaphore: semaphore.NewWeighted(1)}
		q.entries[key] = entry
	}
	entry.callerCount++
	return entry
}

func (q *Queue) removeCaller(key uuid.UUID) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	entry := q.entries[key]
	entry.callerCount--
	if entry.callerCount == 0 {
		delete(q.entries, key)
	}
}
