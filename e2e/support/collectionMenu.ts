import type { Page } from '@playwright/test';

import { chooseMenuAction, openCollection } from './browse';

/** From the Collections tab, opens a screen in a collection's menu, such as Trash. */
export async function openCollectionTool(
  page: Page,
  collectionName: string,
  toolName: string,
): Promise<void> {
  await openCollection(page, collectionName);
  await chooseMenuAction(page, toolName);
}
