package trash_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/catalog"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/trash"
)

type JSON = apitest.JSON

func requestTrash(device *apitest.Device, cursor string) *apitest.Response {
	path := apitest.CollectionPath(device.CollectionID, "trash")
	if cursor != "" {
		path += "?cursor=" + cursor
	}
	return device.Get(path)
}

func listTrash(device *apitest.Device, cursor string) contract.TrashPage {
	return apitest.Decode[contract.TrashPage](requestTrash(device, cursor))
}

// ageTrash moves the deletion time of every deleted row dayCount days into the past.
func ageTrash(server *apitest.Server, dayCount int) {
	for _, table := range []string{"containers", "items"} {
		server.Exec("UPDATE "+table+" SET deleted_at = deleted_at - ? * interval '24 hours'", dayCount)
	}
}

func TestDeletedItemIsListedWithItsContainerAndAuthor(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Écu", owner.CreateContainer("France", nil))
	owner.Apply(apitest.NewItemDeletion(itemID))

	entries := listTrash(owner, "").Entries

	require.Len(t, entries, 1)
	assert.Equal(t, contract.TrashEntry{
		Type: "item", ID: itemID, Name: "Écu", ParentName: new("France"), DeletedByDisplayName: new("Ana"),
		DeletedAt: entries[0].DeletedAt, ExpiresAt: entries[0].ExpiresAt,
	}, entries[0])
	assert.Equal(t, catalog.TrashRetention, entries[0].ExpiresAt.Sub(entries[0].DeletedAt))
}

func TestRecursiveDeletionIsOneEntryThatCountsItsContents(t *testing.T) {
	owner := apitest.StartOwner(t)
	europe := owner.CreateContainer("Europe", nil)
	owner.CreateItem("Écu", owner.CreateContainer("France", europe))
	owner.CreateItem("Euro", europe)
	owner.Apply(apitest.NewContainerDeletion(europe, "recursive"))

	entries := listTrash(owner, "").Entries

	require.Len(t, entries, 1)
	assert.Equal(t, europe, entries[0].ID)
	assert.Equal(t, 2, entries[0].ItemCount)
	assert.Equal(t, 1, entries[0].ContainerCount)
}

func TestMostRecentDeletionIsFirst(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID, containerID := owner.CreateItem("Coin", nil), owner.CreateContainer("Box", nil)
	owner.Apply(apitest.NewContainerDeletion(containerID, "recursive"))
	ageTrash(owner.Server, 1)
	owner.Apply(apitest.NewItemDeletion(itemID))

	entries := listTrash(owner, "").Entries

	require.Len(t, entries, 2)
	assert.Equal(t, itemID, entries[0].ID)
}

func TestRestoredRowLeavesTheList(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)

	owner.Apply(apitest.NewItemDeletion(itemID), apitest.NewRestoration("item", itemID))

	assert.Equal(t, []contract.TrashEntry{}, listTrash(owner, "").Entries)
}

func TestExpiredRowIsNotListedBeforeItsPurge(t *testing.T) {
	owner := apitest.StartOwner(t)
	owner.Apply(apitest.NewItemDeletion(owner.CreateItem("Coin", nil)))

	ageTrash(owner.Server, 31)

	assert.Empty(t, listTrash(owner, "").Entries)
}

func TestPagesListEachRowOfABulkDeletionOnce(t *testing.T) {
	owner := apitest.StartOwner(t)
	var edits []apitest.Edit
	for range trash.PageSize + 1 {
		creation := apitest.NewCreation("item", JSON{"name": "Coin"})
		edits = append(edits, creation, apitest.NewItemDeletion(creation.EntityID))
	}
	owner.Apply(edits...)

	first := listTrash(owner, "")
	require.NotNil(t, first.NextCursor)
	second := listTrash(owner, *first.NextCursor)

	listedIDs := map[uuid.UUID]bool{}
	for _, entry := range append(first.Entries, second.Entries...) {
		listedIDs[entry.ID] = true
	}
	assert.Len(t, listedIDs, trash.PageSize+1)
	assert.Len(t, second.Entries, 1)
	assert.Nil(t, second.NextCursor)
}

func TestMalformedCursorIsAFieldError(t *testing.T) {
	owner := apitest.StartOwner(t)

	for _, cursor := range []string{"x", "1_x", "9223372036854775807_" + uuid.NewString()} {
		requestTrash(owner, cursor).RequireFieldError("cursor")
	}
}

func TestPublicViewerCannotListTheTrash(t *testing.T) {
	owner := apitest.StartOwner(t)

	requestTrash(owner.SignUpPublicViewer(), "").RequireError(http.StatusForbidden, contract.ErrorCodeForbidden)
}
