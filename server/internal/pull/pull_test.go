package pull_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/pull"
)

type JSON = apitest.JSON

func TestPullReturnsOnlyTheRowsAfterSince(t *testing.T) {
	owner := apitest.StartOwner(t)
	owner.CreateItem("Old", owner.CreateContainer("Box", nil))
	since := owner.Pull().Version
	itemID := owner.CreateItem("New", nil)

	page := owner.PullPage(since)

	require.Len(t, page.Items, 1)
	assert.Equal(t, itemID, page.Items[0].ID)
	assert.Empty(t, page.Containers)
	assert.Equal(t, page.Collection.Version, page.Version)
}

func TestPullWithNothingNewHasEmptyArrays(t *testing.T) {
	owner := apitest.StartOwner(t)
	owner.CreateItem("Coin", nil)

	page := apitest.Decode[JSON](owner.RequestPage(owner.Pull().Version))

	assert.Subset(t, page, JSON{"containers": []any{}, "fields": []any{}, "items": []any{}, "hasMore": false})
}

func TestCursorAboveTheVersionReturnsTheCollectionsVersion(t *testing.T) {
	owner := apitest.StartOwner(t)

	page := owner.PullPage(1_000_000)

	assert.Equal(t, page.Collection.Version, page.Version)
}

func TestPushAndPullReportTheSameEpoch(t *testing.T) {
	owner := apitest.StartOwner(t)

	epoch := owner.Push().Epoch

	require.NotEmpty(t, epoch)
	assert.Equal(t, epoch, owner.PullPage(0).Epoch)
}

func TestPageHoldsOnlyTheContainersOfItsVersionRange(t *testing.T) {
	owner := apitest.StartOwner(t)
	early := owner.CreateContainer("Early", nil)
	owner.CreateItems(pull.MaxPageItemCount+1, JSON{"name": "Coin"})
	late := owner.CreateContainer("Late", nil)

	first := owner.PullPage(0)
	second := owner.PullPage(first.Version)

	assert.True(t, first.HasMore)
	assert.Len(t, first.Items, pull.MaxPageItemCount)
	require.Len(t, first.Containers, 1)
	assert.Equal(t, early, first.Containers[0].ID)
	assert.False(t, second.HasMore)
	assert.Len(t, second.Items, 1)
	require.Len(t, second.Containers, 1)
	assert.Equal(t, late, second.Containers[0].ID)
}

func TestPageOfLargeItemsEndsEarly(t *testing.T) {
	const itemCount = 90
	owner := apitest.StartOwner(t)
	values := JSON{"name": "Coin"}
	for index := range 25 {
		values[apitest.ValueKey(owner.CreateField(fmt.Sprint("Note ", index), "string"))] = strings.Repeat("a", 4000)
	}
	owner.CreateItems(itemCount/2, values)
	owner.CreateItems(itemCount/2, values)

	assert.True(t, owner.PullPage(0).HasMore)
	assert.Len(t, owner.Pull().Items, itemCount)
}

func TestPullReadsOneSnapshot(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)
	tx := owner.Server.DB.Begin()
	defer tx.Rollback()
	// The pull stops at this table, after it has read the collection's version.
	require.NoError(t, tx.Exec("LOCK TABLE items").Error)
	waitForResponse := owner.StartRequest(http.MethodGet, apitest.CollectionPath(owner.CollectionID, "changes"), nil)
	owner.Server.WaitForBlockedSessions(1)

	require.NoError(t, tx.Exec("UPDATE items SET name = 'Écu', version = version + 1 WHERE id = ?", itemID).Error)
	require.NoError(t, tx.Commit().Error)

	assert.Equal(t, "Coin", apitest.Decode[apitest.Page](waitForResponse()).Items[0].Name)
}

func TestDeletedRowIsOnlyAnIDAndAFlag(t *testing.T) {
	owner := apitest.StartOwner(t)
	containerID, fieldID := owner.CreateContainer("Box", nil), owner.CreateField("Year", "number")
	itemID := owner.CreateItem("Coin", containerID)
	owner.Apply(apitest.NewContainerDeletion(containerID, "recursive"), apitest.NewEdit("delete", "field", fieldID, nil))

	page := apitest.Decode[map[string]json.RawMessage](owner.RequestPage(0))

	const tombstones = `[{"id": %q, "deleted": true}]`
	assert.JSONEq(t, fmt.Sprintf(tombstones, containerID), string(page["containers"]))
	assert.JSONEq(t, fmt.Sprintf(tombstones, fieldID), string(page["fields"]))
	assert.JSONEq(t, fmt.Sprintf(tombstones, itemID), string(page["items"]))
}

func TestFieldDeletionHidesItsValuesWithoutNewItemVersions(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateField("Grade", "string")
	itemID := owner.CreateEntity("item", JSON{"name": "Coin", apitest.ValueKey(fieldID): "Fine"})
	since := owner.Pull().Version

	owner.Apply(apitest.NewEdit("delete", "field", fieldID, nil))

	assert.Empty(t, owner.PullPage(since).Items)
	assert.Equal(t, JSON{}, owner.Pull().Items[itemID].Values)
}

func TestMemberReceivesTheAuthorAndMembersOnlyValues(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateEntity("field", JSON{"label": "Price paid", "type": "string", "membersOnly": true})
	itemID := owner.CreateEntity("item", JSON{"name": "Coin", apitest.ValueKey(fieldID): "A bargain"})

	item := owner.SignUpMember("Ben", contract.RoleREAD).Pull().Items[itemID]

	assert.Equal(t, &owner.User.ID, item.CreatedBy)
	assert.Equal(t, "A bargain", item.Values[fieldID.String()])
}

func TestPublicViewerReceivesNoAuthorAndNoMembersOnlyField(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateEntity("field", JSON{"label": "Price paid", "type": "string", "membersOnly": true})
	owner.CreateEntity("item", JSON{"name": "Écu", apitest.ValueKey(fieldID): "A bargain"})

	body := string(owner.SignUpPublicViewer().RequestPage(0).Body)

	assert.Contains(t, body, "Écu")
	for _, secret := range []string{"Price paid", "A bargain", fieldID.String(), owner.User.ID.String(), owner.User.Email, "createdBy"} {
		assert.NotContains(t, body, secret)
	}
}

func TestFieldThatBecomesMembersOnlyIsDeletedForAPublicViewer(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateField("Price paid", "number")
	viewer := owner.SignUpPublicViewer()
	replica := viewer.Pull()
	require.Contains(t, replica.Fields, fieldID)

	owner.Apply(apitest.NewEdit("update", "field", fieldID, JSON{"membersOnly": true}))

	viewer.PullInto(replica)
	assert.Empty(t, replica.Fields)
}

func TestPrivateCollectionIsNotFoundToANonMember(t *testing.T) {
	owner := apitest.StartOwner(t)

	owner.Server.SignUp("Eve").OpenCollection(owner.CollectionID).RequestPage(0).RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}
