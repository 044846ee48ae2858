package merge_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

func TestReorderedPhotoReachesAnotherDevice(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)
	obverse, reverse := owner.InsertPhoto(itemID, 0), owner.InsertPhoto(itemID, 1)
	replica := owner.Pull()

	owner.Apply(apitest.NewEdit("update", "photo", obverse, JSON{"order": 2}))

	owner.PullInto(replica)
	assert.Equal(t, []contract.Photo{
		{PublicID: reverse, Width: 800, Height: 600, Order: 1},
		{PublicID: obverse, Width: 800, Height: 600, Order: 2},
	}, replica.Items[itemID].Photos)
}

func TestLaterPhotoOrderWins(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)
	photoID := owner.InsertPhoto(itemID, 0)

	owner.Apply(apitest.NewEdit("update", "photo", photoID, JSON{"order": 2}).WithTimestamp(2000))
	owner.Apply(apitest.NewEdit("update", "photo", photoID, JSON{"order": 1}).WithTimestamp(1000))

	assert.Equal(t, 2, owner.Pull().Items[itemID].Photos[0].Order)
}

func TestDeletedPhotoLeavesAnotherDevice(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)
	photoID := owner.InsertPhoto(itemID, 0)
	replica := owner.Pull()
	require.Len(t, replica.Items[itemID].Photos, 1)

	owner.Apply(apitest.NewEdit("delete", "photo", photoID, nil))

	owner.PullInto(replica)
	assert.Equal(t, []contract.Photo{}, replica.Items[itemID].Photos)
}

func TestDeletionOfAnUnknownPhotoChangesNothing(t *testing.T) {
	owner := apitest.StartOwner(t)
	version := owner.Pull().Version

	result := owner.Apply(apitest.NewEdit("delete", "photo", uuid.New(), nil))

	assert.Equal(t, version, *result.Version)
}
