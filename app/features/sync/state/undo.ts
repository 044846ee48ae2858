/** A plain reducer: Immer would freeze every item of `contentBefore`. */
import type { UnknownAction } from '@reduxjs/toolkit';
import { createAction } from '@reduxjs/toolkit';

import type { EditDraft } from '@data/edits/types';
import type { CollectionContent } from '@data/model';

import { collectionRemoved } from './actions';

export interface UndoableAction {
  collectionId: string;
  message: string;
  drafts: readonly EditDraft[];
  contentBefore: CollectionContent;
}

export const undoableActionChanged = createAction<UndoableAction | null>(
  'undo/undoableActionChanged',
);

export function undoReducer(
  undoableAction: UndoableAction | null = null,
  action: UnknownAction,
): UndoableAction | null {
  if (undoableActionChanged.match(action)) {
    return action.payload;
  }
  if (
    collectionRemoved.match(action) &&
    action.payload.collectionId === undoableAction?.collectionId
  ) {
    return null;
  }
  return undoableAction;
}
