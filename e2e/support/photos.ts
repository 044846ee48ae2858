import { expect, type Page } from '@playwright/test';

import type { Account } from '@dev/seed';
import { type CoinDesign, drawCoinPhoto } from '@dev/seed/photos/coin';

import { openCollection } from './browse';
import type { Device } from './Device';

interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function drawCoinFile(
  digits: string,
  side: CoinDesign['side'],
): ImageFile {
  const buffer = drawCoinPhoto({ digits, metal: 'gold', side });
  return { name: `${side}.png`, mimeType: 'image/png', buffer };
}

/** Opens an item at the root of a collection, from the Collections tab. */
export async function openItem(
  page: Page,
  collectionName: string,
  itemName: string,
): Promise<void> {
  await openCollection(page, collectionName);
  await page.getByRole('button', { name: itemName }).first().click();
}

/** Adds `files` in the Item Editor, and waits until they are resized. */
export async function pickPhotos(
  device: Device,
  source: 'Camera' | 'Library',
  files: ImageFile[],
): Promise<void> {
  const tiles = device.page.getByRole('button', { name: /^Remove photo \d+$/ });
  const previousCount = await tiles.count();
  await device.pickFiles(files, () =>
    device.page.getByRole('button', { name: source }).click(),
  );
  await expect(tiles).toHaveCount(previousCount + files.length);
}

/** Returns the photos that the server has in a collection, in display order. */
export async function listPhotoIds(
  account: Account,
  collectionId: string,
): Promise<string[]> {
  const { data } = await account.api.GET('/collections/{id}/changes', {
    params: { path: { id: collectionId }, query: { since: 0 } },
  });
  return (data?.items ?? []).flatMap(item =>
    'photos' in item ? item.photos.map(photo => photo.publicId) : [],
  );
}
