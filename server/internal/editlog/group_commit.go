package editlog

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"stowbook.app/server/internal/concurrency"
)

// collectionPush is the part of one push that addresses one collection.
type collectionPush struct {
	collectionID uuid.UUID
	submissions  []*submission
	// serverTime is the collection's server time after the commit.
	serverTime  int64
	isCommitted bool
}

// groupCommitter lets the pushes that wait for one collection share a transaction, and so its
// round trips and its disk flush.
type groupCommitter struct {
	// writeGroup applies the pushes of one collection in one transaction.
	writeGroup func(ctx context.Context, group []*collectionPush) error

	queue concurrency.Queue
	mutex sync.Mutex
	// waitingPushes holds the pushes of each collection in arrival order.
	waitingPushes map[uuid.UUID][]*collectionPush
}

func newGroupCommitter(writeGroup func(context.Context, []*collectionPush) error) *groupCommitter {
	return &groupCommitter{writeGroup: writeGroup, waitingPushes: map[uuid.UUID][]*collectionPush{}}
}

// commitPush returns once push is committed, by this call or by an earlier one. When a group
// fails, only its first push gets the error; each of the others still has its turn in the queue.
func (c *groupCommitter) commitPush(ctx context.Context, push *collectionPush) error {
	c.addPush(push)
	defer c.removePush(push)
	return c.queue.RunExclusively(ctx, push.collectionID, func() error {
		if push.isCommitted {
			return nil
		}
		group := c.selectGroup(push)
		if err := c.writeGroup(ctx, group); err != nil {
			return err
		}
		for _, member := range group {
			member.isCommitted = true
		}
		return nil
	})
}

// selectGroup returns first and the next waiting pushes, with at most MaxEditCount edits in all.
func (c *groupCommitter) selectGroup(first *collectionPush) []*collectionPush {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	group := []*collectionPush{first}
	editCount := len(first.submissions)
	for _, push := range c.waitingPushes[first.collectionID] {
		if push == first || push.isCommitted {
			continue
		}
		if editCount += len(push.submissions); editCount > MaxEditCount {
			break
		}
		group = append(group, push)
	}
	return group
}

func (c *groupCommitter) addPush(push *collectionPush) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.waitingPushes[push.collectionID] = append(c.waitingPushes[push.collectionID], push)
}

func (c *groupCommitter) removePush(push *collectionPush) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	remaining := slices.DeleteFunc(c.waitingPushes[push.collectionID], func(other *collectionPush) bool { return other == push })
	if len(remaining) == 0 {
		delete(c.waitingPushes, push.collectionID)
	} else {
		c.waitingPushes[push.collectionID] = remaining
	}
}
