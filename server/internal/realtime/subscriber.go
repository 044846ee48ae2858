package realtime

import (
	"sync"

	"github.com/google/uuid"
)

// pendingEvents is the sum of the events that a socket has not sent yet.
type pendingEvents struct {
	versions           map[uuid.UUID]int64
	collectionsChanged bool
	invitesChanged     bool
	accessChanged      bool
}

// subscriber coalesces events, so a stalled socket blocks no publisher and holds at most one
// version per collection.
type subscriber struct {
	userID uuid.UUID
	// wakeup has a value while pending is not empty.
	wakeup  chan struct{}
	mutex   sync.Mutex
	pending pendingEvents
}

func newSubscriber(userID uuid.UUID) *subscriber {
	return &subscriber{userID: userID, wakeup: make(chan struct{}, 1)}
}

func (s *subscriber) add(added event) {
	// Clients choose collection IDs, so one can equal a user ID. The kind tells them apart.
	isAboutCollection := added.Kind == collectionChanged || added.Kind == visibilityChanged
	if isAboutCollection == (added.Topic == s.userID) {
		return
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch added.Kind {
	case collectionChanged:
		if s.pending.versions == nil {
			s.pending.versions = map[uuid.UUID]int64{}
		}
		s.pending.versions[added.Topic] = max(s.pending.versions[added.Topic], added.Version)
	case collectionsChanged:
		s.pending.collectionsChanged = true
		s.pending.accessChanged = true
	case invitesChanged:
		s.pending.invitesChanged = true
	case visibilityChanged, sessionsEnded:
		s.pending.accessChanged = true
	}
	select {
	case s.wakeup <- struct{}{}:
	default:
	}
}

func (s *subscriber) takePending() pendingEvents {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	pending := s.pending
	s.pending = pendingEvents{}
	return pending
}
