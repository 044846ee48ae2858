import type { Page } from '@playwright/test';

/** From the Collections tab, opens a screen in a collection's menu, such as Trash. */
export async function openCollectionTool(
  page: Page,
  collectionName: string,
  toolName: string,
): Promise<void> {
  await page.getByRole('button', { name: collectionName }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: toolName, exact: true }).click();
}
