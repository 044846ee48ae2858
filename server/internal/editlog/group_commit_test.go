package editlog_test

import (
	"context"
	"encoding/json"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/editlog"
	"stowbook.app/server/internal/realtime"
	"stowbook.app/server/internal/testsupport"
)

// blockedQueue is a Service whose first push waits for the collection's lock, so that the pushes
// that follow wait in its queue.
type blockedQueue struct {
	t       *testing.T
	owner   *apitest.Device
	service *editlog.Service
	lock    *gorm.DB
}

type pushOutcome struct {
	results []contract.EditResult
	err     error
}

func startBlockedQueue(t *testing.T, owner *apitest.Device) *blockedQueue {
	t.Helper()
	db := owner.Server.DB
	broker := realtime.NewBroker(nil, "test", slog.New(slog.DiscardHandler))
	queue := &blockedQueue{
		t:       t,
		owner:   owner,
		service: editlog.NewService(db, collection.NewStore(db, broker)),
		lock:    owner.Server.LockCollection(owner.CollectionID),
	}
	queue.enqueuePush(t.Context(), owner, apitest.NewCreation("container", JSON{"name": "Shelf"}))
	owner.Server.WaitForBlockedSessions(1)
	return queue
}

func (q *blockedQueue) enqueuePush(ctx context.Context, author *apitest.Device, edits ...apitest.Edit) <-chan pushOutcome {
	q.t.Helper()
	encoded, err := json.Marshal(author.BuildPush(edits...))
	require.NoError(q.t, err)
	var request struct{ Edits []json.RawMessage }
	require.NoError(q.t, json.Unmarshal(encoded, &request))

	expectedCount := q.service.CountWaitingPushes(q.owner.CollectionID) + 1
	outcome := make(chan pushOutcome, 1)
	go func() {
		response, err := q.service.Push(ctx, author.User.ID, request.Edits)
		outcome <- pushOutcome{results: response.Results, err: err}
	}()
	testsupport.WaitUntil(q.t, "the push is in the queue", func() bool {
		return q.service.CountWaitingPushes(q.owner.CollectionID) == expectedCount
	})
	return outcome
}

// releaseLock returns the first result of each of outcomes.
func (q *blockedQueue) releaseLock(outcomes ...<-chan pushOutcome) []contract.EditResult {
	q.t.Helper()
	require.NoError(q.t, q.lock.Commit().Error)
	var results []contract.EditResult
	for _, outcome := range outcomes {
		received := <-outcome
		require.NoError(q.t, received.err)
		results = append(results, received.results[0])
	}
	return results
}

func countItemTransactions(owner *apitest.Device) int {
	return owner.Server.CountRows("(SELECT DISTINCT xmin::text FROM items) transactions")
}

func TestWaitingPushesShareOneTransaction(t *testing.T) {
	owner := apitest.StartOwner(t)
	writer := owner.SignUpMember("Ben", contract.RoleWRITE)
	queue := startBlockedQueue(t, owner)

	queue.releaseLock(queue.enqueuePush(t.Context(), owner, newItemCreation()), queue.enqueuePush(t.Context(), writer, newItemCreation()))

	assert.Len(t, owner.Pull().Items, 2)
	assert.Equal(t, 1, countItemTransactions(owner))
}

func TestGroupHoldsNoMoreEditsThanOnePush(t *testing.T) {
	owner := apitest.StartOwner(t)
	creations := make([]apitest.Edit, editlog.MaxEditCount)
	for index := range creations {
		creations[index] = newItemCreation()
	}
	queue := startBlockedQueue(t, owner)

	queue.releaseLock(queue.enqueuePush(t.Context(), owner, newItemCreation()), queue.enqueuePush(t.Context(), owner, creations...))

	assert.Equal(t, 2, countItemTransactions(owner))
}

func TestEachPushOfAGroupHasItsAuthorsRole(t *testing.T) {
	owner := apitest.StartOwner(t)
	reader := owner.SignUpMember("Ben", contract.RoleREAD)
	queue := startBlockedQueue(t, owner)

	results := queue.releaseLock(queue.enqueuePush(t.Context(), owner, newItemCreation()), queue.enqueuePush(t.Context(), reader, newItemCreation()))

	assert.Equal(t, contract.EditResultStatusApplied, results[0].Status)
	assert.Equal(t, new(contract.ErrorCodeForbidden), results[1].Code)
}

func TestEachItemOfAGroupHasItsOwnAuthor(t *testing.T) {
	owner := apitest.StartOwner(t)
	writer := owner.SignUpMember("Ben", contract.RoleWRITE)
	creation := newItemCreation()
	queue := startBlockedQueue(t, owner)

	queue.releaseLock(queue.enqueuePush(t.Context(), owner, newItemCreation()), queue.enqueuePush(t.Context(), writer, creation))

	assert.Equal(t, &writer.User.ID, owner.Pull().Items[creation.EntityID].CreatedBy)
}

func TestIncrementRepeatedInAGroupCountsOnce(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID, fieldID := owner.CreateItem("Soup", nil), owner.CreateField("Portions", "number")
	increment := apitest.NewIncrement(itemID, fieldID, 1)
	queue := startBlockedQueue(t, owner)

	results := queue.releaseLock(queue.enqueuePush(t.Context(), owner, increment), queue.enqueuePush(t.Context(), owner, increment))

	assert.Equal(t, results[0], results[1])
	assert.EqualValues(t, 1, owner.PullValue(itemID, fieldID))
}

func TestEditIDOfAnotherAuthorInAGroupIsRejected(t *testing.T) {
	owner := apitest.StartOwner(t)
	writer := owner.SignUpMember("Ben", contract.RoleWRITE)
	creation := newItemCreation()
	queue := startBlockedQueue(t, owner)

	results := queue.releaseLock(queue.enqueuePush(t.Context(), owner, creation), queue.enqueuePush(t.Context(), writer, creation))

	assert.Equal(t, new(contract.ErrorCodeAlreadyExists), results[1].Code)
}

func TestAuthorsWithOneBatchIDInAGroupEachLeadABatch(t *testing.T) {
	owner := apitest.StartOwner(t)
	writer := owner.SignUpMember("Ben", contract.RoleWRITE)
	batchID := uuid.New()
	queue := startBlockedQueue(t, owner)

	queue.releaseLock(
		queue.enqueuePush(t.Context(), owner, newItemCreation().WithBatch(batchID)),
		queue.enqueuePush(t.Context(), writer, newItemCreation().WithBatch(batchID)))

	assert.Equal(t, 2, owner.Server.CountRows("edits WHERE batch_id = ? AND leads_batch", batchID))
}

func TestCancellingTheFirstPushOfAGroupDoesNotFailTheOthers(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)
	itemLock := owner.Server.BeginTransaction("SELECT FROM items WHERE id = ? FOR UPDATE", itemID)
	queue := startBlockedQueue(t, owner)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	first := queue.enqueuePush(ctx, owner, apitest.NewItemUpdate(itemID, JSON{"name": "Écu"}))
	second := queue.enqueuePush(t.Context(), owner, newItemCreation())
	queue.releaseLock()
	testsupport.WaitUntil(t, "the group waits for the item's lock", func() bool {
		return owner.Server.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'INSERT INTO items%'") > 0
	})

	cancel()
	require.Error(t, (<-first).err)
	require.NoError(t, itemLock.Commit().Error)

	require.NoError(t, (<-second).err)
	assert.Len(t, owner.Pull().Items, 2)
}
