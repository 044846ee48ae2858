import { type ReactNode, useCallback, useState } from 'react';

import { useShowNotice } from '@app/features/sync/hooks';
import type { EditDraft } from '@data/edits/types';

import { SaveProgress } from '../components/SaveProgress';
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
  const [progress, setProgress] = useState<number>();

  const saveBulk = useCallback<BulkSave>(
    async (drafts, undoMessage) => {
      if (drafts.length === 0) {
        showNotice('Nothing needed changing.');
        return true;
      }
      const onProgress =
        drafts.length >= PROGRESS_EDIT_COUNT ? setProgress : undefined;
      onProgress?.(0);
      const isSaved = await saveAction(drafts, { undoMessage, onProgress });
      setProgress(undefined);
      return isSaved;
    },
    [saveAction, showNotice],
  );

  return [
    progress !== undefined && <SaveProgress progress={progress} />,
    saveBulk,
  ];
}
