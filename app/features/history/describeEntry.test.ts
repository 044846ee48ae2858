import type { Schemas } from '@app/api/types';
import { buildField, indexById } from '@dev/testing/rows';

import type { ChangeContext } from './describeChanges';
import type { EntryDescription } from './describeEntry';
import { describeEntry } from './describeEntry';

type Action = Schemas['ActivityAction'];
type Change = Schemas['ActivityChange'];

const CONTEXT: ChangeContext = {
  fields: indexById([
    buildField(
      'price',
      { label: 'Price', type: 'number' },
      { prefix: '€', decimals: 2 },
    ),
    buildField('portions', { label: 'Portions', type: 'number' }),
  ]),
  collectionName: 'Freezer',
  containerNames: { drawer: 'Top drawer' },
  locale: 'en-US',
};

const THREE_SUBJECTS = ['Soup', 'Peas', 'Stock'].map(name => ({
  id: name,
  name,
}));

function buildChange(
  key: string,
  previousValue: unknown,
  value: unknown,
): Change {
  return { key, previousValue, value };
}

function describeActions(
  actions: Partial<Action>[],
  entry: Partial<Schemas['ActivityEntry']> = {},
): EntryDescription {
  return describeEntry(
    {
      id: 'edit',
      authorId: 'ben',
      authorDisplayName: 'Ben',
      createdAt: '2026-03-01T12:00:00Z',
      actions: actions.map(action => ({
        entityType: 'item',
        operation: 'update',
        count: 1,
        subjects: [{ id: 'soup', name: 'Soup' }],
        changes: [],
        ...action,
      })),
      ...entry,
    },
    'ana',
    CONTEXT,
  );
}

test.each<[string, Partial<Action>, string[]]>([
  ['added “Soup”', { operation: 'create' }, []],
  [
    'restored the container “Soup”',
    { entityType: 'container', operation: 'restore' },
    [],
  ],
  [
    'deleted an item',
    { operation: 'delete', subjects: [{ id: 'purged', name: '' }] },
    [],
  ],
  [
    'deleted the container “Soup”',
    {
      entityType: 'container',
      operation: 'delete',
      changes: [buildChange('deleteMode', null, 'recursive')],
    },
    ['With everything inside'],
  ],
  [
    'renamed “Broth” to “Soup”',
    { changes: [buildChange('name', 'Broth', 'Soup')] },
    [],
  ],
  [
    'moved “Soup” to Top drawer',
    { changes: [buildChange('containerId', null, 'drawer')] },
    ['From Freezer'],
  ],
  [
    'moved “Soup” to Freezer',
    { changes: [buildChange('containerId', 'purged', null)] },
    ['From a deleted container'],
  ],
  [
    'moved 5,000 items to Top drawer',
    {
      count: 5000,
      subjects: THREE_SUBJECTS,
      changes: [buildChange('containerId', null, 'drawer')],
    },
    ['Soup, Peas, Stock and 4,997 more'],
  ],
  [
    'edited 3 items',
    {
      count: 3,
      subjects: THREE_SUBJECTS,
      changes: [buildChange('tags.homemade', null, true)],
    },
    ['Tagged “homemade”', 'Soup, Peas, Stock'],
  ],
  [
    'took 1 from “Soup”',
    { operation: 'increment', changes: [buildChange('values.portions', 4, 3)] },
    ['Portions: 4 → 3'],
  ],
  [
    'added 2 to “Soup”',
    {
      operation: 'increment',
      changes: [buildChange('values.portions', null, 2)],
    },
    ['Portions: 2'],
  ],
  [
    'reordered the field “Soup”',
    { entityType: 'field', changes: [buildChange('order', 0, 1)] },
    [],
  ],
  [
    'edited the field “Soup”',
    { entityType: 'field', changes: [buildChange('mandatory', false, true)] },
    ['Mandatory turned on'],
  ],
  [
    'edited the collection',
    {
      entityType: 'collection',
      changes: [buildChange('icon', 'archive', 'book')],
    },
    ['Icon changed'],
  ],
  ['added a photo to “Soup”', { entityType: 'photo', operation: 'create' }, []],
  [
    'removed 2 photos from “Soup”',
    { entityType: 'photo', operation: 'delete', count: 2 },
    [],
  ],
])('says "%s"', (phrase, action, details) => {
  expect(describeActions([action])).toMatchObject({ phrase, details });
});

test("shows values in their field's format", () => {
  const changes = [buildChange('values.price', 0, 1234.5)];

  expect(describeActions([{ changes }]).details).toEqual([
    'Price: €0.00 → €1,234.50',
  ]);
});

test('says what a cleared value was', () => {
  const changes = [buildChange('description', 'Spicy', '')];

  expect(describeActions([{ changes }]).details).toEqual([
    'Description cleared (was Spicy)',
  ]);
});

test('omits the value of a field that the device does not have', () => {
  const changes = [buildChange('values.unknown', 1, 2)];

  expect(describeActions([{ changes }]).details).toEqual([]);
});

test('leads an import with its items', () => {
  const description = describeActions([
    { entityType: 'field', operation: 'create', count: 5, subjects: [] },
    { operation: 'create', count: 7057, subjects: [] },
  ]);

  expect(description).toMatchObject({
    phrase: 'added 7,057 items',
    details: ['Also added 5 fields'],
    itemId: undefined,
  });
});

test.each([
  ['You', { authorId: 'ana' }],
  ['Ben', {}],
  ['Someone', { authorId: null, authorDisplayName: null }],
])('names the author "%s"', (author, entry) => {
  expect(describeActions([{}], entry).author).toBe(author);
});
