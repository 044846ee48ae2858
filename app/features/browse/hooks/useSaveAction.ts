import { useCallback } from 'react';

import type { SaveOptions } from '@app/features/sync/editCommands';
import { useSaveEdits, useShowNotice } from '@app/features/sync/hooks';
import type { EditDraft } from '@data/edits/types';

/** Resolves to whether the drafts were stored. It never rejects. */
export type SaveAction = (
  drafts: readonly EditDraft[],
  options?: SaveOptions,
) => Promise<boolean>;

/** For an action that has no form to show an error in: a failure becomes a notice. */
export function useSaveAction(collectionId: string): SaveAction {
  const saveEdits = useSaveEdits();
  const showNotice = useShowNotice();
  return useCallback(
    async (drafts, options) => {
      try {
        await saveEdits(collectionId, drafts, options);
        return true;
      } catch {
        showNotice("Couldn't save that change. Please try again.");
        return false;
      }
    },
    [collectionId, saveEdits, showNotice],
  );
}
