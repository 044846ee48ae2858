import { addListener } from '@reduxjs/toolkit';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useRuntime } from '@app/redux/RuntimeProvider';
import type { Collection, CollectionContent } from '@data/model';

import { forgetCollection } from '../loop/removeCollection';
import { reportFailure } from '../reportFailure';
import {
  selectCollectionContent,
  selectCollections,
  selectLoadState,
} from '../selectors';
import { collectionRemoved } from '../state/actions';
import type { LoadState } from '../state/syncStatus';

/** Returns the collections that the user belongs to, sorted by name. */
export function useCollections(): Collection[] {
  return useAppSelector(selectCollections);
}

/** Whether the server's list has arrived since the start. Stored collections show regardless. */
export function useCollectionListLoadState(): LoadState {
  const status = useAppSelector(state => state.syncStatus.listStatus);
  return useMemo(() => ({ status }), [status]);
}

/** Returns the collection with the queued edits applied, or `undefined` until it is loaded. */
export function useCollectionContent(
  collectionId: string,
): CollectionContent | undefined {
  return useAppSelector(state => selectCollectionContent(state, collectionId));
}

/** Returns a stable function that reads the current content, for event handlers. */
export function useGetCollectionContent(): (
  collectionId: string,
) => CollectionContent | undefined {
  const { store } = useRuntime();
  return useCallback(
    collectionId => selectCollectionContent(store.getState(), collectionId),
    [store],
  );
}

/** Also loads a public collection, and keeps it up to date while the caller is mounted. */
export function useCollectionLoadState(collectionId: string): LoadState {
  const { syncLoop } = useRuntime();
  useEffect(
    () => syncLoop.watchCollection(collectionId),
    [syncLoop, collectionId],
  );
  return useAppSelector(
    state => selectLoadState(state, collectionId),
    shallowEqual,
  );
}

/** Returns a function that removes a collection which the user has left or deleted. It never rejects. */
export function useForgetCollection(): (collectionId: string) => Promise<void> {
  const runtime = useRuntime();
  return useCallback(
    collectionId =>
      forgetCollection(runtime, collectionId).catch((error: unknown) =>
        reportFailure(runtime.services.crashReporter, 'storage', error),
      ),
    [runtime],
  );
}

/** Calls `listener` when a collection is left, deleted or no longer accessible. */
export function useCollectionRemovedListener(
  listener: (collectionId: string) => void,
): void {
  const dispatch = useAppDispatch();
  const onRemoved = useEffectEvent(listener);
  useEffect(() => {
    const unsubscribe = dispatch(
      addListener({
        actionCreator: collectionRemoved,
        effect: ({ payload }) => onRemoved(payload.collectionId),
      }),
    );
    return () => unsubscribe();
  }, [dispatch]);
}
