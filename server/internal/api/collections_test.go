package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
)

func TestNewCollectionIsListedWithTheOwnerRoleAndNoItems(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")

	created := ana.CreateCollection("Coins")

	assert.Equal(t, []contract.Collection{{
		ID: created.ID, Name: "Coins", Icon: "archive", Color: "blue", OwnerDisplayName: "Ana",
		Role: new(contract.RoleOWNER), Version: 1, CreatedAt: created.CreatedAt, UpdatedAt: created.UpdatedAt,
	}}, ana.ListCollections())
}

func postCollection(client *apitest.Client, id uuid.UUID, name string) *apitest.Response {
	return client.Post("/collections", apitest.JSON{"id": id, "name": name})
}

func requireNotFound(response *apitest.Response) {
	response.RequireError(http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestNewAccountHasAnEmptyListOfCollections(t *testing.T) {
	t.Parallel()
	assert.JSONEq(t, `{"collections": []}`, string(apitest.Start(t).SignUp("Ana").Get("/collections").Body))
}

func TestRepeatedCreationReturnsTheExistingCollection(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")
	id := uuid.New()

	statuses := apitest.SendConcurrently(6, func(int) *apitest.Response { return postCollection(ana, id, "Coins") })

	assert.Equal(t, map[int]int{http.StatusCreated: 6}, statuses)
	assert.Equal(t, "Coins", apitest.Decode[contract.Collection](postCollection(ana, id, "Stamps")).Name)
	assert.Len(t, ana.ListCollections(), 1)
}

func TestCreationDoesNotTakeOverAConcurrentlyCreatedID(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	id := uuid.New()
	anasCreation := server.BeginTransaction("SELECT")
	_, err := collection.Insert(anasCreation, ana.User.ID, collection.Draft{ID: id, Name: "Coins"})
	require.NoError(t, err)

	awaitBen := ben.StartRequest(http.MethodPost, "/collections", apitest.JSON{"id": id, "name": "Stamps"})
	server.WaitForBlockedSessions(1)
	require.NoError(t, anasCreation.Commit().Error)

	requireNotFound(awaitBen())
	assert.Equal(t, "Coins", ana.ListCollections()[0].Name)
}

func TestCreationWithTheIDOfAPublicCollectionIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")
	coins := ana.CreateCollection("Coins")
	ana.SetPublic(coins.ID, true)

	requireNotFound(postCollection(server.SignUp("Ben"), coins.ID, "Stamps"))
}

func TestRetriedCreationDoesNotRestoreADeletedCollection(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")
	coins := ana.CreateCollection("Coins")
	ana.Delete(apitest.CollectionPath(coins.ID)).RequireSuccess()

	requireNotFound(postCollection(ana, coins.ID, "Coins"))

	assert.Empty(t, ana.ListCollections())
}

func TestDeletingACollectionErasesItsContent(t *testing.T) {
	t.Parallel()
	shared := shareCollection(t, contract.RoleREAD)
	shared.owner.OpenCollection(shared.id).CreateItem("5 Francs", nil)

	shared.owner.Delete(apitest.CollectionPath(shared.id)).RequireSuccess()

	for _, source := range []string{"items", "edits", "memberships", "invites", "collections WHERE name <> ''"} {
		assert.Zero(t, shared.server.CountRows(source), source)
	}
}

func TestCollectionNameCountsCodePoints(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")

	postCollection(ana, uuid.New(), strings.Repeat("🪙", 80)).RequireSuccess()
	postCollection(ana, uuid.New(), strings.Repeat("a", 81)).RequireFieldError("name")
}

func TestInvalidCollectionNamesTheField(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")
	invalidValues := map[string][]any{
		"id":          {"17", nil},
		"name":        {"   ", "a\x00b", 17, nil},
		"description": {strings.Repeat("a", 1001), "\x00"},
		"icon":        {"Not An Icon", ""},
	}
	for field, values := range invalidValues {
		for _, value := range values {
			body := apitest.JSON{"id": uuid.New(), "name": "Coins"}
			body[field] = value
			ana.Post("/collections", body).RequireFieldError(field)
		}
	}
}

func TestUserOwnsALimitedNumberOfCollections(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")
	insertPublicCollections(server, ana, collection.MaxOwnedCollections-1)

	postCollection(ana, uuid.New(), "Last").RequireSuccess()
	postCollection(ana, uuid.New(), "One more").RequireError(http.StatusConflict, contract.ErrorCodeLimitExceeded)
}
