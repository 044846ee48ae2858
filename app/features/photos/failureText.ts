import type { UploadFailure } from '@app/features/photos/slice';
import { LIMITS } from '@data/limits';

const FAILURES: Record<UploadFailure, { text: string; canRetry: boolean }> = {
  forbidden: {
    text: 'You no longer have permission to add photos here.',
    canRetry: true,
  },
  too_many: {
    text: `This item already has ${LIMITS.photosPerItem} photos. Remove one, then try again.`,
    canRetry: true,
  },
  item_missing: {
    text: 'Its item is no longer available.',
    canRetry: true,
  },
  too_large: { text: 'This photo is too large.', canRetry: true },
  unsupported: { text: "This photo can't be read.", canRetry: false },
  file_missing: {
    text: 'This photo is no longer on this device.',
    canRetry: false,
  },
};

export function getFailureText(failure: UploadFailure): string {
  return FAILURES[failure].text;
}

/** Whether the same upload can succeed after a change on the server. */
export function canRetryFailure(failure: UploadFailure): boolean {
  return FAILURES[failure].canRetry;
}
