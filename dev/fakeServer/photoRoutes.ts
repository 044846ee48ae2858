import fs from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { z } from 'zod';

import { comparePhotos } from '@data/edits/apply';
import type { Item, Role } from '@data/model';
import { listItems, updateShards } from '@data/shards';

import { type FakeCollection, requireCollection } from './FakeCollection';
import { RequestError, type RouteContext, type Routes } from './routing';

const uploadSchema = z.object({
  publicId: z.uuid(),
  order: z.coerce.number().optional(),
  file: z.instanceof(Blob),
});

function requireItem(
  { state, requireUser }: RouteContext,
  minimumRole: Role,
  isMatch: (item: Item) => boolean,
): [FakeCollection, Item] {
  const user = requireUser();
  for (const [collectionId, { content }] of state.collections) {
    const item = listItems(content).find(isMatch);
    if (item) {
      return [requireCollection(state, collectionId, user, minimumRole), item];
    }
  }
  throw new RequestError(404, 'not_found');
}

export const photoRoutes: Routes = {
  async 'POST /items/:id/photos'(context) {
    const { state, request, params } = context;
    // React Native's global FormData type hides that Node's is iterable.
    const parts = (await request.formData()) as unknown as Iterable<
      [string, unknown]
    >;
    const { publicId, order, file } = uploadSchema.parse(
      Object.fromEntries(parts),
    );
    const { data, info } = await sharp(await file.arrayBuffer())
      .autoOrient()
      .jpeg()
      .toBuffer({ resolveWithObject: true });
    await fs.writeFile(path.join(state.mediaDirectory, publicId), data);

    const [collection, item] = requireItem(
      context,
      'WRITE',
      ({ id }) => id === params[0],
    );
    const photo = {
      publicId,
      width: info.width,
      height: info.height,
      order: order ?? item.photos.length,
    };
    const photos = [
      ...item.photos.filter(other => other.publicId !== publicId),
      photo,
    ].sort(comparePhotos);
    const { content } = collection;
    collection.commitContent({
      ...content,
      itemShards: updateShards(content.itemShards, [{ ...item, photos }], []),
    });
    return Response.json(photo, { status: 201 });
  },

  async 'GET /media/:publicId'(context) {
    const [publicId = ''] = context.params;
    requireItem(context, 'READ', item =>
      item.photos.some(photo => photo.publicId === publicId),
    );
    const bytes = await fs.readFile(
      path.join(context.state.mediaDirectory, publicId),
    );
    return new Response(new Uint8Array(bytes), {
      headers: { 'Content-Type': 'image/jpeg' },
    });
  },
};
