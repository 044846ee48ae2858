import { generateId } from '@data/ids';
import {
  createShards,
  getItem,
  getShardIndex,
  removeFieldValues,
  updateShards,
} from '@data/shards';
import { runAtOnce } from '@data/tasks';
import { buildItem } from '@dev/testing/rows';

it('derives the stored shard index from the end of the ID', () => {
  expect(getShardIndex('3f2b8c1e-7a4d-4e9b-8c55-0a1b2c3d4e5f', 256)).toBe(0x5f);
});

it('replaces only the shard of a changed item', () => {
  const items = Array.from({ length: 1000 }, () => buildItem(generateId()));
  const shards = createShards(items);

  const updatedShards = updateShards(
    shards,
    [{ ...items[0], name: 'Renamed' }],
    [],
  );

  expect(
    updatedShards.filter((shard, index) => shard !== shards[index]),
  ).toHaveLength(1);
});

it("removes a deleted field's values and keeps the others", () => {
  const shards = createShards([
    buildItem('coin', { values: { year: 1992, grade: 'Fine' } }),
  ]);
  const itemShards = runAtOnce(removeFieldValues(shards, ['year']));
  expect(getItem({ itemShards }, 'coin').values).toEqual({ grade: 'Fine' });
});
