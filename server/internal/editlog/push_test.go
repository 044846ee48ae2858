package editlog_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/editlog"
)

type JSON = apitest.JSON

func newItemCreation() apitest.Edit {
	return apitest.NewCreation("item", JSON{"name": "Coin"})
}

func listStatuses(response contract.PushResponse) []contract.EditResultStatus {
	var statuses []contract.EditResultStatus
	for _, result := range response.Results {
		statuses = append(statuses, result.Status)
	}
	return statuses
}

func TestMalformedEditIsRejectedAlone(t *testing.T) {
	owner := apitest.StartOwner(t)
	valid := newItemCreation()
	valid.CollectionID = owner.CollectionID
	unknownKey := apitest.NewCreation("item", JSON{"name": "Coin", "a\x00b": 1})
	unknownKey.CollectionID = owner.CollectionID

	response := apitest.Decode[contract.PushResponse](owner.Post("/sync", JSON{
		"edits": []any{7, nil, JSON{"id": "x"}, unknownKey.ToJSON(), valid.ToJSON()},
	}))

	assert.Equal(t, []contract.EditResultStatus{"rejected", "rejected", "rejected", "rejected", "applied"}, listStatuses(response))
	assert.Equal(t, "x", response.Results[2].ID)
}

func TestPushWithoutAnEditArrayIsRefused(t *testing.T) {
	owner := apitest.StartOwner(t)

	owner.Post("/sync", JSON{}).RequireFieldError("edits")
	owner.Post("/sync", JSON{"edits": "none"}).RequireError(400, contract.ErrorCodeValidationFailed)
}

func TestPushWithTooManyEditsIsRefused(t *testing.T) {
	owner := apitest.StartOwner(t)

	owner.Post("/sync", JSON{"edits": make([]any, editlog.MaxEditCount+1)}).RequireFieldError("edits")
}

func TestResultsKeepTheOrderOfEditsAcrossCollections(t *testing.T) {
	owner := apitest.StartOwner(t)
	edits := []apitest.Edit{newItemCreation(), newItemCreation(), newItemCreation(), newItemCreation()}
	edits[1].CollectionID = owner.CreateCollection("Books").ID
	edits[2].CollectionID = uuid.New()

	response := owner.Push(edits...)

	assert.Equal(t, []contract.EditResultStatus{"applied", "applied", "rejected", "applied"}, listStatuses(response))
	for index, edit := range edits {
		assert.Equal(t, edit.ID.String(), response.Results[index].ID)
	}
}

func TestEachChangedRowHasAVersionOfItsOwn(t *testing.T) {
	owner := apitest.StartOwner(t)
	box := owner.CreateContainer("Box", nil)
	owner.CreateItem("Coin", owner.CreateContainer("Tray", box))
	owner.CreateItem("Coin", box)

	result := owner.Apply(apitest.NewContainerDeletion(box, "recursive"))

	assert.Equal(t, 4, owner.Server.CountRows("(SELECT version FROM items UNION SELECT version FROM containers) versions"))
	assert.Equal(t, owner.Pull().Version, *result.Version)
}

func TestRepeatedPushReturnsTheRecordedResultsAndChangesNothing(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID, fieldID := owner.CreateItem("Soup", nil), owner.CreateField("Portions", "number")
	edits := []apitest.Edit{newItemCreation(), apitest.NewIncrement(itemID, fieldID, 1), apitest.NewItemUpdate(itemID, JSON{"name": ""})}
	first := owner.Push(edits...)

	second := owner.Push(edits...)

	assert.Equal(t, first.Results, second.Results)
	assert.EqualValues(t, 1, owner.PullValue(itemID, fieldID))
}

func TestEditListedTwiceInOnePushAppliesOnce(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID, fieldID := owner.CreateItem("Soup", nil), owner.CreateField("Portions", "number")
	increment := apitest.NewIncrement(itemID, fieldID, 1)

	owner.Apply(increment, increment)

	assert.EqualValues(t, 1, owner.PullValue(itemID, fieldID))
}

func TestRejectedEditStaysRejectedAfterItsCauseIsGone(t *testing.T) {
	owner := apitest.StartOwner(t)
	reader := owner.SignUpMember("Ben", contract.RoleREAD)
	creation := newItemCreation()
	reader.RequireRejection(creation, contract.ErrorCodeForbidden)

	owner.SetRole(owner.CollectionID, reader.Client, contract.RoleWRITE)

	reader.RequireRejection(creation, contract.ErrorCodeForbidden)
}

func TestRemovedMemberReceivesTheRecordedResult(t *testing.T) {
	owner := apitest.StartOwner(t)
	writer := owner.SignUpMember("Ben", contract.RoleWRITE)
	creation := newItemCreation()
	first := writer.Apply(creation)

	owner.RemoveMember(owner.CollectionID, writer.Client)

	assert.Equal(t, first, writer.Apply(creation))
}

