/** Steps and queries for the editors and the settings screens. */
import type { Locator, Page } from '@playwright/test';

import { getButton } from './browse';

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens the row whose accessible name starts with `title`. On a tablet, the tree has one too. */
export async function openRow(page: Page, title: string): Promise<void> {
  await getButton(page, new RegExp(`^${title}`))
    .last()
    .click();
}
