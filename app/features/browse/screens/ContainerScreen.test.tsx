import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addDays, toCalendarDate } from '@data/dates';
import type { CollectionContent } from '@data/model';
import { getItem, listItems } from '@data/shards';
import {
  listRowNames,
  longPressRow,
  pickContainer,
  withRole,
} from '@dev/testing/browse';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render';
import {
  buildContainer,
  buildContainerChain,
  buildContent,
  buildField,
  buildItem,
} from '@dev/testing/rows';

const value = buildField(
  'Value',
  { type: 'number', showInList: true, showTotal: true },
  { prefix: '€', decimals: 2 },
);
const coins = buildContent({
  containers: [
    buildContainer('Europe'),
    buildContainer('France', 'Europe'),
    buildContainer('Asia'),
  ],
  fields: [value],
  items: [
    buildItem('Ducat', { containerId: 'Europe', values: { Value: 1234.5 } }),
    buildItem('Florin', { containerId: 'Europe', values: { Value: 0 } }),
    buildItem('Bezant', { containerId: 'Europe' }),
    buildItem('Franc', { containerId: 'France', values: { Value: 10 } }),
  ],
});

function openContainer(
  containerId: string | null,
  content: CollectionContent = coins,
) {
  return renderScreen(
    'Container',
    { collectionId: content.collection.id, containerId },
    { collections: [content] },
  );
}

describe('the list', () => {
  const unorderedNames = ['Box 10', 'box 2', 'Box 1', 'Éclair', 'Fig'];
  const orderedNames = ['Box 1', 'box 2', 'Box 10', 'Éclair', 'Fig'];

  test('containers are in natural order', async () => {
    const containers = unorderedNames.map(name => buildContainer(name));
    await openContainer(null, buildContent({ containers }));

    expect(listRowNames('container-row')).toEqual(orderedNames);
  });

  test('items are in natural order', async () => {
    const items = unorderedNames.map(name => buildItem(name));
    await openContainer(null, buildContent({ items }));

    expect(listRowNames('item-row')).toEqual(orderedNames);
  });

  test("a container's count includes its descendants", async () => {
    await openContainer(null);

    expect(screen.getByLabelText('Europe, 4 items')).toBeOnTheScreen();
  });

  test('totals include descendants', async () => {
    await openContainer('Europe');

    expect(
      screen.getByText('4 items in total · Value €1,244.50'),
    ).toBeOnTheScreen();
  });

  test('zero shows as a value', async () => {
    await openContainer('Europe');

    expect(screen.getByText('€0.00')).toBeOnTheScreen();
  });

  test('a descending sort puts zero before the empty value', async () => {
    await openContainer('Europe');

    await pressControl(/^Sort/);
    await chooseSortKey('Value');
    await pressControl('Highest first', 'radio');

    expect(listRowNames('item-row')).toEqual(['Ducat', 'Florin', 'Bezant']);
  });

  test('the grid replaces the rows', async () => {
    await openContainer('Europe');

    await pressControl('More actions');
    await pressControl('Show as grid');

    expect(listRowNames('item-tile')).toEqual(['Bezant', 'Ducat', 'Florin']);
  });

  test('an item without a mandatory value is marked', async () => {
    const fields = [{ ...value, mandatory: true }];
    await openContainer(
      null,
      buildContent({ fields, items: [buildItem('Ducat')] }),
    );

    expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  });

  test('an overdue item is marked', async () => {
    const fields = [buildField('Use by', { type: 'date', isDueDate: true })];
    const date = addDays(toCalendarDate(Date.now()), -3);
    const items = [buildItem('Soup', { values: { 'Use by': date } })];
    await openContainer(null, buildContent({ fields, items }));

    expect(screen.getByText(/days overdue/)).toBeOnTheScreen();
  });

  test('a missing container offers the collection instead', async () => {
    const app = await openContainer('deleted');

    await pressControl('Open Coins');

    expect(app.getCurrentRoute()?.params).toMatchObject({ containerId: null });
  });
});

