package editlog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/testsupport"
)

func startPush(device *apitest.Device, edit apitest.Edit) func() contract.EditResult {
	waitForResponse := device.StartRequest(http.MethodPost, "/sync", device.BuildPush(edit))
	return func() contract.EditResult { return apitest.Decode[contract.PushResponse](waitForResponse()).Results[0] }
}

func openOnSecondInstance(device *apitest.Device) *apitest.Device {
	return device.WithServer(device.Server.StartInstance()).OpenCollection(device.CollectionID)
}

func TestIncrementSentToTwoInstancesAtOnceCountsOnce(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID, fieldID := owner.CreateItem("Soup", nil), owner.CreateField("Portions", "number")
	increment := apitest.NewIncrement(itemID, fieldID, 1)
	lock := owner.Server.LockCollection(owner.CollectionID)
	waitForFirst, waitForSecond := startPush(owner, increment), startPush(openOnSecondInstance(owner), increment)
	owner.Server.WaitForBlockedSessions(2)

	require.NoError(t, lock.Commit().Error)

	assert.Equal(t, waitForFirst(), waitForSecond())
	assert.EqualValues(t, 1, owner.PullValue(itemID, fieldID))
}

func TestWriterWhoIsDemotedWhileWaitingForTheLockCannotWrite(t *testing.T) {
	owner := apitest.StartOwner(t)
	writer := owner.SignUpMember("Ben", contract.RoleWRITE)
	lock := owner.Server.LockCollection(owner.CollectionID)
	waitForResult := startPush(writer, newItemCreation())
	owner.Server.WaitForBlockedSessions(1)

	require.NoError(t, lock.Exec("UPDATE memberships SET role = 'READ' WHERE user_id = ?", writer.User.ID).Error)
	require.NoError(t, lock.Commit().Error)

	assert.Equal(t, new(contract.ErrorCodeForbidden), waitForResult().Code)
}

func TestWaitingWritersOfOneCollectionDoNotStallAnother(t *testing.T) {
	const writerCount = 200
	owner := apitest.StartOwner(t)
	other := owner.Server.SignUpOwner("Ben")
	lock := owner.Server.LockCollection(owner.CollectionID)
	var waits []func() contract.EditResult
	for range writerCount {
		waits = append(waits, startPush(owner, newItemCreation()))
	}
	owner.Server.WaitForBlockedSessions(1)

	other.CreateItem("Book", nil)

	require.NoError(t, lock.Commit().Error)
	for _, waitForResult := range waits {
		assert.Equal(t, contract.EditResultStatusApplied, waitForResult().Status)
	}
	assert.Equal(t, writerCount, owner.Pull().Collection.ItemCount)
}

func TestCreationThatLosesAnIDToAnotherCollectionIsNotFound(t *testing.T) {
	owner := apitest.StartOwner(t)
	other := owner.Server.SignUpOwner("Ben")
	creation := newItemCreation()
	rival := owner.Server.BeginTransaction("INSERT INTO items (id, collection_id, name, version) VALUES (?, ?, 'Book', 1)", creation.EntityID, other.CollectionID)
	waitForResult := startPush(owner, creation)
	owner.Server.WaitForBlockedSessions(1)

	require.NoError(t, rival.Commit().Error)

	assert.Equal(t, new(contract.ErrorCodeNotFound), waitForResult().Code)
	assert.Equal(t, 1, owner.Server.CountRows("items WHERE name = 'Book' AND collection_id = ?", other.CollectionID))
	assert.Zero(t, owner.Pull().Collection.ItemCount)
}

func TestAccountDeletionDoesNotDeadlockWithThatUsersPush(t *testing.T) {
	owner := apitest.StartOwner(t)
	writer := owner.SignUpMember("Ben", contract.RoleWRITE)
	itemID := writer.CreateItem("Coin", nil)
	lock := owner.Server.LockCollection(owner.CollectionID)
	waitForResult := startPush(writer, apitest.NewItemUpdate(itemID, JSON{"name": "Écu"}))
	owner.Server.WaitForBlockedSessions(1)
	waitForDeletion := writer.StartRequest(http.MethodDelete, "/account", nil)
	owner.Server.WaitForBlockedSessions(2)

	require.NoError(t, lock.Commit().Error)

	assert.Equal(t, contract.EditResultStatusApplied, waitForResult().Status)
	waitForDeletion().RequireSuccess()
	assert.Equal(t, "Écu", owner.Pull().Items[itemID].Name)
	assert.Nil(t, owner.Pull().Items[itemID].CreatedBy)
}

func TestPullsDuringConcurrentPushesMissNoRow(t *testing.T) {
	const editCount = 60
	owner := apitest.StartOwner(t)
	devices := []*apitest.Device{owner, openOnSecondInstance(owner)}
	replica := owner.Pull()
	var waits []func() contract.EditResult
	for index := range editCount {
		waits = append(waits, startPush(devices[index%2], newItemCreation()))
	}

	testsupport.WaitUntil(t, "the replica has reached the last version", func() bool {
		owner.PullInto(replica)
		require.Len(t, replica.Items, replica.Collection.ItemCount)
		return replica.Collection.ItemCount == editCount
	})

	for _, waitForResult := range waits {
		assert.LessOrEqual(t, *waitForResult().Version, replica.Version)
	}
}
