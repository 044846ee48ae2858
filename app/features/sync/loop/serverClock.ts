import type { UnknownAction } from '@reduxjs/toolkit';

import type { SyncContext } from '../context';
import { serverClockObserved } from '../state/editQueue';

/** The server's database was restored. The pass must start over with the requeued edits. */
export class EpochChangedError extends Error {
  override readonly name = 'EpochChangedError';
}

/**
 * Returns the action that records a response's clock, for the caller to commit.
 * A response from another epoch is unusable: it is recorded at once, and the function throws.
 */
export async function checkServerClock(
  { queueWriter, services, store }: SyncContext,
  { epoch, serverTime }: { epoch: string; serverTime: number },
): Promise<UnknownAction> {
  const deviceTime = services.clock.now();
  const action = serverClockObserved({ epoch, serverTime, deviceTime });
  const knownEpoch = store.getState().editQueue.epoch;
  if (knownEpoch !== epoch) {
    await queueWriter.commit(action);
    if (knownEpoch !== null) {
      throw new EpochChangedError(`Epoch ${knownEpoch} changed to ${epoch}`);
    }
  }
  return action;
}
