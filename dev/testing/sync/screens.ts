import { act } from '@testing-library/react-native';

import type { ErrorCode, Schemas } from '@app/api/types';
import type { SaveOptions } from '@app/features/sync/editCommands';
import { saveEdits } from '@app/features/sync/editCommands';
import type { EditDraft } from '@data/edits/types';
import type { TestApp } from '@dev/testing/render';

import { COLLECTION_ID } from './TestDevice';

/** Saves, and waits for the sync attempt that follows. */
export async function saveInApp(
  { runtime }: TestApp,
  drafts: readonly EditDraft[],
  options?: SaveOptions,
): Promise<void> {
  await act(async () => {
    await saveEdits(runtime, COLLECTION_ID, drafts, options);
    await runtime.syncLoop.waitUntilIdle();
  });
}

export function rejectPushes(
  { runtime, services }: TestApp,
  code: ErrorCode,
): void {
  const { epoch, serverTime } = runtime.store.getState().editQueue;
  services.transport.stubRoute('POST /sync', ({ body }) => {
    const { edits } = body as Schemas['PushRequest'];
    const results = edits.map(({ id }) => ({ id, status: 'rejected', code }));
    return { body: { results, epoch, serverTime } };
  });
}
