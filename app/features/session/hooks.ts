import type { User } from '@app/api/types';
import { useAppSelector } from '@app/redux/hooks';
import { useRuntime } from '@app/redux/RuntimeProvider';

import type { SessionManager } from './SessionManager';
import type { SessionStatus } from './slice';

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
