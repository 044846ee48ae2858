package merge_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

// tree is Europe > France > 1990s, with one item in France and one in 1990s.
type tree struct {
	*apitest.Device
	europe, france, decade uuid.UUID
	franceItem, decadeItem uuid.UUID
}

func startTree(t *testing.T) tree {
	result := tree{Device: apitest.StartOwner(t)}
	result.europe = result.CreateContainer("Europe", nil)
	result.france = result.CreateContainer("France", result.europe)
	result.decade = result.CreateContainer("1990s", result.france)
	result.franceItem = result.CreateItem("Écu", result.france)
	result.decadeItem = result.CreateItem("5 Francs", result.decade)
	return result
}

func TestMoveIntoItselfOrADescendantIsRejected(t *testing.T) {
	tree := startTree(t)

	tree.RequireRejection(apitest.NewContainerMove(tree.europe, tree.europe), contract.ErrorCodeContainerCycle)
	tree.RequireRejection(apitest.NewContainerMove(tree.europe, tree.decade), contract.ErrorCodeContainerCycle)
}

func TestLaterOfTwoMovesThatFormACycleIsRejected(t *testing.T) {
	tree := startTree(t)
	asia := tree.CreateContainer("Asia", nil)

	tree.Apply(apitest.NewContainerMove(asia, tree.decade).WithTimestamp(1000))

	tree.RequireRejection(apitest.NewContainerMove(tree.europe, asia).WithTimestamp(2000), contract.ErrorCodeContainerCycle)
}

func TestCycleCheckUsesTheNearestLiveAncestor(t *testing.T) {
	tree := startTree(t)
	tree.Apply(apitest.NewContainerDeletion(tree.france, "recursive"))

	tree.RequireRejection(apitest.NewContainerMove(tree.europe, tree.decade), contract.ErrorCodeContainerCycle)
}

func TestMoveContentsGivesTheChildrenToTheParent(t *testing.T) {
	tree := startTree(t)
	replica := tree.Pull()

	tree.Apply(apitest.NewContainerDeletion(tree.france, "move_contents"))

	tree.PullInto(replica)
	assert.NotContains(t, replica.Containers, tree.france)
	assert.Equal(t, &tree.europe, replica.Containers[tree.decade].ParentID)
	assert.Equal(t, &tree.europe, replica.Items[tree.franceItem].ContainerID)
	assert.Equal(t, &tree.decade, replica.Items[tree.decadeItem].ContainerID)
}

func TestMoveByTheServerStoresNoTimestamp(t *testing.T) {
	tree := startTree(t)
	tree.Apply(apitest.NewContainerDeletion(tree.france, "move_contents"))

	tree.Apply(apitest.NewItemUpdate(tree.franceItem, JSON{"containerId": tree.decade}).WithTimestamp(1))

	assert.Equal(t, &tree.decade, tree.Pull().Items[tree.franceItem].ContainerID)
}

func TestRecursiveDeletionRemovesEveryDescendant(t *testing.T) {
	tree := startTree(t)
	replica := tree.Pull()

	tree.Apply(apitest.NewContainerDeletion(tree.europe, "recursive"))

	tree.PullInto(replica)
	assert.Empty(t, replica.Containers)
	assert.Empty(t, replica.Items)
	assert.Zero(t, replica.Collection.ItemCount)
}

func TestRecursiveDeletionSeesTheEarlierEditsOfItsPush(t *testing.T) {
	tree := startTree(t)

	tree.Apply(
		apitest.NewItemUpdate(tree.decadeItem, JSON{"containerId": nil}),
		apitest.NewCreation("item", JSON{"name": "New", "containerId": tree.decade}),
		apitest.NewContainerDeletion(tree.europe, "recursive"),
	)

	items := tree.Pull().Items
	assert.Len(t, items, 1)
	assert.Contains(t, items, tree.decadeItem)
}

func TestRestorationBringsBackOnlyWhatThatDeletionDeleted(t *testing.T) {
	tree := startTree(t)
	tree.Apply(apitest.NewItemDeletion(tree.franceItem), apitest.NewContainerDeletion(tree.europe, "recursive"))
	replica := tree.Pull()

	tree.Apply(apitest.NewRestoration("container", tree.europe))

	tree.PullInto(replica)
	assert.Len(t, replica.Containers, 3)
	assert.Equal(t, &tree.decade, replica.Items[tree.decadeItem].ContainerID)
	assert.NotContains(t, replica.Items, tree.franceItem)
	assert.Equal(t, 1, replica.Collection.ItemCount)
}

