import { draftSeedRows } from './seedDrafts';

function countContainers(...containerPaths: string[][]): number {
  const items = containerPaths.map(containerPath => ({
    name: 'Item',
    containerPath,
  }));
  const { drafts } = draftSeedRows({ name: 'Coins', items });
  return drafts.filter(draft => draft.entityType === 'container').length;
}

test('items with a common path share its containers', () => {
  expect(countContainers(['Europe', 'France'], ['Europe', 'Spain'])).toBe(3);
});

test('one name under two parents makes two containers', () => {
  expect(countContainers(['France', '1990s'], ['Spain', '1990s'])).toBe(4);
});

test('a value for an undeclared field names the field', () => {
  const items = [{ name: '5 Francs', values: { Year: 1960 } }];

  expect(() => draftSeedRows({ name: 'Coins', items })).toThrow(
    'no field named "Year"',
  );
});
