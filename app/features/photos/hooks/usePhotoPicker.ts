import { useRef, useState } from 'react';

import type { PhotoDraft } from '@app/features/photos/hooks/usePhotoDraft';
import { useServices } from '@app/services';
import { LIMITS } from '@data/limits';

export type PhotoSource = 'camera' | 'library';

export interface PhotoPickerState {
  remainingCount: number;
  /** The source whose permission the latest attempt lacked. */
  deniedSource?: PhotoSource;
  error?: string;
  pickPhotos(source: PhotoSource): Promise<void>;
}

const UNAVAILABLE_TEXT: Record<PhotoSource, string> = {
  camera: "The camera isn't available. Choose a photo from your library.",
  library: "Your photo library isn't available. Please try again.",
};

type Problem = Pick<PhotoPickerState, 'deniedSource' | 'error'>;

function describeSkippedPhotos(
  unreadableCount: number,
  excessCount: number,
): string | undefined {
  if (unreadableCount > 0) {
    const subject =
      unreadableCount === 1 ? 'One photo' : `${unreadableCount} photos`;
    return `${subject} couldn't be read. Try another.`;
  }
  return excessCount > 0
    ? `An item holds up to ${LIMITS.photosPerItem} photos, so the rest were left out.`
    : undefined;
}

/** Opens the camera or the library, and adds the result to `draft`. */
export function usePhotoPicker(draft: PhotoDraft): PhotoPickerState {
  const { crashReporter, photoPicker } = useServices();
  const [problem, setProblem] = useState<Problem>({});
  const isPicking = useRef(false);
  const remainingCount =
    LIMITS.photosPerItem - draft.photos.length - draft.preparingCount;

  async function addFromSource(source: PhotoSource): Promise<Problem> {
    const result = await (
      source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.choosePhotos(remainingCount)
    ).finally(() => {
      isPicking.current = false;
    });
    switch (result.status) {
      case 'cancelled':
        return {};
      case 'denied':
        return { deniedSource: source };
      case 'unavailable':
        return { error: UNAVAILABLE_TEXT[source] };
      case 'picked': {
        // Some Android pickers ignore the selection limit.
        const images = result.photos.slice(0, remainingCount);
        const excessCount = result.photos.length - images.length;
        const unreadableCount = await draft.addImages(images);
        return { error: describeSkippedPhotos(unreadableCount, excessCount) };
      }
    }
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    if (isPicking.current) {
      return;
    }
    isPicking.current = true;
    setProblem({});
    try {
      setProblem(await addFromSource(source));
    } catch (error) {
      crashReporter.captureError(error, { source });
      setProblem({ error: UNAVAILABLE_TEXT[source] });
    }
  }

  return { ...problem, remainingCount, pickPhotos };
}
