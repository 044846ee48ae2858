import { ApiError, hasErrorCode } from '@app/api/errors';

import type { PassContext } from '../context';
import { isCollectionCreation } from '../queue/chunks';
import { reportFailure } from '../reportFailure';
import { selectKnownCollectionIds } from '../selectors';
import { collectionsListed, publicReplicaEvicted } from '../state/replicas';
import {
  collectionListFailed,
  loadStateChanged,
  reachabilityChanged,
} from '../state/syncStatus';
import type { EditQueue } from '../types';
import { isPublicReplica } from '../types';
import { toCollection } from './applyChanges';
import { pullCollection } from './pull';
import { listCollectionsToPush, pushCollection } from './push';
import { fetchCollections } from './requests';
import { EpochChangedError } from './serverClock';

export interface PassScope {
  /** Whether to list the user's collections and pull all of them. */
  isFull: boolean;
  requestedIds: ReadonlySet<string>;
  /** The collections that are on screen. */
  watchedIds: readonly string[];
}

/** Whether every other request of the pass would fail in the same way. */
function endsPass(error: unknown): boolean {
  return (
    error instanceof EpochChangedError ||
    hasErrorCode(error, 'session_expired', 'rate_limited') ||
    (error instanceof ApiError && error.status === undefined)
  );
}

function hasPendingCreation({ chunks }: EditQueue, id: string): boolean {
  const firstEdit = chunks.find(chunk => chunk.collectionId === id)?.edits[0];
  return firstEdit?.status === 'pending' && isCollectionCreation(firstEdit);
}

function evictUnwatchedReplicas(
  { store }: PassContext,
  watchedIds: readonly string[],
): void {
  for (const [id, replica] of Object.entries(store.getState().replicas)) {
    if (isPublicReplica(replica) && !watchedIds.includes(id)) {
      store.dispatch(publicReplicaEvicted({ collectionId: id }));
    }
  }
}

async function listCollections(context: PassContext): Promise<void> {
  const { collections } = await fetchCollections(context);
  context.store.dispatch(collectionsListed(collections.map(toCollection)));
  // Repeats the failed removal of a lost collection's rows, which no pull would.
  await context.persistence.flushAllReplicas();
}

/** Pushes, then pulls. One collection's failure does not stop the others. Resolves to whether all succeeded. */
export async function runPass(
  context: PassContext,
  { isFull, requestedIds, watchedIds }: PassScope,
): Promise<boolean> {
  const { services, signal, store } = context;
  const failedIds = new Set<string | undefined>();
  let isEnded = false;

  async function runStep(
    collectionId: string | undefined,
    step: () => Promise<void>,
  ): Promise<void> {
    if (isEnded || signal.aborted || failedIds.has(collectionId)) {
      return;
    }
    try {
      await step();
      store.dispatch(reachabilityChanged(true));
    } catch (error) {
      failedIds.add(collectionId);
      isEnded = endsPass(error);
      if (!signal.aborted && !(error instanceof EpochChangedError)) {
        recordFailure(collectionId, error);
      }
    }
  }

  function recordFailure(
    collectionId: string | undefined,
    error: unknown,
  ): void {
    if (error instanceof ApiError) {
      store.dispatch(reachabilityChanged(error.code !== 'unreachable'));
    }
    if (!hasErrorCode(error, 'unreachable', 'session_expired')) {
      reportFailure(services.crashReporter, 'sync', error);
    }
    if (collectionId !== undefined) {
      const loadState = { status: 'error' } as const;
      store.dispatch(loadStateChanged({ collectionId, loadState }));
    }
    if (collectionId === undefined || isEnded) {
      store.dispatch(collectionListFailed());
    }
  }

  evictUnwatchedReplicas(context, watchedIds);
  const pushedIds = listCollectionsToPush(store.getState().editQueue);
  for (const id of pushedIds) {
    await runStep(id, () => pushCollection(context, id));
  }
  if (isFull) {
    await runStep(undefined, () => listCollections(context));
  }
  const knownIds = selectKnownCollectionIds(store.getState());
  for (const id of new Set([...watchedIds, ...pushedIds, ...knownIds])) {
    const isDue = isFull || requestedIds.has(id) || pushedIds.includes(id);
    if (isDue && !hasPendingCreation(store.getState().editQueue, id)) {
      await runStep(id, () => pullCollection(context, id));
    }
  }
  return failedIds.size === 0;
}
