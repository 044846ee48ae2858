import { type ReactNode, useCallback, useRef } from 'react';

import { useShowNotice } from '@app/features/sync/hooks';
import type { EditDraft } from '@data/edits/types';

import {
  SaveProgress,
  type SaveProgressHandle,
} from '../components/selection/SaveProgress';
import { useSaveAction } from './useSaveAction';

/** Resolves to whether the drafts were stored. It never rejects. */
export type BulkSave = (
  drafts: readonly EditDraft[],
  undoMessage: string,
) => Promise<boolean>;

/** Fewer edits are stored before a progress panel could be read. */
const PROGRESS_EDIT_COUNT = 500;

/** Returns the progress panel, which the caller renders, and a stable function that saves one undoable action. */
export function useBulkSave(collectionId: string): [ReactNode, BulkSave] {
  const saveAction = useSaveAction(collectionId);
  const showNotice = useShowNotice();
  const panelRef = useRef<SaveProgressHandle>(null);

  const saveBulk = useCallback<BulkSave>(
    async (drafts, undoMessage) => {
      if (drafts.length === 0) {
        showNotice('Nothing needed changing.');
        return true;
      }
      const onProgress =
        drafts.length >= PROGRESS_EDIT_COUNT
          ? panelRef.current?.setProgress
          : undefined;
      onProgress?.(0);
      const isSaved = await saveAction(drafts, { undoMessage, onProgress });
      onProgress?.(undefined);
      return isSaved;
    },
    [saveAction, showNotice],
  );

  return [<SaveProgress ref={panelRef} />, saveBulk];
}
