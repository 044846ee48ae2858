package editlog_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"stowbook.app/server/internal/apitest"
	"stowbook.app/server/internal/contract"
)

// scenario draws edits over a few rows, so that moves, deletions and restorations collide often.
type scenario struct {
	containerIDs []uuid.UUID
	itemIDs      []uuid.UUID
	fieldID      uuid.UUID
}

func newScenario() scenario {
	return scenario{
		containerIDs: []uuid.UUID{uuid.New(), uuid.New(), uuid.New(), uuid.New()},
		itemIDs:      []uuid.UUID{uuid.New(), uuid.New(), uuid.New()},
		fieldID:      uuid.New(),
	}
}

// listCreations nests the containers in a chain, with an item in each of the deepest.
func (s scenario) listCreations() []apitest.Edit {
	edits := []apitest.Edit{apitest.NewEdit("create", "field", s.fieldID, JSON{"label": "Count", "type": "number"})}
	var parentID any
	for _, id := range s.containerIDs {
		edits = append(edits, apitest.NewEdit("create", "container", id, JSON{"name": "Box", "parentId": parentID}))
		parentID = id
	}
	for index, id := range s.itemIDs {
		edits = append(edits, apitest.NewEdit("create", "item", id, JSON{"name": "Coin", "containerId": s.containerIDs[index+1]}))
	}
	return edits
}

// step describes an edit by indexes, so that it can be applied to any scenario.
type step struct {
	Kind        int
	Container   int
	Item        int
	Destination int
	Number      int
	Timestamp   int64
}

const stepKindCount = 10

func drawStep(t *rapid.T) step {
	return step{
		Kind:        rapid.IntRange(0, stepKindCount-1).Draw(t, "kind"),
		Container:   rapid.IntRange(0, 3).Draw(t, "container"),
		Item:        rapid.IntRange(0, 2).Draw(t, "item"),
		Destination: rapid.IntRange(-1, 3).Draw(t, "destination"),
		Number:      rapid.IntRange(-2, 3).Draw(t, "number"),
		Timestamp:   rapid.Int64Range(1, 20).Draw(t, "timestamp"),
	}
}

func (s scenario) buildEdit(drawn step) apitest.Edit {
	containerID, itemID := s.containerIDs[drawn.Container], s.itemIDs[drawn.Item]
	var destination any
	if drawn.Destination >= 0 {
		destination = s.containerIDs[drawn.Destination]
	}
	return [stepKindCount]apitest.Edit{
		apitest.NewContainerMove(containerID, destination),
		apitest.NewContainerDeletion(containerID, "recursive"),
		apitest.NewContainerDeletion(containerID, "move_contents"),
		apitest.NewRestoration("container", containerID),
		apitest.NewItemUpdate(itemID, JSON{"containerId": destination}),
		apitest.NewItemDeletion(itemID),
		apitest.NewRestoration("item", itemID),
		apitest.NewIncrement(itemID, s.fieldID, float64(drawn.Number)),
		apitest.NewItemUpdate(itemID, JSON{apitest.ValueKey(s.fieldID): drawn.Number}),
		apitest.NewItemUpdate(itemID, JSON{"tags.rare": drawn.Number > 0}),
	}[drawn.Kind].WithTimestamp(drawn.Timestamp)
}

// describeReplica returns the live rows without their IDs, for comparison between scenarios.
func (s scenario) describeReplica(replica *apitest.Replica) []JSON {
	findIndex := func(id *uuid.UUID) int {
		return slices.IndexFunc(s.containerIDs, func(candidate uuid.UUID) bool { return id != nil && candidate == *id })
	}
	var rows []JSON
	for _, id := range s.containerIDs {
		container, isLive := replica.Containers[id]
		rows = append(rows, JSON{"isLive": isLive, "parent": findIndex(container.ParentID)})
	}
	for _, id := range s.itemIDs {
		item, isLive := replica.Items[id]
		rows = append(rows, JSON{"isLive": isLive, "container": findIndex(item.ContainerID), "count": item.Values[s.fieldID.String()], "tags": item.Tags})
	}
	return rows
}

func startScenario(client *apitest.Client) (scenario, *apitest.Device) {
	started, device := newScenario(), client.OpenCollection(client.CreateCollection("Coins").ID)
	device.Apply(started.listCreations()...)
	return started, device
}

func requireReachesRoot(t *rapid.T, replica *apitest.Replica, containerID *uuid.UUID) {
	for depth := 0; containerID != nil; depth++ {
		require.Contains(t, replica.Containers, *containerID, "a live row is inside a deleted container")
		require.Less(t, depth, len(replica.Containers), "the containers form a cycle")
		containerID = replica.Containers[*containerID].ParentID
	}
}

func TestAnyEditsKeepTheTreeCountsAndReplicasConsistent(t *testing.T) {
	owner := apitest.StartOwner(t)
	rapid.Check(t, func(t *rapid.T) {
		started, device := startScenario(owner.Client)
		replica := device.Pull()

		for _, steps := range rapid.SliceOfN(rapid.SliceOfN(rapid.Custom(drawStep), 1, 8), 1, 4).Draw(t, "pushes") {
			device.Push(started.buildEdits(steps)...)
			device.PullInto(replica)

			require.Len(t, replica.Items, replica.Collection.ItemCount)
			for _, container := range replica.Containers {
				requireReachesRoot(t, replica, &container.ID)
			}
			for _, item := range replica.Items {
				requireReachesRoot(t, replica, item.ContainerID)
			}
		}
		require.Equal(t, device.Pull(), replica)
		require.Equal(t, 1, owner.Server.CountRows("collections WHERE id = ? AND container_count = ?", device.CollectionID, len(replica.Containers)))
	})
}

func TestOnePushEqualsSingleEditsThatAreSentAgain(t *testing.T) {
	owner := apitest.StartOwner(t)
	rapid.Check(t, func(t *rapid.T) {
		steps := rapid.SliceOfN(rapid.Custom(drawStep), 1, 12).Draw(t, "steps")
		batched, batchedDevice := startScenario(owner.Client)
		single, singleDevice := startScenario(owner.Client)

		batchedResponse := batchedDevice.Push(batched.buildEdits(steps)...)
		edits := single.buildEdits(steps)
		var singleResponse contract.PushResponse
		for index := range edits {
			singleResponse = singleDevice.Push(edits[:index+1]...)
		}

		require.Equal(t, listStatuses(batchedResponse), listStatuses(singleResponse))
		require.Equal(t, batched.describeReplica(batchedDevice.Pull()), single.describeReplica(singleDevice.Pull()))
	})
}

func (s scenario) buildEdits(steps []step) []apitest.Edit {
	edits := make([]apitest.Edit, len(steps))
	for index, drawn := range steps {
		edits[index] = s.buildEdit(drawn)
	}
	return edits
}
