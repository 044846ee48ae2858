/** A plain reducer: Immer would draft and freeze every item. */
import type { UnknownAction } from '@reduxjs/toolkit';
import { createAction } from '@reduxjs/toolkit';

import type { Collection } from '@data/model';

import type { Replica } from '../types';
import { createEmptyReplica } from '../types';
import { collectionRemoved } from './actions';

export type Replicas = Readonly<Record<string, Replica>>;

export const collectionsListed = createAction<Collection[]>(
  'replicas/collectionsListed',
);

export const replicaPulled = createAction<Replica>('replicas/replicaPulled');

export const publicReplicaEvicted = createAction<{ collectionId: string }>(
  'replicas/publicReplicaEvicted',
);

export function replicasReducer(
  replicas: Replicas = {},
  action: UnknownAction,
): Replicas {
  if (collectionsListed.match(action)) {
    const newEntries = action.payload
      .filter(({ id }) => !replicas[id])
      .map(collection => [collection.id, createEmptyReplica(collection)]);
    return newEntries.length > 0
      ? { ...replicas, ...Object.fromEntries(newEntries) }
      : replicas;
  }
  if (replicaPulled.match(action)) {
    const replica = action.payload;
    return { ...replicas, [replica.content.collection.id]: replica };
  }
  if (collectionRemoved.match(action) || publicReplicaEvicted.match(action)) {
    const remaining = { ...replicas };
    delete remaining[action.payload.collectionId];
    return remaining;
  }
  return replicas;
}