func TestRestorationOfADescendantBringsBackItsOwnContents(t *testing.T) {
	tree := startTree(t)
	tree.Apply(apitest.NewContainerDeletion(tree.europe, "recursive"))

	tree.Apply(apitest.NewRestoration("container", tree.france))

	replica := tree.Pull()
	assert.NotContains(t, replica.Containers, tree.europe)
	assert.Nil(t, replica.Containers[tree.france].ParentID)
	assert.Len(t, replica.Items, 2)
}

func TestRestorationKeepsAMoveThatWasMadeInTheTrash(t *testing.T) {
	tree := startTree(t)
	asia := tree.CreateContainer("Asia", nil)
	japan := tree.CreateContainer("Japan", asia)
	tree.Apply(apitest.NewContainerDeletion(tree.europe, "recursive"))
	tree.Apply(apitest.NewItemUpdate(tree.franceItem, JSON{"containerId": japan}))
	tree.Apply(apitest.NewContainerDeletion(japan, "recursive"))

	tree.Apply(apitest.NewRestoration("container", tree.europe))

	assert.Equal(t, &asia, tree.Pull().Items[tree.franceItem].ContainerID)
}

func TestRowPutIntoADeletedContainerLandsInTheNearestLiveAncestor(t *testing.T) {
	tree := startTree(t)
	tree.Apply(apitest.NewContainerDeletion(tree.france, "recursive"))

	itemID, containerID := tree.CreateItem("New", tree.decade), tree.CreateContainer("New", tree.decade)

	replica := tree.Pull()
	assert.Equal(t, &tree.europe, replica.Items[itemID].ContainerID)
	assert.Equal(t, &tree.europe, replica.Containers[containerID].ParentID)
}

func TestItemRestoredWithoutALiveAncestorLandsAtTheRoot(t *testing.T) {
	tree := startTree(t)
	tree.Apply(apitest.NewContainerDeletion(tree.europe, "recursive"))

	tree.Apply(apitest.NewRestoration("item", tree.decadeItem))

	items := tree.Pull().Items
	require.Contains(t, items, tree.decadeItem)
	assert.Nil(t, items[tree.decadeItem].ContainerID)
}

func TestArrivalOrderDecidesBetweenDeletionAndRestoration(t *testing.T) {
	tree := startTree(t)

	tree.Apply(apitest.NewItemDeletion(tree.franceItem), apitest.NewRestoration("item", tree.franceItem))
	tree.Apply(apitest.NewRestoration("item", tree.decadeItem), apitest.NewItemDeletion(tree.decadeItem))

	items := tree.Pull().Items
	assert.Contains(t, items, tree.franceItem)
	assert.NotContains(t, items, tree.decadeItem)
}

func TestRepeatedDeletionsAndRestorationsChangeNothing(t *testing.T) {
	tree := startTree(t)
	tree.Apply(apitest.NewContainerDeletion(tree.decade, "recursive"))
	before := tree.Pull()

	tree.Apply(
		apitest.NewContainerDeletion(tree.decade, "move_contents"),
		apitest.NewItemDeletion(tree.decadeItem),
		apitest.NewRestoration("container", tree.france),
		apitest.NewRestoration("item", tree.franceItem),
	)

	assert.Equal(t, before.Version, tree.Pull().Version)
}

func TestUpdateOfADeletedItemMergesAndSaysSo(t *testing.T) {
	tree := startTree(t)
	tree.Apply(apitest.NewItemDeletion(tree.franceItem))

	result := tree.Apply(apitest.NewItemUpdate(tree.franceItem, JSON{"name": "Louis d'or"}))

	assert.Equal(t, new(true), result.TargetDeleted)
	assert.NotContains(t, tree.Pull().Items, tree.franceItem)
	tree.Apply(apitest.NewRestoration("item", tree.franceItem))
	assert.Equal(t, "Louis d'or", tree.Pull().Items[tree.franceItem].Name)
}

func TestTreeOf500LevelsSupportsCycleCheckDeletionAndRestoration(t *testing.T) {
	owner := apitest.StartOwner(t)
	levels := []apitest.Edit{apitest.NewCreation("container", JSON{"name": "Level"})}
	for range 499 {
		levels = append(levels, apitest.NewCreation("container", JSON{"name": "Level", "parentId": levels[len(levels)-1].EntityID}))
	}
	owner.Apply(levels...)
	top, bottom := levels[0].EntityID, levels[499].EntityID
	itemID := owner.CreateItem("Coin", bottom)

	owner.RequireRejection(apitest.NewContainerMove(top, bottom), contract.ErrorCodeContainerCycle)
	owner.Apply(apitest.NewContainerDeletion(top, "recursive"))
	assert.Empty(t, owner.Pull().Containers)
	owner.Apply(apitest.NewRestoration("container", top))
	assert.Equal(t, &bottom, owner.Pull().Items[itemID].ContainerID)
}
