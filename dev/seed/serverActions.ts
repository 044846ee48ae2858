/** What an account does through the API, for seed data and tests. */
import type { EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';
import type { Role } from '@data/model';

import type { Account } from './accounts';
import { getResponseData } from './apiClient';
import type { SeededCollection } from './seedDrafts';
import { draftSeedRows } from './seedDrafts';
import type { SeedCollection } from './seedFormat';

const EDITS_PER_PUSH = 500;

/** Pushes `drafts` as one user action. Throws when one is rejected. */
export async function pushDrafts(
  author: Account,
  collectionId: string,
  drafts: EditDraft[],
): Promise<void> {
  const batchId = generateId();
  const timestamp = Date.now();
  for (let start = 0; start < drafts.length; start += EDITS_PER_PUSH) {
    const edits = drafts
      .slice(start, start + EDITS_PER_PUSH)
      .map(({ entityType, entityId, operation, changes }) => ({
        id: generateId(),
        batchId,
        collectionId,
        entityType,
        entityId,
        operation,
        changes: Object.fromEntries(
          Object.entries(changes).map(([key, value]) => [
            key,
            { value, timestamp },
          ]),
        ),
      }));
    const { results } = await getResponseData(
      author.api.POST('/sync', { body: { edits } }),
    );
    const index = results.findIndex(({ status }) => status === 'rejected');
    if (index >= 0) {
      const details = { edit: edits[index], result: results[index] };
      throw new Error(`The server rejected ${JSON.stringify(details)}`);
    }
  }
}

/** Creates the whole collection, or nothing when the server rejects a row. */
export async function seedCollection(
  owner: Account,
  seed: SeedCollection,
): Promise<SeededCollection> {
  const { seeded, drafts } = draftSeedRows(seed);
  const { name, description, icon, color } = seed;
  await owner.api.POST('/collections', {
    body: { id: seeded.id, name, description, icon, color },
  });
  try {
    await pushDrafts(owner, seeded.id, drafts);
  } catch (error) {
    await owner.api.DELETE('/collections/{id}', {
      params: { path: { id: seeded.id } },
    });
    throw error;
  }
  return seeded;
}

export async function publishCollection(
  admin: Account,
  collectionId: string,
): Promise<void> {
  await admin.api.PATCH('/collections/{id}', {
    params: { path: { id: collectionId } },
    body: { isPublic: true },
  });
}

/** Returns the invite's ID. */
export async function inviteByEmail(
  admin: Account,
  collectionId: string,
  email: string,
): Promise<string> {
  const invite = await getResponseData(
    admin.api.POST('/collections/{id}/invites', {
      params: { path: { id: collectionId } },
      body: { email },
    }),
  );
  return invite.id;
}

export async function addMember(
  admin: Account,
  collectionId: string,
  member: Account,
  role: Exclude<Role, 'OWNER'>,
): Promise<void> {
  const inviteId = await inviteByEmail(admin, collectionId, member.email);
  await member.api.POST('/invites/{id}/accept', {
    params: { path: { id: inviteId } },
  });
  await admin.api.PATCH('/collections/{id}/members/{userId}', {
    params: { path: { id: collectionId, userId: member.id } },
    body: { role },
  });
}

/** Appends `images` to the item's photos, in order. */
export async function uploadPhotos(
  author: Account,
  itemId: string,
  images: Uint8Array[],
): Promise<void> {
  for (const bytes of images) {
    const publicId = generateId();
    const form = new FormData();
    form.append('publicId', publicId);
    form.append('file', new File([new Uint8Array(bytes)], 'photo'));
    await author.api.POST('/items/{id}/photos', {
      params: { path: { id: itemId } },
      body: { publicId, file: 'photo' },
      bodySerializer: () => form,
    });
  }
}
