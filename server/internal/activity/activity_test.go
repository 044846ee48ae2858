package activity_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/activity"
	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/editlog"
)

type JSON = apitest.JSON

func requestActivity(device *apitest.Device, query string) *apitest.Response {
	return device.Get(apitest.CollectionPath(device.CollectionID, "activity") + "?" + query)
}

func listActivity(device *apitest.Device, query string) contract.ActivityPage {
	return apitest.Decode[contract.ActivityPage](requestActivity(device, query))
}

func getLatestAction(device *apitest.Device) contract.ActivityAction {
	return listActivity(device, "").Entries[0].Actions[0]
}

func applyBatch(device *apitest.Device, batchID uuid.UUID, edits ...apitest.Edit) {
	for index, edit := range edits {
		edits[index] = edit.WithBatch(batchID)
	}
	device.Apply(edits...)
}

func TestEntryNamesTheAuthorAndTheChangedValues(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateEntity("item", JSON{"name": "Coin", "description": "Worn"})

	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"name": "Écu", "description": "Worn", "tags.rare": true}))

	entry := listActivity(owner, "").Entries[0]
	assert.Equal(t, &owner.User.ID, entry.AuthorID)
	assert.Equal(t, new("Ana"), entry.AuthorDisplayName)
	assert.Equal(t, []contract.ActivityAction{{
		EntityType: "item", Operation: "update", Count: 1,
		Subjects: []contract.ActivitySubject{{ID: itemID, Name: "Écu"}},
		Changes: []contract.ActivityChange{
			{Key: "name", PreviousValue: "Coin", Value: "Écu"},
			{Key: "tags.rare", PreviousValue: false, Value: true},
		},
	}}, entry.Actions)
}

func TestIncrementShowsTheCountBeforeAndAfter(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateField("Portions", "number")
	itemID := owner.CreateEntity("item", JSON{"name": "Soup", apitest.ValueKey(fieldID): 4})

	owner.Apply(apitest.NewIncrement(itemID, fieldID, -1))

	assert.Equal(t, []contract.ActivityChange{{Key: apitest.ValueKey(fieldID), PreviousValue: 4.0, Value: 3.0}}, getLatestAction(owner).Changes)
}

func TestRejectedAndIneffectiveEditsAreNotListed(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)

	owner.Push(
		apitest.NewItemUpdate(itemID, JSON{"name": ""}),
		apitest.NewItemUpdate(itemID, JSON{"name": "Coin"}),
		apitest.NewRestoration("item", itemID),
	)

	assert.Len(t, listActivity(owner, "").Entries, 1)
}

func TestBatchIsOneEntryAcrossPushesAndOtherEdits(t *testing.T) {
	owner := apitest.StartOwner(t)
	batchID := uuid.New()
	creations := make([]apitest.Edit, editlog.MaxEditCount+1)
	for index := range creations {
		creations[index] = apitest.NewCreation("item", JSON{"name": "Coin"})
	}
	applyBatch(owner, batchID, apitest.NewCreation("container", JSON{"name": "Box"}))
	owner.CreateItem("Unrelated", nil)

	applyBatch(owner, batchID, creations...)

	entries := listActivity(owner, "").Entries
	require.Len(t, entries, 2)
	require.Len(t, entries[1].Actions, 2)
	assert.Equal(t, contract.EntityTypeContainer, entries[1].Actions[0].EntityType)
	assert.Equal(t, len(creations), entries[1].Actions[1].Count)
	assert.Len(t, entries[1].Actions[1].Subjects, 3)
}

func TestBatchListsOnlyTheChangesThatAllItsEditsShare(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemIDs := owner.CreateItems(2, JSON{"name": "Coin"})

	applyBatch(owner, uuid.New(),
		apitest.NewItemUpdate(itemIDs[0], JSON{"tags.rare": true, "name": "Écu"}),
		apitest.NewItemUpdate(itemIDs[1], JSON{"tags.rare": true, "name": "Franc"}),
	)

	assert.Equal(t, []contract.ActivityChange{{Key: "tags.rare", Value: true}}, getLatestAction(owner).Changes)
}