describe('the breadcrumb', () => {
  const deepContent = buildContent({ containers: buildContainerChain(500) });

  test('opens an ancestor', async () => {
    const app = await openContainer('France');

    await pressControl('Europe', 'link');

    expect(app.getCurrentRoute()?.params).toMatchObject({
      containerId: 'Europe',
    });
  });

  test('ends a long path at the parent', async () => {
    await openContainer('level-500', deepContent);

    expect(screen.getByLabelText('Path')).toHaveTextContent(/level-499$/);
  });

  test('reaches a hidden level of 500', async () => {
    const app = await openContainer('level-500', deepContent);

    await pressControl('Show 497 more levels', 'link');
    await pressControl(/^level-3\b/);

    expect(app.getCurrentRoute()?.params).toMatchObject({
      containerId: 'level-3',
    });
  });
});

describe.each([
  ['a reader', 'READ'],
  ['a public viewer', null],
] as const)('%s', (_, role) => {
  test('sees no add buttons', async () => {
    await openContainer('Europe', withRole(coins, role));

    expect(await screen.findByText('Ducat')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });

  test('has no editing entry in the menu', async () => {
    await openContainer('Europe', withRole(coins, role));

    await pressControl('More actions');

    const name = /Select|Rename|Move|Delete|Import|Trash/;
    expect(screen.getByRole('button', { name: 'All items' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name })).toBeNull();
  });
});

describe('a container', () => {
  async function choose(action: string, content = coins) {
    const app = await openContainer(null, content);
    await longPressRow(/^Europe/);
    await pressControl(action);
    return app;
  }

  test('moves into another', async () => {
    const app = await choose('Move');

    await pickContainer('Asia');

    await waitFor(() =>
      expect(app.getContent()?.containers.Europe?.parentId).toBe('Asia'),
    );
  });

  test.each(['Europe', 'France'])('is refused a move into %s', async name => {
    const app = await choose('Move');

    await pickContainer(name);

    expect(screen.getByRole('alert')).toHaveTextContent(/can't move “Europe”/);
    expect(app.listPushedEdits()).toEqual([]);
  });

  test('is deleted while its contents move to the parent', async () => {
    await choose('Delete');

    await pressControl(/Keep what's inside/);

    await waitFor(() =>
      expect(listRowNames('container-row')).toEqual(['Asia', 'France']),
    );
    expect(listRowNames('item-row')).toEqual(['Bezant', 'Ducat', 'Florin']);
  });

  test('is deleted with everything inside', async () => {
    const app = await choose('Delete');

    await pressControl(/Delete everything inside/);

    await waitFor(() =>
      expect(listRowNames('container-row')).toEqual(['Asia']),
    );
    expect(listItems(app.getContent()!)).toEqual([]);
  });

  test('closes its own screen when it is deleted from the menu', async () => {
    const app = await openContainer('Asia');

    await pressControl('More actions');
    await pressControl('Delete');
    await pressControl(/Delete container/);

    await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Previous'));
  });
});

describe('an item', () => {
  test('is renamed from its long-press menu', async () => {
    const app = await openContainer('Europe');

    await longPressRow(/Ducat/);
    await pressControl('Rename');
    await enterText('Name', ' Gold ducat ');
    await pressControl('Rename');

    await waitFor(() =>
      expect(getItem(app.getContent()!, 'Ducat')?.name).toBe('Gold ducat'),
    );
  });

  test('is refused a blank name', async () => {
    await openContainer('Europe');

    await longPressRow(/Ducat/);
    await pressControl('Rename');
    await enterText('Name', '  ');
    await pressControl('Rename');

    expect(screen.getByText('Name is required.')).toBeOnTheScreen();
  });
});

async function chooseSortKey(key: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await pressControl(/^Sort by/);
  }
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', key);
}
