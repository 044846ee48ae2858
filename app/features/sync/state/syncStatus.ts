import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

import type { PullProgress } from '../types';
import { collectionRemoved } from './actions';
import { collectionsListed } from './replicas';

export interface LoadState {
  status: 'loading' | 'loaded' | 'error' | 'unavailable';
  /** Present during a first pull of more than one page. */
  progress?: PullProgress;
}

interface SyncStatusState {
  hasNetwork: boolean;
  isServerReachable: boolean;
  listStatus: 'loading' | 'loaded' | 'error';
  /** The states of the collections whose last pull failed, or whose pull from 0 is not stored yet. */
  loadStates: Record<string, LoadState>;
}

const initialState: SyncStatusState = {
  hasNetwork: true,
  isServerReachable: true,
  listStatus: 'loading',
  loadStates: {},
};

const slice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    collectionListFailed(state) {
      if (state.listStatus === 'loading') {
        state.listStatus = 'error';
      }
    },
    loadStateChanged(
      state,
      {
        payload,
      }: PayloadAction<{ collectionId: string; loadState: LoadState }>,
    ) {
      state.loadStates[payload.collectionId] = payload.loadState;
    },
    loadStateCleared(state, { payload }: PayloadAction<string>) {
      delete state.loadStates[payload];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(collectionsListed, state => {
        state.listStatus = 'loaded';
      })
      .addCase(collectionRemoved, (state, { payload }) => {
        state.loadStates[payload.collectionId] = { status: 'unavailable' };
      });
  },
});

export const syncStatusReducer = slice.reducer;

export const {
  collectionListFailed,
  loadStateChanged,
  loadStateCleared,
  networkChanged,
  reachabilityChanged,
} = slice.actions;
