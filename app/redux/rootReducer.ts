import type { UnknownAction } from '@reduxjs/toolkit';
import { combineReducers } from '@reduxjs/toolkit';

import { serverApi } from '@app/api/serverApi';
import { uploadProgressReducer } from '@app/features/photos/slice';
import { sessionLoaded, sessionReducer } from '@app/features/session/slice';
import { noticesReducer } from '@app/features/sync/state/notices';
import { syncStatusReducer } from '@app/features/sync/state/syncStatus';
import { undoReducer } from '@app/features/sync/state/undo';

import { userDataReducers } from './userData';

const combinedReducer = combineReducers({
  ...userDataReducers,
  notices: noticesReducer,
  session: sessionReducer,
  syncStatus: syncStatusReducer,
  undo: undoReducer,
  uploadProgress: uploadProgressReducer,
  [serverApi.reducerPath]: serverApi.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

/** Nothing of one user's state survives the loading of another session. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (sessionLoaded.match(action)) {
    const { session, userData } = action.payload;
    // `resetApiState` clears `serverApi` together with its middleware.
    const { serverApi: apiState } = state ?? {};
    return combinedReducer(
      { ...userData, session, serverApi: apiState },
      action,
    );
  }
  return combinedReducer(state, action);
}
