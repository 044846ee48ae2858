import { z } from 'zod';

import type { Schemas, User } from '@app/api/types';
import { createBlankCollection } from '@data/defaults';
import { collectionSchema } from '@data/schemas/collection';

import { FakeCollection, requireCollection } from './FakeCollection';
import { mergeEdit } from './mergeEdit';
import { RequestError, type Routes } from './routing';
import type { FakeState } from './state';

const EPOCH = 'in-memory';

const creationSchema = collectionSchema
  .partial()
  .required({ name: true })
  .extend({ id: z.uuid() });

function pushEdit(
  state: FakeState,
  user: User,
  edit: Schemas['Edit'],
): Schemas['EditResult'] {
  const results = state.collections.get(edit.collectionId)?.resultsByEditId;
  let result = results?.get(edit.id);
  if (result) {
    return result;
  }
  try {
    const needsAdmin =
      edit.entityType === 'collection' || edit.entityType === 'field';
    const collection = requireCollection(
      state,
      edit.collectionId,
      user,
      needsAdmin ? 'ADMIN' : 'WRITE',
    );
    mergeEdit(collection, edit);
    result = {
      id: edit.id,
      status: 'applied',
      version: collection.getVersion(),
      droppedKeys: [],
    };
  } catch (error) {
    result = {
      id: edit.id,
      status: 'rejected',
      code: error instanceof RequestError ? error.code : 'validation_failed',
    };
  }
  results?.set(edit.id, result);
  return result;
}

export const syncRoutes: Routes = {
  'GET /collections'({ state, requireUser }) {
    const user = requireUser();
    const collections = [...state.collections.values()].filter(collection =>
      collection.getRole(user),
    );
    return Response.json({
      collections: collections.map(collection => collection.describeFor(user)),
    });
  },

  async 'POST /collections'({ state, request, requireUser }) {
    const user = requireUser();
    const input = creationSchema.parse(await request.json());
    if (!state.collections.has(input.id)) {
      state.collections.set(
        input.id,
        new FakeCollection(
          { ...createBlankCollection(input.id), ...input },
          user,
        ),
      );
    }
    return Response.json(
      requireCollection(state, input.id, user, 'READ').describeFor(user),
      { status: 201 },
    );
  },

  'GET /collections/:id/changes'({ state, params, query, requireUser }) {
    const user = requireUser();
    const collection = requireCollection(state, params[0], user, 'READ');
    return Response.json({
      ...collection.listChanges(Number(query.get('since'))),
      collection: collection.describeFor(user),
      version: collection.getVersion(),
      hasMore: false,
      epoch: EPOCH,
      serverTime: Date.now(),
    });
  },

  async 'POST /sync'({ state, request, requireUser }) {
    const user = requireUser();
    const { edits } = (await request.json()) as Schemas['PushRequest'];
    return Response.json({
      results: edits.map(edit => pushEdit(state, user, edit)),
      epoch: EPOCH,
      serverTime: Date.now(),
    });
  },
};