func TestTwoAuthorsNeverShareAnEntry(t *testing.T) {
	owner := apitest.StartOwner(t)
	batchID := uuid.New()

	applyBatch(owner, batchID, apitest.NewCreation("item", JSON{"name": "Coin"}))
	applyBatch(owner.SignUpMember("Ben", contract.RoleWRITE), batchID, apitest.NewCreation("item", JSON{"name": "Coin"}))

	assert.Len(t, listActivity(owner, "").Entries, 2)
}

func TestMoveNamesItsContainersEvenWhenDeleted(t *testing.T) {
	owner := apitest.StartOwner(t)
	source, destination := owner.CreateContainer("Drawer", nil), owner.CreateContainer("Shelf", nil)
	itemID := owner.CreateItem("Coin", source)

	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"containerId": destination}), apitest.NewContainerDeletion(source, "recursive"))

	assert.Equal(t, map[string]string{source.String(): "Drawer", destination.String(): "Shelf"}, listActivity(owner, "").ContainerNames)
}

func TestValuesOfADeletedFieldAreOmittedBeforeItsPurge(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID, itemID := owner.CreateField("Note", "string"), owner.CreateItem("Coin", nil)

	owner.Apply(apitest.NewItemUpdate(itemID, JSON{apitest.ValueKey(fieldID): "secret"}), apitest.NewEdit("delete", "field", fieldID, nil))

	assert.Empty(t, listActivity(owner, "").Entries[1].Actions[0].Changes)
	assert.Empty(t, listActivity(owner, "itemId="+itemID.String()).Entries[0].Actions[0].Changes)
}

func TestItemHistoryHasItsOwnShareOfABatchAndItsPhotoEdits(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemIDs := owner.CreateItems(2, JSON{"name": "Coin"})
	applyBatch(owner, uuid.New(), apitest.NewItemUpdate(itemIDs[0], JSON{"name": "Écu"}), apitest.NewItemUpdate(itemIDs[1], JSON{"name": "Franc"}))
	owner.Apply(apitest.NewEdit("delete", "photo", owner.InsertPhoto(itemIDs[1], 0), nil))

	entries := listActivity(owner, "itemId="+itemIDs[1].String()).Entries

	require.Len(t, entries, 3)
	assert.Equal(t, contract.EntityTypePhoto, entries[0].Actions[0].EntityType)
	assert.Equal(t, []contract.ActivityChange{{Key: "name", PreviousValue: "Coin", Value: "Franc"}}, entries[1].Actions[0].Changes)
}

func TestItemOfAnotherCollectionHasNoHistory(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.Server.SignUpOwner("Ben").CreateItem("Book", nil)

	assert.Equal(t, []contract.ActivityEntry{}, listActivity(owner, "itemId="+itemID.String()).Entries)
}

func TestCursorContinuesWithTheOlderEntries(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemIDs := owner.CreateItems(activity.PageSize+1, JSON{"name": "Coin"})

	first := listActivity(owner, "")
	require.NotNil(t, first.NextCursor)
	second := listActivity(owner, "cursor="+*first.NextCursor)

	assert.Len(t, first.Entries, activity.PageSize)
	require.Len(t, second.Entries, 1)
	assert.Equal(t, itemIDs[0], second.Entries[0].Actions[0].Subjects[0].ID)
	assert.Nil(t, second.NextCursor)
}

func TestEntryOutlivesItsAuthorsAccount(t *testing.T) {
	owner := apitest.StartOwner(t)
	writer := owner.SignUpMember("Ben", contract.RoleWRITE)
	writer.CreateItem("Coin", nil)

	writer.Delete("/account").RequireSuccess()

	entries := listActivity(owner, "").Entries
	require.Len(t, entries, 1)
	assert.Nil(t, entries[0].AuthorDisplayName)
}

func TestMalformedCursorIsAFieldError(t *testing.T) {
	requestActivity(apitest.StartOwner(t), "cursor=x").RequireFieldError("cursor")
}

func TestPublicViewerCannotListActivity(t *testing.T) {
	requestActivity(apitest.StartOwner(t).SignUpPublicViewer(), "").RequireError(http.StatusForbidden, contract.ErrorCodeForbidden)
}
