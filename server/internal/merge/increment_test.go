package merge_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

// counter is one number value of one item.
type counter struct {
	*apitest.Device
	itemID, fieldID uuid.UUID
}

func startCounter(t *testing.T, initialValue any) counter {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateField("Portions", "number")
	return counter{owner, owner.CreateEntity("item", JSON{"name": "Soup", apitest.ValueKey(fieldID): initialValue}), fieldID}
}

func (c counter) newIncrement(delta float64, timestamp int64) apitest.Edit {
	return apitest.NewIncrement(c.itemID, c.fieldID, delta).WithTimestamp(timestamp)
}

func (c counter) newUpdate(value any) apitest.Edit {
	return apitest.NewItemUpdate(c.itemID, JSON{apitest.ValueKey(c.fieldID): value})
}

// pullCount returns the shortest decimal form of the count, so that tests compare it exactly.
func (c counter) pullCount() string {
	return fmt.Sprint(c.PullValue(c.itemID, c.fieldID))
}

func TestConcurrentDecrementsBothCount(t *testing.T) {
	count := startCounter(t, 5)

	count.Apply(count.newIncrement(-1, 2000))
	count.Apply(count.newIncrement(-1, 1000))

	assert.Equal(t, "3", count.pullCount())
}

func TestIncrementUsesExactDecimals(t *testing.T) {
	count := startCounter(t, 1.1)

	count.Apply(count.newIncrement(-1, 1000))

	assert.Equal(t, "0.1", count.pullCount())
}

func TestEmptyCountIsZero(t *testing.T) {
	count := startCounter(t, nil)

	count.Apply(count.newIncrement(2, 1000))

	assert.Equal(t, "2", count.pullCount())
}

func TestCountStopsAtZero(t *testing.T) {
	count := startCounter(t, 1)

	count.Apply(count.newIncrement(-1, 1000), count.newIncrement(-1, 1001))

	assert.Equal(t, "0", count.pullCount())
}

func TestIncrementIsDroppedAfterALaterUpdate(t *testing.T) {
	count := startCounter(t, 5)

	count.Apply(count.newUpdate(10).WithTimestamp(2000))
	count.Apply(count.newIncrement(-1, 1000))

	assert.Equal(t, "10", count.pullCount())
}

func TestLateUpdateReplaysOnlyTheLaterIncrements(t *testing.T) {
	count := startCounter(t, 5)
	count.Apply(count.newIncrement(-1, 1000), count.newIncrement(-2, 3000))

	count.Apply(count.newUpdate(10).WithTimestamp(2000))

	assert.Equal(t, "8", count.pullCount())
}

func TestLateUpdateReplaysAnIncrementOfTheSamePush(t *testing.T) {
	count := startCounter(t, 5)

	count.Apply(count.newIncrement(-2, 3000), count.newUpdate(10).WithTimestamp(2000))

	assert.Equal(t, "8", count.pullCount())
}

func TestLateUpdateReplaysAnIncrementFromBeforeAContainerDeletion(t *testing.T) {
	count := startCounter(t, 5)
	deletion := apitest.NewContainerDeletion(count.CreateContainer("Drawer", nil), "recursive")

	count.Apply(count.newIncrement(-2, 3000), deletion, count.newUpdate(10).WithTimestamp(2000))

	assert.Equal(t, "8", count.pullCount())
}

func TestLateUpdateReplaysADecrementThatStoppedAtZero(t *testing.T) {
	count := startCounter(t, 0)
	count.Apply(count.newIncrement(-1, 3000))

	count.Apply(count.newUpdate(10).WithTimestamp(2000))

	assert.Equal(t, "9", count.pullCount())
}

func TestLateClearingReplaysIncrementsFromZero(t *testing.T) {
	count := startCounter(t, 5)
	count.Apply(count.newIncrement(2, 3000))

	count.Apply(count.newUpdate(nil).WithTimestamp(2000))

	assert.Equal(t, "2", count.pullCount())
}

func TestIncrementOfATextFieldIsRejected(t *testing.T) {
	owner := apitest.StartOwner(t)
	fieldID := owner.CreateField("Grade", "string")

	owner.RequireRejection(apitest.NewIncrement(owner.CreateItem("Coin", nil), fieldID, 1), contract.ErrorCodeValidationFailed)
}
