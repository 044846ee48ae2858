import type { EditQueue, Replica } from '../types';
import { countEdits } from './chunks';

/**
 * Returns the timestamp of a new edit: later than each value that the device
 * has seen and each edit that it has queued, whatever `deviceTime` is.
 * Applied edits are covered by `queue.serverTime`, to which the server clamped them.
 */
export function getNextTimestamp(
  queue: EditQueue,
  replica: Replica | undefined,
  deviceTime: number,
): number {
  let latestTime = Math.max(queue.serverTime, replica?.serverTime ?? 0);
  for (const chunk of queue.chunks) {
    if (countEdits(chunk).pendingCount > 0) {
      const lastEdit = chunk.edits[chunk.edits.length - 1];
      latestTime = Math.max(latestTime, lastEdit?.timestamp ?? 0);
    }
  }
  return Math.max(Math.round(deviceTime + queue.clockOffset), latestTime + 1);
}
