/** Groups items by container, and keeps the groups up to date as edits replace shards. */
import { memoizeByReference } from '@data/memoize';
import type {
  CollectionContent,
  Container,
  Item,
  ItemShard,
  RowsById,
} from '@data/model';
import { listShardItems } from '@data/shards';
import { resolveContainerId } from '@data/tree';

type Containers = RowsById<Container>;
type Shards = readonly ItemShard[];

/** Keyed by container ID, with `null` for the root. */
type ItemGroups = ReadonlyMap<string | null, readonly Item[]>;

/** Beyond this many changed shards, grouping all items is faster than updating the groups. */
const MAXIMUM_UPDATED_SHARD_COUNT = 16;

function buildGroups(containers: Containers, shards: Shards): ItemGroups {
  const rootItems: Item[] = [];
  // Hermes finds a string key faster in an object than in a Map.
  const itemsById: Record<string, Item[]> = {};
  Object.keys(containers).forEach(id => (itemsById[id] = []));
  shards.forEach(shard =>
    listShardItems(shard).forEach(item =>
      (itemsById[item.containerId ?? ''] ?? rootItems).push(item),
    ),
  );
  return new Map<string | null, Item[]>(Object.entries(itemsById)).set(
    null,
    rootItems,
  );
}

/** Copies only the groups that differ. An item that stays in its container keeps its index. */
function updateGroups(
  groups: ItemGroups,
  containers: Containers,
  shardChanges: { oldShard: ItemShard; newShard: ItemShard }[],
): ItemGroups {
  const result = new Map(groups);
  function getWritableGroup(item: Item): Item[] {
    const id = resolveContainerId(containers, item.containerId);
    if (result.get(id) === groups.get(id)) {
      result.set(id, groups.get(id)?.slice() ?? []);
    }
    return result.get(id) as Item[];
  }

  function replaceItem(oldItem?: Item, newItem?: Item): void {
    if (oldItem) {
      const group = getWritableGroup(oldItem);
      const index = group.indexOf(oldItem);
      if (newItem?.containerId === oldItem.containerId) {
        group[index] = newItem;
        return;
      }
      group.splice(index, 1);
    }
    if (newItem) {
      getWritableGroup(newItem).push(newItem);
    }
  }

  for (const { oldShard, newShard } of shardChanges) {
    Object.keys({ ...oldShard, ...newShard })
      .filter(id => oldShard[id] !== newShard[id])
      .forEach(id => replaceItem(oldShard[id], newShard[id]));
  }
  return result;
}

const getGroupCache = memoizeByReference((containers: Containers) => {
  let latest: { shards: Shards; groups: ItemGroups } | undefined;

  return memoizeByReference((shards: Shards): ItemGroups => {
    const shardChanges = shards
      .map((newShard, index) => ({
        oldShard: latest?.shards[index] ?? {},
        newShard,
      }))
      .filter(({ oldShard, newShard }) => oldShard !== newShard);
    const groups =
      latest && shardChanges.length <= MAXIMUM_UPDATED_SHARD_COUNT
        ? updateGroups(latest.groups, containers, shardChanges)
        : buildGroups(containers, shards);
    latest = { shards, groups };
    return groups;
  });
});

/** An item whose container does not exist belongs to the root. */
export function groupItems({
  containers,
  itemShards,
}: Pick<CollectionContent, 'containers' | 'itemShards'>): ItemGroups {
  return getGroupCache(containers)(itemShards);
}
