import type { PayloadAction } from '@reduxjs/toolkit';
import { createAction, createSlice } from '@reduxjs/toolkit';

import type { User } from '@app/api/types';
import type { UserData } from '@app/redux/userData';

/**
 * `storageError`: the stored queue or session is unreadable.
 * `expired`: the user must sign in again, and their data is kept.
 */
export type SessionStatus =
  'starting' | 'storageError' | 'signedOut' | 'expired' | 'signedIn';

export interface SessionState {
  status: SessionStatus;
  user: User | null;
}

const initialState: SessionState = { status: 'starting', user: null };

/** Resets the whole store to `session` and that user's stored data. */
export const sessionLoaded = createAction<{
  session: SessionState;
  userData?: Partial<UserData>;
}>('session/sessionLoaded');

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, { payload }: PayloadAction<Partial<SessionState>>) {
      return { ...state, ...payload };
    },
  },
});

export const sessionReducer = slice.reducer;

export const { sessionChanged } = slice.actions;
