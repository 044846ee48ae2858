import type {
  Action,
  Reducer,
  Store,
  ThunkDispatch,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { PersistConfig } from 'redux-persist';
import { persistReducer } from 'redux-persist';

import type { ThunkExtra } from '@app/api/serverApi';
import { serverApi } from '@app/api/serverApi';
import type { StorageEngine } from '@app/storage/StorageEngine';

import type { RootState } from './rootReducer';
import { rootReducer } from './rootReducer';
import { userDataReducers } from './userData';

type AddListener = (
  action: Action<'listenerMiddleware/add'>,
) => UnsubscribeListener;

export type AppDispatch = AddListener &
  ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createStore(
  engine: StorageEngine,
  extra: ThunkExtra,
): AppStore {
  // redux-persist's types omit `deserialize`.
  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    key: 'root',
    storage: engine,
    whitelist: ['session', ...Object.keys(userDataReducers)],
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  return configureStore({
    // The cast hides the `_persist` key, which only redux-persist reads.
    reducer: persistReducer(
      persistConfig,
      rootReducer,
    ) as unknown as Reducer<RootState>,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks would visit every item on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(serverApi.middleware),
    devTools: false,
  });
}
