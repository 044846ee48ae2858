/** Steps and queries for the Container view, Search and All items. */
import { expect, type Locator, type Page } from '@playwright/test';

/** Enough for thousands of queued edits on a loaded machine. */
const SYNC_TIMEOUT_MS = 90_000;

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getItemRows(page: Page): Locator {
  return page.getByTestId('item-row').filter({ visible: true });
}

export function getItemRow(page: Page, name: string): Locator {
  return getItemRows(page).filter({ hasText: name });
}

export function getContainerRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}, .*items?$`) });
}

/** Opens a collection from the Collections tab, then each of `containerNames` in turn. */
export async function openCollection(
  page: Page,
  name: string,
  ...containerNames: string[]
): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
  for (const containerName of containerNames) {
    await getContainerRow(page, containerName).click();
  }
}

/** Presses the control called `name` in the open sheet or dialog. */
export async function chooseInSheet(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  const dialog = page.getByRole('dialog');
  // A click while the sheet is still below the screen would scroll the page to it.
  await expect(dialog.getByRole('heading').first()).toBeInViewport();
  await getButton(dialog, name).click();
}

export async function chooseMenuAction(
  page: Page,
  name: string,
): Promise<void> {
  await getButton(page, 'More actions').click();
  await chooseInSheet(page, name);
}

export async function sortBy(
  page: Page,
  fieldLabel: string,
  directionLabel: string,
): Promise<void> {
  await getButton(page, /^Sort:/).click();
  await page.getByLabel('Sort by').selectOption({ label: fieldLabel });
  await page.getByRole('radio', { name: directionLabel }).click();
}

/** Returns the rows' texts from the top down. FlashList recycles cells, so the DOM's order differs. */
export function listItemRowTexts(page: Page): Promise<string[]> {
  return getItemRows(page).evaluateAll(rows =>
    rows
      .sort(
        (left, right) =>
          left.getBoundingClientRect().top - right.getBoundingClientRect().top,
      )
      .map(row => row.textContent ?? ''),
  );
}

export async function waitUntilSynced(page: Page): Promise<void> {
  await getButton(page, 'Sync status: Synced').waitFor({
    timeout: SYNC_TIMEOUT_MS,
  });
}
