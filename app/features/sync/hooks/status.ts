import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useRuntime } from '@app/redux/RuntimeProvider';

import type { SyncStatus } from '../selectors';
import { selectIsOnline, selectSyncStatus } from '../selectors';
import { noticeShown } from '../state/notices';

/** Without `collectionId`, covers all collections. */
export function useSyncStatus(collectionId?: string): SyncStatus {
  return useAppSelector(
    state => selectSyncStatus(state, collectionId),
    shallowEqual,
  );
}

/** `false` without a network, and while the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

export interface Refresh {
  isRefreshing: boolean;
  /** Syncs at once. It resolves when the attempt ends, and never rejects. */
  refresh(): Promise<void>;
}

export function useRefresh(): Refresh {
  const { syncLoop } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await syncLoop.refresh();
    setIsRefreshing(false);
  }, [syncLoop]);
  return { isRefreshing, refresh };
}

/** Returns a function that shows `text` in the snackbar. */
export function useShowNotice(): (text: string) => void {
  const dispatch = useAppDispatch();
  return useCallback(text => void dispatch(noticeShown({ text })), [dispatch]);
}