func TestEditOfARemovedMemberStaysRejectedAfterTheyRejoin(t *testing.T) {
	owner := apitest.StartOwner(t)
	writer := owner.SignUpMember("Ben", contract.RoleWRITE)
	owner.RemoveMember(owner.CollectionID, writer.Client)
	creation := newItemCreation()
	writer.RequireRejection(creation, contract.ErrorCodeNotFound)

	owner.AddMember(owner.CollectionID, writer.Client, contract.RoleWRITE)

	writer.RequireRejection(creation, contract.ErrorCodeNotFound)
}

func TestRecordedResultIsNotReturnedToAnotherUser(t *testing.T) {
	owner := apitest.StartOwner(t)
	creation := newItemCreation()
	owner.Apply(creation)

	owner.SignUpMember("Ben", contract.RoleWRITE).RequireRejection(creation, contract.ErrorCodeAlreadyExists)
	owner.Server.SignUp("Eve").OpenCollection(owner.CollectionID).RequireRejection(creation, contract.ErrorCodeNotFound)
}

func TestNothingIsRecordedForSomeoneWhoWasNeverAMember(t *testing.T) {
	owner := apitest.StartOwner(t)
	owner.SetPublic(owner.CollectionID, true)

	owner.Server.SignUp("Eve").OpenCollection(owner.CollectionID).RequireRejection(newItemCreation(), contract.ErrorCodeForbidden)

	assert.Zero(t, owner.Server.CountRows("edits"))
}

func TestOnlyAdminsEditFieldsAndTheCollection(t *testing.T) {
	owner := apitest.StartOwner(t)
	writer, admin := owner.SignUpMember("Ben", contract.RoleWRITE), owner.SignUpMember("Cleo", contract.RoleADMIN)
	newEdits := func() []apitest.Edit {
		return []apitest.Edit{
			apitest.NewCreation("field", JSON{"label": "Year", "type": "number"}),
			apitest.NewEdit("update", "collection", owner.CollectionID, JSON{"name": "Medals"}),
		}
	}

	for _, edit := range newEdits() {
		writer.RequireRejection(edit, contract.ErrorCodeForbidden)
	}
	admin.Apply(newEdits()...)
}

func TestSecondCreationOfAnIDIsRejected(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)

	owner.RequireRejection(apitest.NewEdit("create", "item", itemID, JSON{"name": "Other"}), contract.ErrorCodeAlreadyExists)
}

func TestEveryIDOfAnotherCollectionIsNotFound(t *testing.T) {
	owner := apitest.StartOwner(t)
	ownItem, ownContainer := owner.CreateItem("Coin", nil), owner.CreateContainer("Box", nil)
	other := owner.Server.SignUpOwner("Ben")
	item, container, field := other.CreateItem("Book", nil), other.CreateContainer("Shelf", nil), other.CreateField("Pages", "number")
	photo := other.InsertPhoto(item, 0)
	before := other.Pull()

	for _, edit := range []apitest.Edit{
		apitest.NewEdit("create", "item", item, JSON{"name": "Taken"}),
		apitest.NewEdit("create", "container", container, JSON{"name": "Taken"}),
		apitest.NewEdit("create", "field", field, JSON{"label": "Taken", "type": "date"}),
		apitest.NewEdit("update", "collection", other.CollectionID, JSON{"name": "Taken"}),
		apitest.NewEdit("delete", "item", item, nil),
		apitest.NewEdit("delete", "field", field, nil),
		apitest.NewEdit("delete", "photo", photo, nil),
		apitest.NewContainerDeletion(container, "recursive"),
		apitest.NewContainerMove(ownContainer, container),
		apitest.NewItemUpdate(item, JSON{"name": "Taken"}),
		apitest.NewItemUpdate(ownItem, JSON{"containerId": container}),
		apitest.NewIncrement(ownItem, field, 1),
	} {
		owner.RequireRejection(edit, contract.ErrorCodeNotFound)
	}

	assert.Equal(t, before, other.Pull())
}

func TestPushToADeletedCollectionIsNotFound(t *testing.T) {
	owner := apitest.StartOwner(t)
	owner.InsertPhoto(owner.CreateItem("Coin", owner.CreateContainer("Box", nil)), 0)
	owner.Delete(apitest.CollectionPath(owner.CollectionID)).RequireSuccess()

	owner.RequireRejection(newItemCreation(), contract.ErrorCodeNotFound)

	assert.Zero(t, owner.Server.CountRows("(SELECT id FROM items UNION SELECT id FROM edits) content"))
}

func TestPushNotifiesAnotherDevice(t *testing.T) {
	owner := apitest.StartOwner(t)
	socket := owner.OpenSocket()

	result := owner.Apply(newItemCreation())

	notification := socket.ReceiveType("collection_changed")
	require.Equal(t, owner.CollectionID, notification.CollectionID)
	assert.Equal(t, *result.Version, notification.Version)
}
