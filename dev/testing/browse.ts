/** Queries and gestures for tests of the item lists. */
import { screen, userEvent, within } from '@testing-library/react-native';

import type { CollectionContent, Role } from '@data/model';

export function withRole(content: CollectionContent, role: Role | null): CollectionContent {
  return { ...content, collection: { ...content.collection, role } };
}

/** Returns the first text of each row, which is its name, in display order. */
export function listRowNames(testId: 'item-row' | 'item-tile' | 'container-row'): string[] {
  return screen
    .queryAllByTestId(testId)
    .map(row => getText(within(row).getAllByText(/./)[0]));
}

export function listHighlightedTexts(): string[] {
  return screen.queryAllByTestId('search-match').map(getText);
}

type Element = ReturnType<typeof screen.getByText>;

function getText(node: Element | string | undefined): string {
  return typeof node === 'object' ? node.children.map(getText).join('') : (node ?? '');
}

export async function longPressRow(name: RegExp): Promise<void> {
  await userEvent.longPress(await screen.findByRole('button', { name }));
}
