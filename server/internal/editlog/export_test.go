package editlog

import "github.com/google/uuid"

// CountWaitingPushes returns the number of pushes to a collection that have not returned.
func (s *Service) CountWaitingPushes(collectionID uuid.UUID) int {
	s.committer.mutex.Lock()
	defer s.committer.mutex.Unlock()
	return len(s.committer.waitingPushes[collectionID])
}
