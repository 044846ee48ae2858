package api_test

import (
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/explore"
)

// insertPublicCollections inserts collections that share one name, so only their IDs order them.
func insertPublicCollections(server *apitest.Server, owner *apitest.Client, count int) {
	server.Exec(`
		WITH inserted AS (
			INSERT INTO collections (id, name, search_name, is_public, version)
			SELECT gen_random_uuid(), 'Coins', 'coins', true, 1 FROM generate_series(1, ?) RETURNING id)
		INSERT INTO memberships (collection_id, user_id, role) SELECT id, ?, 'OWNER' FROM inserted`, count, owner.User.ID)
}

func getExplorePage(client *apitest.Client, parameters url.Values) contract.ExplorePage {
	return apitest.Decode[contract.ExplorePage](client.Get("/explore?" + parameters.Encode()))
}

func searchNames(client *apitest.Client, query string) []string {
	names := []string{}
	for _, found := range getExplorePage(client, url.Values{"q": {query}}).Collections {
		names = append(names, found.Name)
	}
	return names
}

func TestExploreListsOnlyPublicCollections(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")
	ana.CreateCollection("Freezer")
	coins, deleted := ana.CreateCollection("Coins"), ana.CreateCollection("Stamps")
	ana.OpenCollection(coins.ID).CreateItem("5 Francs", nil)
	ana.SetPublic(coins.ID, true)
	ana.SetPublic(deleted.ID, true)
	ana.Delete(apitest.CollectionPath(deleted.ID)).RequireSuccess()

	assert.Equal(t, contract.ExplorePage{Collections: []contract.PublicCollection{{
		ID: coins.ID, Name: "Coins", Icon: "archive", Color: "blue", ItemCount: 1, OwnerDisplayName: "Ana", CoverPhotoIds: []uuid.UUID{},
	}}}, getExplorePage(server.SignUp("Ben"), nil))
}

func TestExploreMatchesLiteralSubstringsIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")
	for _, name := range []string{"Копейка", "Écu", "5 Øre", "宝物", "100% wool", "1000 stamps", `a_b\c`} {
		ana.SetPublic(ana.CreateCollection(name).ID, true)
	}

	for query, expected := range map[string][]string{
		"копейка": {"Копейка"}, " ecu ": {"Écu"}, "øre": {"5 Øre"}, "宝": {"宝物"}, "100%": {"100% wool"},
		"_": {`a_b\c`}, `\`: {`a_b\c`}, "100": {"100% wool", "1000 stamps"}, "' OR true --": {},
	} {
		assert.Equal(t, expected, searchNames(ana, query), "query %q", query)
	}
}

func TestExploreFindsARenamedCollectionByItsNewName(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")
	id := ana.CreateCollection("Coins").ID
	ana.SetPublic(id, true)

	ana.OpenCollection(id).Apply(apitest.NewEdit("update", "collection", id, apitest.JSON{"name": "Stamps"}))

	assert.Equal(t, []string{"Stamps"}, searchNames(ana, "stamp"))
}

func TestExplorePagesReturnEachCollectionOnce(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")
	insertPublicCollections(server, ana, 2*explore.PageSize)

	first := getExplorePage(ana, nil)
	require.NotNil(t, first.NextCursor)
	second := getExplorePage(ana, url.Values{"cursor": {*first.NextCursor}})

	ids := map[uuid.UUID]bool{}
	for _, found := range slices.Concat(first.Collections, second.Collections) {
		ids[found.ID] = true
	}
	assert.Len(t, ids, 2*explore.PageSize)
	assert.Nil(t, second.NextCursor)
}

func TestExploreCoverHasTheFirstPhotoOfUpToFourLiveItems(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	ana := server.SignUp("Ana")
	id := ana.CreateCollection("Coins").ID
	ana.SetPublic(id, true)
	var itemIDs, firstPhotoIDs []uuid.UUID
	for range 6 {
		itemID := ana.OpenCollection(id).CreateItem("5 Francs", nil)
		itemIDs, firstPhotoIDs = append(itemIDs, itemID), append(firstPhotoIDs, ana.OpenCollection(id).InsertPhoto(itemID, 0))
		ana.OpenCollection(id).InsertPhoto(itemID, 1)
	}

	ana.OpenCollection(id).Apply(apitest.NewItemDeletion(itemIDs[0]))

	assert.Equal(t, firstPhotoIDs[1:5], getExplorePage(ana, nil).Collections[0].CoverPhotoIds)
}

func TestExploreNamesAnInvalidParameter(t *testing.T) {
	t.Parallel()
	ana := apitest.Start(t).SignUp("Ana")

	ana.Get("/explore?q=%00").RequireFieldError("q")
	ana.Get("/explore?q=%FF").RequireFieldError("q")
	ana.Get("/explore?q=" + strings.Repeat("a", 201)).RequireFieldError("q")
	ana.Get("/explore?cursor=short").RequireFieldError("cursor")
}
