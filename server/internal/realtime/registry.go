package realtime

import (
	"sync"

	"github.com/google/uuid"
)

// registry maps each topic to the local subscribers of its events.
type registry struct {
	mutex       sync.RWMutex
	subscribers map[uuid.UUID]map[*subscriber]struct{}
	topics      map[*subscriber][]uuid.UUID
}

func newRegistry() *registry {
	return &registry{
		subscribers: map[uuid.UUID]map[*subscriber]struct{}{},
		topics:      map[*subscriber][]uuid.UUID{},
	}
}

// setTopics replaces the subscriptions of target. Without topics, it removes target.
func (r *registry) setTopics(target *subscriber, topics ...uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, topic := range r.topics[target] {
		delete(r.subscribers[topic], target)
		if len(r.subscribers[topic]) == 0 {
			delete(r.subscribers, topic)
		}
	}
	delete(r.topics, target)
	for _, topic := range topics {
		if r.subscribers[topic] == nil {
			r.subscribers[topic] = map[*subscriber]struct{}{}
		}
		r.subscribers[topic][target] = struct{}{}
		r.topics[target] = append(r.topics[target], topic)
	}
}

func (r *registry) dispatch(dispatched event) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for target := range r.subscribers[dispatched.Topic] {
		target.add(dispatched)
	}
}
