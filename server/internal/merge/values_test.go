package merge_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

type JSON = apitest.JSON

func TestLaterTimestampWinsInEitherArrivalOrder(t *testing.T) {
	owner := apitest.StartOwner(t)
	first, second := owner.CreateItem("Coin", nil), owner.CreateItem("Coin", nil)
	rename := func(itemID uuid.UUID, name string, timestamp int64) apitest.Edit {
		return apitest.NewItemUpdate(itemID, JSON{"name": name}).WithTimestamp(timestamp)
	}

	owner.Apply(rename(first, "Earlier", 1000), rename(first, "Later", 2000))
	owner.Apply(rename(second, "Later", 2000), rename(second, "Earlier", 1000))

	items := owner.Pull().Items
	assert.Equal(t, "Later", items[first].Name)
	assert.Equal(t, "Later", items[second].Name)
}

func TestEqualTimestampGoesToTheLaterArrival(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)

	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"name": "First"}).WithTimestamp(1000))
	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"name": "Second"}).WithTimestamp(1000))

	assert.Equal(t, "Second", owner.Pull().Items[itemID].Name)
}

func TestStaleEditorKeepsTheChangesToOtherKeys(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateField("Year", "number")
	itemID := owner.CreateItem("Coin", nil)

	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"name": "Écu", "tags.rare": true}).WithTimestamp(2000))
	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"description": "Worn", "tags.gold": true, apitest.ValueKey(fieldID): 1794}).WithTimestamp(1000))

	item := owner.Pull().Items[itemID]
	assert.Equal(t, "Écu", item.Name)
	assert.Equal(t, "Worn", item.Description)
	assert.Equal(t, []string{"gold", "rare"}, item.Tags)
	assert.Equal(t, JSON{fieldID.String(): 1794.0}, item.Values)
}

func TestRemovedTagStaysRemovedAfterAnEarlierAddition(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateEntity("item", JSON{"name": "Coin", "tags.rare": true})

	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"tags.rare": nil}).WithTimestamp(2000))
	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"tags.rare": true}).WithTimestamp(1000))

	assert.Equal(t, []string{}, owner.Pull().Items[itemID].Tags)
}

func TestCreationStoresNoTimestamp(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)

	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"name": "Écu"}).WithTimestamp(1))

	assert.Equal(t, "Écu", owner.Pull().Items[itemID].Name)
}

func TestEditMadeAfterAPullBeatsAFastClock(t *testing.T) {
	owner := apitest.StartOwner(t)
	itemID := owner.CreateItem("Coin", nil)
	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"name": "A year fast"}).WithTimestamp(time.Now().AddDate(1, 0, 0).UnixMilli()))

	owner.Apply(apitest.NewItemUpdate(itemID, JSON{"name": "Seen and changed"}).WithTimestamp(owner.PullPage(0).ServerTime + 1))

	assert.Equal(t, "Seen and changed", owner.Pull().Items[itemID].Name)
}

func TestServerTimeDoesNotDecreaseWithTheServersClock(t *testing.T) {
	owner := apitest.StartOwner(t)
	highestUsed := time.Now().Add(time.Hour).UnixMilli()
	owner.Server.Exec("UPDATE collections SET server_time = ?", highestUsed)

	response := owner.Push(apitest.NewCreation("item", JSON{"name": "Coin"}))

	assert.Equal(t, highestUsed, response.ServerTime)
	assert.Equal(t, highestUsed, owner.PullPage(0).ServerTime)
}

func TestValuesAreStoredAsSent(t *testing.T) {
	owner := apitest.StartOwner(t)
	text, number, date := owner.CreateField("Note", "string"), owner.CreateField("Count", "number"), owner.CreateField("Struck", "date")
	const sqlText = `'); DROP TABLE items; -- ? @id $1 \ 🪙`

	itemID := owner.CreateEntity("item", JSON{
		"name": sqlText, apitest.ValueKey(text): sqlText, apitest.ValueKey(number): 0, apitest.ValueKey(date): "1794-10-15",
	})

	item := owner.Pull().Items[itemID]
	assert.Equal(t, sqlText, item.Name)
	assert.Equal(t, JSON{text.String(): sqlText, number.String(): 0.0, date.String(): "1794-10-15"}, item.Values)
}

