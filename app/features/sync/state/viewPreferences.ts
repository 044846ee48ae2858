import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

import type { ItemSort } from '@data/sorting';
import { DEFAULT_SORT } from '@data/sorting';

import { collectionRemoved } from './actions';

export interface ViewPreferences {
  sort: ItemSort;
  layout: 'list' | 'grid';
  /** The readers for whom this user has dismissed the offer to let them edit. */
  reviewedMemberIds: string[];
}

export const DEFAULT_VIEW_PREFERENCES: ViewPreferences = {
  sort: DEFAULT_SORT,
  layout: 'list',
  reviewedMemberIds: [],
};

/** Keyed by collection ID. */
const initialState: Record<string, ViewPreferences> = {};

const slice = createSlice({
  name: 'viewPreferences',
  initialState,
  reducers: {
    viewPreferencesChanged(
      state,
      {
        payload: { collectionId, changes },
      }: PayloadAction<{
        collectionId: string;
        changes: Partial<ViewPreferences>;
      }>,
    ) {
      const current = state[collectionId] ?? DEFAULT_VIEW_PREFERENCES;
      state[collectionId] = { ...current, ...changes };
    },
  },
  extraReducers: builder => {
    builder.addCase(collectionRemoved, (state, { payload }) => {
      delete state[payload.collectionId];
    });
  },
});

export const viewPreferencesReducer = slice.reducer;

export const { viewPreferencesChanged } = slice.actions;
