import {
  diffPhotos,
  type DraftPhoto,
  type NewPhoto,
} from '@app/features/photos/draft';
import { draftItemDelete, draftRestore } from '@data/edits/drafts';
import type { EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';
import type { Photo } from '@data/model';
import { getItem } from '@data/shards';
import type { StubResponse } from '@dev/fakes/transport';

import { TEST_USER } from './runtime';
import {
  COLLECTION_ID,
  createErrorResponse,
  PEAS_ID,
  TestDevice,
} from './sync';

export function buildPhoto(publicId: string, order = 0): Photo {
  return { publicId, width: 800, height: 600, order };
}

/** A `TestDevice` whose server also accepts uploads to one item. */
export class PhotoTestDevice extends TestDevice {
  /** Runs before each upload. Return a response to send it in place of storing the photo. */
  interceptUpload?: (
    publicId: string,
  ) => StubResponse | void | Promise<StubResponse | void>;

  private itemId = PEAS_ID;

  static async startWithUploads(itemId = PEAS_ID): Promise<PhotoTestDevice> {
    const device = new PhotoTestDevice();
    device.itemId = itemId;
    device.services.transport.stubRoute(device.uploadRoute, ({ body }) =>
      device.receiveUpload(body as FormData),
    );
    await device.signIn();
    return device;
  }

  get uploadRoute(): string {
    return `POST /items/${this.itemId}/photos`;
  }

  get photos(): readonly Photo[] {
    return this.getItem(this.itemId)?.photos ?? [];
  }

  get serverPhotos(): readonly Photo[] {
    return getItem(this.server.content, this.itemId)?.photos ?? [];
  }

  get uploadCount(): number {
    return this.listRequests(this.uploadRoute).length;
  }

  async createPhoto(): Promise<NewPhoto> {
    const publicId = generateId();
    const temporaryUri = `${this.services.files.cacheUri}/${publicId}.jpg`;
    await this.services.files.writeBytes(temporaryUri, new Uint8Array([1]));
    return { publicId, width: 800, height: 600, temporaryUri };
  }

  /** Saves the editor with `draftPhotos`. It does not wait for the uploads. */
  savePhotos(
    draftPhotos: readonly DraftPhoto[],
    itemDrafts: readonly EditDraft[] = [],
  ): Promise<void> {
    return this.runtime.photoQueue.saveItem({
      collectionId: COLLECTION_ID,
      itemId: this.itemId,
      itemDrafts,
      changes: diffPhotos(this.photos, draftPhotos),
    });
  }

  /** Appends a photo, and waits for the upload attempt that follows. */
  async addPhoto(itemDrafts?: readonly EditDraft[]): Promise<string> {
    const photo = await this.createPhoto();
    await this.savePhotos([...this.photos, photo], itemDrafts);
    await this.waitUntilIdle();
    return photo.publicId;
  }

  listStoredFiles(): Promise<string[]> {
    const { files } = this.services;
    return files.listFileNames(`${files.documentsUri}/photos/${TEST_USER.id}`);
  }

  /** A pass starts an upload, which requests a pull, after which the queue is reconciled. */
  override async waitUntilIdle(): Promise<void> {
    let requestCount;
    do {
      requestCount = this.services.transport.requests.length;
      await super.waitUntilIdle();
      await this.runtime.photoQueue.waitUntilIdle();
    } while (requestCount < this.services.transport.requests.length);
  }

  private async receiveUpload(form: FormData): Promise<StubResponse> {
    const publicId = String(form.get('publicId'));
    const response = await this.interceptUpload?.(publicId);
    if (response) {
      return response;
    }
    const photo = buildPhoto(publicId, Number(form.get('order')));
    const item = getItem(this.server.content, this.itemId);
    if (!item) {
      return createErrorResponse(404, 'not_found');
    }
    // No edit adds a photo, so the stub replaces the whole item.
    const snapshot = { ...item, photos: [...item.photos, photo] };
    this.server.applyDrafts([
      ...draftItemDelete(item.id),
      ...draftRestore('item', item.id).map(draft => ({ ...draft, snapshot })),
    ]);
    const { version } = this.server.getChanges(0);
    return { status: 201, body: { ...photo, version } };
  }
}