func TestNullClearsAValue(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateField("Grade", "string")
	itemID := owner.CreateEntity("item", JSON{"name": "Coin", apitest.ValueKey(fieldID): "Fine"})

	owner.Apply(apitest.NewItemUpdate(itemID, JSON{apitest.ValueKey(fieldID): nil}))

	assert.Equal(t, JSON{}, owner.Pull().Items[itemID].Values)
}

func TestMissingMandatoryValueIsAccepted(t *testing.T) {
	owner := apitest.StartOwner(t)
	owner.CreateEntity("field", JSON{"label": "Value", "type": "number", "mandatory": true})

	itemID := owner.CreateItem("Coin", nil)

	assert.Contains(t, owner.Pull().Items, itemID)
}

func TestInvalidValueRejectsTheWholeEditAndNamesTheField(t *testing.T) {
	owner := apitest.StartOwner(t)
	dateKey := apitest.ValueKey(owner.CreateField("Struck", "date"))
	itemID := owner.CreateItem("Coin", nil)

	result := owner.RequireRejection(apitest.NewItemUpdate(itemID, JSON{"name": "Écu", dateKey: "2023-02-29"}), contract.ErrorCodeValidationFailed)

	assert.Equal(t, contract.FieldErrors{dateKey: "Enter a valid date."}, result.FieldErrors)
	assert.Equal(t, "Coin", owner.Pull().Items[itemID].Name)
}

func TestTwentyFirstTagIsRejectedAndChangesNothing(t *testing.T) {
	owner := apitest.StartOwner(t)
	values := JSON{"name": "Coin"}
	for index := range 20 {
		values[fmt.Sprintf("tags.%d", index)] = true
	}
	itemID := owner.CreateEntity("item", values)

	results := owner.Push(
		apitest.NewItemUpdate(itemID, JSON{"name": "Écu", "tags.extra": true}),
		apitest.NewItemUpdate(itemID, JSON{"description": "Worn"}),
	).Results

	assert.Contains(t, results[0].FieldErrors, "tags")
	item := owner.Pull().Items[itemID]
	assert.Equal(t, "Coin", item.Name)
	assert.Len(t, item.Tags, 20)
}

func TestValueOfADeletedFieldIsDroppedAndTheRestApplies(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateField("Grade", "string")
	itemID := owner.CreateItem("Coin", nil)
	owner.Apply(apitest.NewEdit("delete", "field", fieldID, nil))

	result := owner.Apply(apitest.NewItemUpdate(itemID, JSON{"name": "Écu", apitest.ValueKey(fieldID): "Fine"}))

	assert.Equal(t, []string{apitest.ValueKey(fieldID)}, *result.DroppedKeys)
	assert.Equal(t, "Écu", owner.Pull().Items[itemID].Name)
}

func TestCollectionPropertiesMergeByKey(t *testing.T) {
	owner := apitest.StartOwner(t)

	owner.Apply(apitest.NewEdit("update", "collection", owner.CollectionID, JSON{"name": "Medals"}).WithTimestamp(2000))
	owner.Apply(apitest.NewEdit("update", "collection", owner.CollectionID, JSON{"name": "Stale", "color": "red"}).WithTimestamp(1000))

	collection := owner.Pull().Collection
	assert.Equal(t, "Medals", collection.Name)
	assert.Equal(t, "red", collection.Color)
}

func TestNewFieldHasTheDefaults(t *testing.T) {
	owner := apitest.StartOwner(t)

	fieldID := owner.CreateField("Grade", "string")

	assert.Equal(t, contract.Field{
		ID: fieldID, Label: "Grade", Type: "string", Searchable: true,
		Format: contract.FieldFormat{ThousandsSep: true, DatePattern: "dd MMM yyyy", TextCase: "none"},
	}, owner.Pull().Fields[fieldID].Field)
}

func TestFieldUpdateStoresFalseAndZero(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateEntity("field", JSON{"label": "Grade", "type": "string", "order": 3})

	owner.Apply(apitest.NewEdit("update", "field", fieldID, JSON{"searchable": false, "order": 0}))

	field := owner.Pull().Fields[fieldID]
	assert.False(t, field.Searchable)
	assert.Zero(t, field.Order)
}

func TestUpdateOfADeletedFieldIsNotFound(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateField("Grade", "string")
	owner.Apply(apitest.NewEdit("delete", "field", fieldID, nil))

	owner.RequireRejection(apitest.NewEdit("update", "field", fieldID, JSON{"label": "State"}), contract.ErrorCodeNotFound)
}
