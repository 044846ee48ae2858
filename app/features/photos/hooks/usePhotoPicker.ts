import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PhotoDraft } from '@app/features/photos/hooks/usePhotoDraft';
import { type PhotoPickResult, useServices } from '@app/services';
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

function describeUnreadablePhotos(count: number): Problem {
  const subject = count === 1 ? 'One photo' : `${count} photos`;
  return count > 0
    ? { error: `${subject} couldn't be read. Try another.` }
    : {};
}

/** Opens the camera or the library, and adds the result to `draft`. */
export function usePhotoPicker(draft: PhotoDraft): PhotoPickerState {
  const { cameraRecovery, clock, crashReporter, photoPicker } = useServices();
  const [problem, setProblem] = useState<Problem>({});
  const isPicking = useRef(false);
  const remainingCount =
    LIMITS.photosPerItem - draft.photos.length - draft.preparingCount;

  async function addImages(uris: readonly string[]): Promise<Problem> {
    return describeUnreadablePhotos(await draft.addImages(uris));
  }

  async function recoverPhoto(cameraOpenedAt: number): Promise<void> {
    const uri = await cameraRecovery
      .findPhotoUri(cameraOpenedAt)
      .finally(() => draft.setCameraOpenedAt(undefined));
    if (uri !== null) {
      setProblem(await addImages([uri]));
    }
  }

  const recoverInterruptedPhoto = useEffectEvent(() => {
    if (draft.cameraOpenedAt !== undefined) {
      recoverPhoto(draft.cameraOpenedAt).catch(error =>
        crashReporter.captureError(error, { source: 'camera' }),
      );
    }
  });
  useEffect(() => recoverInterruptedPhoto(), []);

  function takePhoto(): Promise<PhotoPickResult> {
    draft.setCameraOpenedAt(clock.now());
    return photoPicker
      .takePhoto()
      .finally(() => draft.setCameraOpenedAt(undefined));
  }

  async function addFromSource(source: PhotoSource): Promise<Problem> {
    const result = await (
      source === 'camera'
        ? takePhoto()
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
      case 'picked':
        return addImages(result.photos.map(photo => photo.uri));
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
