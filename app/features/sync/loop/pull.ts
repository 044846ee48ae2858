import type { UnknownAction } from '@reduxjs/toolkit';

import { hasErrorCode } from '@app/api/errors';
import type { Schemas } from '@app/api/types';
import { createBlankCollection } from '@data/defaults';
import { createEmptyContent } from '@data/shards';

import type { PassContext } from '../context';
import { getComparableCursor } from '../queue/overlay';
import { cursorStored } from '../state/editQueue';
import { replicaPulled } from '../state/replicas';
import { loadStateChanged, loadStateCleared } from '../state/syncStatus';
import type { PullProgress, Replica } from '../types';
import { isPublicReplica } from '../types';
import { ChangeSet, toCollection } from './applyChanges';
import { handleLostAccess } from './removeCollection';
import { fetchChanges } from './requests';
import { checkServerClock } from './serverClock';

type Page = Schemas['Changes'];

interface PullResult {
  replica: Replica;
  clockAction: UnknownAction;
}

/**
 * A non-member's rows lack the members-only values, so what was pulled before
 * `page` is incomplete once the viewer joins or a field's visibility may have changed.
 */
function invalidatesPublicRows(page: Page): boolean {
  return page.collection.role !== null || page.fields.length > 0;
}

function showProgress(
  { store }: PassContext,
  collectionId: string,
  progress?: PullProgress,
): void {
  const loadState = { status: 'loading', progress } as const;
  store.dispatch(loadStateChanged({ collectionId, loadState }));
}

/** Pulls the changes since `base`, or everything without one. Resolves to `'lost'` when a membership has ended. */
async function fetchReplica(
  context: PassContext,
  collectionId: string,
  base: Replica | undefined,
  wasMember: boolean,
): Promise<PullResult | 'lost'> {
  const changeSet = new ChangeSet(
    base?.content ?? createEmptyContent(createBlankCollection(collectionId)),
  );
  let cursor = base?.cursor ?? 0;
  let isMember = wasMember;
  // Rows up to this version were read as a non-member, before this pull or in its first page.
  let publicVersion = base && !wasMember ? cursor : undefined;

  for (;;) {
    const page = await fetchChanges(context, collectionId, cursor);
    const clockAction = await checkServerClock(context, page);
    const collection = toCollection(page.collection);
    if (isMember && collection.role === null) {
      return 'lost';
    }
    const isNewerThanPublicRows =
      publicVersion !== undefined &&
      (collection.role !== null || page.version > publicVersion);
    if (isNewerThanPublicRows && invalidatesPublicRows(page)) {
      return fetchReplica(context, collectionId, undefined, false);
    }
    isMember = collection.role !== null;
    publicVersion ??= isMember ? undefined : page.collection.version;
    await context.runTask(changeSet.addPage(page));
    cursor = page.version;

    if (!page.hasMore) {
      const content = await context.runTask(changeSet.finish(collection));
      const { epoch, serverTime } = page;
      const replica =
        base && content === base.content && cursor === base.cursor
          ? base
          : { content, cursor, epoch, serverTime, isOutdated: false };
      return { replica, clockAction };
    }
    if (!base) {
      showProgress(context, collectionId, {
        loadedCount: changeSet.itemCount,
        totalCount: collection.itemCount,
      });
    }
  }
}

/** Resolves to `false`, and changes nothing, when the user left or deleted the collection during the pull. */
function replaceReplica(
  { queueWriter, store }: PassContext,
  previous: Replica | undefined,
  replica: Replica,
): Promise<boolean> {
  const { id } = replica.content.collection;
  return queueWriter.runExclusive(async () => {
    if (store.getState().replicas[id] !== previous) {
      return false;
    }
    if (replica !== previous) {
      await queueWriter.dispatchInSlices(id, replicaPulled(replica));
    }
    return true;
  });
}

/** Call it only when every edit of the collection that was sent has a result. */
export async function pullCollection(
  context: PassContext,
  collectionId: string,
): Promise<void> {
  const { persistence, queueWriter, store } = context;
  // A stored replica must not contain an edit that the stored queue lists as pending.
  await queueWriter.commit();

  const { editQueue, replicas } = store.getState();
  const previous = replicas[collectionId];
  const canContinue =
    getComparableCursor(previous, editQueue) >= 0 && !previous?.isOutdated;
  if (!canContinue) {
    showProgress(context, collectionId);
  }
  const result = await fetchReplica(
    context,
    collectionId,
    canContinue ? previous : undefined,
    previous !== undefined && !isPublicReplica(previous),
  ).catch((error: unknown) => {
    if (hasErrorCode(error, 'forbidden', 'not_found')) {
      return 'lost' as const;
    }
    throw error;
  });

  if (result === 'lost') {
    await handleLostAccess(context, collectionId);
    return;
  }
  const { replica, clockAction } = result;
  if (!(await replaceReplica(context, previous, replica))) {
    return;
  }
  await persistence.flushReplica(collectionId);
  store.dispatch(loadStateCleared(collectionId));
  await queueWriter.commit(
    clockAction,
    cursorStored({ collectionId, cursor: replica.cursor ?? 0 }),
  );
}
