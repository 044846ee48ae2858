import { useCallback } from 'react';

import { useAppSelector } from '@app/redux/hooks';
import { useRuntime } from '@app/redux/RuntimeProvider';
import type { EditDraft } from '@data/edits/types';

import type { SaveOptions } from '../editCommands';
import { saveEdits, undoLatestAction } from '../editCommands';

export type SaveEdits = (
  collectionId: string,
  drafts: readonly EditDraft[],
  options?: SaveOptions,
) => Promise<void>;

/** The returned function resolves once all drafts are stored. When it rejects, none is queued. */
export function useSaveEdits(): SaveEdits {
  const runtime = useRuntime();
  return useCallback(
    (collectionId, drafts, options) =>
      saveEdits(runtime, collectionId, drafts, options),
    [runtime],
  );
}

export interface Undo {
  /** The `undoMessage` of the latest undoable action; `null` when there is none. */
  message: string | null;
  undo(): Promise<void>;
}

export function useUndo(): Undo {
  const runtime = useRuntime();
  const message = useAppSelector(state => state.undo?.message ?? null);
  const undo = useCallback(() => undoLatestAction(runtime), [runtime]);
  return { message, undo };
}
