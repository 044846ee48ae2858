import { ApiError } from '@app/api/errors';
import { createMediaUrl } from '@app/features/photos/mediaUrl';
import { useRuntime } from '@app/redux/RuntimeProvider';
import { useServices } from '@app/services';
import { prepareSharedFileUri } from '@app/services/sharedFiles';

/** Returns a function that opens the share sheet for a queued or an uploaded photo. `title` names the file. */
export function useSharePhoto(): (
  publicId: string,
  title: string,
) => Promise<void> {
  const services = useServices();
  const { session, store } = useRuntime();
  const { files, sharing, transport } = services;

  async function downloadPhoto(
    publicId: string,
    destinationUri: string,
  ): Promise<void> {
    const { status } = await files
      .downloadFile({
        url: createMediaUrl(transport.serverUrl, publicId, 'original'),
        headers: session.getAuthHeaders(),
        destinationUri,
      })
      .catch(() => {
        throw new ApiError('unreachable');
      });
    if (status !== 200) {
      throw new ApiError(status === 404 ? 'not_found' : 'unavailable', status);
    }
  }

  return async (publicId, title) => {
    const uri = await prepareSharedFileUri(services, title, 'jpg');
    const queuedPhoto = store
      .getState()
      .photoQueue.find(photo => photo.publicId === publicId);
    if (queuedPhoto) {
      await files.copyFile(`${files.documentsUri}/${queuedPhoto.path}`, uri);
    } else {
      await downloadPhoto(publicId, uri);
    }
    await sharing.shareFile({ uri, mimeType: 'image/jpeg' });
  };
}
