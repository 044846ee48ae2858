package trash_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

// moreThanOneBatch exceeds the rows that a job handles in one transaction.
const moreThanOneBatch = 1001

func purgeAfterDays(server *apitest.Server, dayCount int) {
	ageTrash(server, dayCount)
	server.RunJob("trash:purge")
}

// countRowsWithText counts the rows of every content table that have text in any column.
func countRowsWithText(server *apitest.Server, text string) int {
	rowCount := 0
	for _, table := range []string{"containers", "items", "edits"} {
		rowCount += server.CountRows(table+" stored WHERE strpos(stored::text, ?) > 0", text)
	}
	return rowCount
}

func TestRowCanBeRestoredAfter29Days(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)
	owner.Apply(apitest.NewItemDeletion(itemID))

	purgeAfterDays(owner.Server, 29)

	owner.Apply(apitest.NewRestoration("item", itemID))
	assert.Equal(t, "Coin", owner.Pull().Items[itemID].Name)
}

func TestPurgeErasesContentPhotosAndLoggedValues(t *testing.T) {
	owner := apitest.StartOwner(t)
	valueKey := apitest.ValueKey(owner.CreateField("Note", "string"))
	box := owner.CreateEntity("container", JSON{"name": "secret", "note": "secret"})
	itemID := owner.CreateEntity("item", JSON{"name": "secret", "containerId": box, valueKey: "secret"})
	owner.InsertPhoto(itemID, 0)
	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"description": "secret", "tags.secret": true}), apitest.NewContainerDeletion(box, "recursive"))

	purgeAfterDays(owner.Server, 31)

	assert.Zero(t, countRowsWithText(owner.Server, "secret"))
	assert.Zero(t, owner.Server.CountRows("photos"))
}

func TestPurgeKeepsTheTombstoneAndTheVersion(t *testing.T) {
	owner := apitest.StartOwner(t)
	owner.Apply(apitest.NewItemDeletion(owner.CreateItem("Coin", nil)))
	before := owner.PullPage(0)

	purgeAfterDays(owner.Server, 31)

	after := owner.PullPage(0)
	assert.Equal(t, before.Items, after.Items)
	assert.Equal(t, before.Version, after.Version)
}

func TestPurgedRowCannotBeUpdatedOrRestored(t *testing.T) {
	owner := apitest.StartOwner(t)
	box := owner.CreateContainer("Box", nil)
	itemID := owner.CreateItem("Coin", box)
	owner.Apply(apitest.NewContainerDeletion(box, "recursive"))

	purgeAfterDays(owner.Server, 31)

	owner.RequireRejection(apitest.NewItemUpdate(itemID, JSON{"name": "Écu"}), contract.ErrorCodeNotFound)
	owner.RequireRejection(apitest.NewRestoration("item", itemID), contract.ErrorCodeNotFound)
	owner.RequireRejection(apitest.NewRestoration("container", box), contract.ErrorCodeNotFound)
}

func TestItemPutIntoAPurgedContainerLandsInItsParent(t *testing.T) {
	owner := apitest.StartOwner(t)
	shelf := owner.CreateContainer("Shelf", nil)
	box := owner.CreateContainer("Box", shelf)
	owner.Apply(apitest.NewContainerDeletion(box, "recursive"))
	purgeAfterDays(owner.Server, 31)

	itemID := owner.CreateItem("Coin", box)

	assert.Equal(t, &shelf, owner.Pull().Items[itemID].ContainerID)
}

func TestPurgeContinuesPastOneBatch(t *testing.T) {
	owner := apitest.StartOwner(t)
	box := owner.CreateContainer("Box", nil)
	owner.CreateItems(moreThanOneBatch, JSON{"name": "Coin", "containerId": box})
	owner.Apply(apitest.NewContainerDeletion(box, "recursive"))

	purgeAfterDays(owner.Server, 31)

	assert.Equal(t, moreThanOneBatch, owner.Server.CountRows("items WHERE is_purged"))
}

func deleteAndPurgeField(device *apitest.Device, fieldID uuid.UUID) {
	device.Apply(apitest.NewEdit("delete", "field", fieldID, nil))
	device.Server.RunJob("fields:purge")
}

func TestFieldPurgeErasesItsValuesFromItemsAndTheLog(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateField("Note", "string")
	itemIDs := owner.CreateItems(moreThanOneBatch, JSON{"name": "Coin", apitest.ValueKey(fieldID): "secret"})
	owner.Apply(apitest.NewItemUpdate(itemIDs[0], JSON{apitest.ValueKey(fieldID): "another secret"}), apitest.NewItemDeletion(itemIDs[1]))

	deleteAndPurgeField(owner, fieldID)

	assert.Zero(t, countRowsWithText(owner.Server, "secret"))
	assert.Equal(t, 1, owner.Server.CountRows("fields WHERE is_purged"))
}

func TestFieldPurgeKeepsOtherValuesAndItemVersions(t *testing.T) {
	owner := apitest.StartOwner(t)
	deleted, kept := owner.CreateField("Note", "string"), owner.CreateField("Year", "number")
	itemID := owner.CreateEntity("item", JSON{"name": "Coin", apitest.ValueKey(deleted): "Fine", apitest.ValueKey(kept): 1794})
	since := owner.Pull().Version

	deleteAndPurgeField(owner, deleted)

	assert.Empty(t, owner.PullPage(since).Items)
	assert.Equal(t, JSON{kept.String(): 1794.0}, owner.Pull().Items[itemID].Values)
}
