/** Queries and gestures for tests of the item lists. */
import { screen, userEvent } from '@testing-library/react-native';

import type { CollectionContent, Role } from '@data/model';

type Element = ReturnType<typeof screen.getByText>;

export function withRole(
  content: CollectionContent,
  role: Role | null,
): CollectionContent {
  return { ...content, collection: { ...content.collection, role } };
}

function getText(node: Element | string | undefined): string {
  return typeof node === 'object'
    ? node.children.map(getText).join('')
    : (node ?? '');
}

/** FlashList recycles its cells, so their order in the tree is not the display order. */
function getCellIndex(element: Element | null): number {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

function getRowName(row: Element): string {
  const texts = row.findAll(
    (node: Element) =>
      String(node.type) === 'Text' && !node.props['aria-hidden'],
  );
  return getText(texts[0]);
}

/** Returns the names of the rows in display order. */
export function listRowNames(
  testId: 'item-row' | 'item-tile' | 'container-row',
): string[] {
  return screen
    .queryAllByTestId(testId)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(getRowName);
}

export function listHighlightedTexts(): string[] {
  return screen.queryAllByTestId('search-match').map(getText);
}

export async function longPressRow(name: RegExp): Promise<void> {
  await userEvent.longPress(await screen.findByRole('button', { name }));
}

/** Presses a container in the picker. A row behind the sheet may show the same name. */
export async function pickContainer(name: string): Promise<void> {
  await userEvent.press(await screen.findByLabelText(name));
}
