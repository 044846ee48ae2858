import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';

import type { User } from '@app/api/types';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useRuntime } from '@app/redux/RuntimeProvider';

import type { SessionManager } from './SessionManager';
import { sessionChanged, type SessionStatus } from './slice';

export type SessionCommands = Pick<
  SessionManager,
  | 'getAuthHeaders'
  | 'restoreSession'
  | 'signOut'
  | 'startSession'
  | 'updateUser'
>;

export function useSessionStatus(): SessionStatus {
  return useAppSelector(state => state.session.status);
}

/** Also returns the user of an expired session. */
export function useCurrentUser(): User | null {
  return useAppSelector(state => state.session.user);
}

export function useSession(): SessionCommands {
  return useRuntime().session;
}

/** Calls `listener` when the session expires, before the signed-in screens unmount. */
export function useSessionExpiredListener(listener: () => void): void {
  const dispatch = useAppDispatch();
  const onExpired = useEffectEvent(listener);
  useEffect(() => {
    const unsubscribe = dispatch(
      addListener({
        actionCreator: sessionChanged,
        effect({ payload }) {
          if (payload.status === 'expired') {
            onExpired();
          }
        },
      }),
    );
    return () => unsubscribe();
  }, [dispatch]);
}
