import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice, nanoid } from '@reduxjs/toolkit';

export interface Notice {
  id: string;
  text: string;
  /** The button beside the text: Undo, or a link to the "Not saved" list. */
  action?: 'undo' | 'showNotSaved';
  /** The collection whose loss this notice reports. */
  lostCollectionId?: string;
}

/** The first notice is on screen; the others wait. */
const initialState: Notice[] = [];

const slice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeShown: {
      prepare: (notice: Omit<Notice, 'id'>) => ({
        payload: { ...notice, id: nanoid() },
      }),
      reducer(notices, { payload }: PayloadAction<Notice>) {
        const others = notices.filter(
          ({ text, action }) =>
            text !== payload.text && !(action && action === payload.action),
        );
        // Undo belongs to the action that the user just took, so it does not wait.
        return payload.action === 'undo'
          ? [payload, ...others]
          : [...others, payload];
      },
    },
    /** Removes the notices that have every property of the payload. */
    noticesDismissed(notices, { payload }: PayloadAction<Partial<Notice>>) {
      const properties = Object.entries(payload);
      return notices.filter(notice =>
        properties.some(
          ([key, value]) => notice[key as keyof Notice] !== value,
        ),
      );
    },
  },
});

export const noticesReducer = slice.reducer;

export const { noticeShown, noticesDismissed } = slice.actions;
