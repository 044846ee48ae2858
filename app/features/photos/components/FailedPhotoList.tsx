import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '@app/api/errors';
import { Button, Card, Row, useDialogs } from '@app/components';
import { CoverTile } from '@app/features/photos/components/CoverTile';
import {
  canRetryFailure,
  getFailureText,
} from '@app/features/photos/failureText';
import { useSharePhoto } from '@app/features/photos/hooks/useSharePhoto';
import type { QueuedPhoto, UploadFailure } from '@app/features/photos/slice';
import { useCollectionContent, useShowNotice } from '@app/features/sync/hooks';
import { useAppSelector } from '@app/redux/hooks';
import { useRuntime } from '@app/redux/RuntimeProvider';
import { getItem } from '@data/shards';

interface FailedPhotoRowProps {
  photo: QueuedPhoto;
  failure: UploadFailure;
  showsItemName: boolean;
  onRetry(): void;
  onShare(): void;
  onRemove(): void;
}

function FailedPhotoRow({
  photo,
  failure,
  showsItemName,
  onRetry,
  onShare,
  onRemove,
}: FailedPhotoRowProps): ReactNode {
  const content = useCollectionContent(photo.collectionId);
  const item = content && getItem(content, photo.itemId);
  return (
    <Row
      leading={<CoverTile photoIds={[photo.publicId]} icon="image-outline" />}
      title={showsItemName && item ? item.name : 'Photo not uploaded'}
      subtitle={getFailureText(failure)}
    >
      <View style={styles.actions}>
        {canRetryFailure(failure) && (
          <Button
            title="Try again"
            variant="secondary"
            size="small"
            onPress={onRetry}
          />
        )}
        {/* A camera photo exists nowhere else, so the user can take a copy before removing it. */}
        {failure !== 'file_missing' && (
          <Button
            title="Share"
            variant="secondary"
            size="small"
            onPress={onShare}
          />
        )}
        <Button
          title="Remove"
          variant="secondary"
          size="small"
          onPress={onRemove}
        />
      </View>
    </Row>
  );
}

/** The photos that the server refused: those of one item, or all when `itemId` is absent. */
export function FailedPhotoList({ itemId }: { itemId?: string }): ReactNode {
  const { photoQueue } = useRuntime();
  const { confirm } = useDialogs();
  const sharePhoto = useSharePhoto();
  const showNotice = useShowNotice();
  const queue = useAppSelector(state => state.photoQueue);

  function showError(error: unknown): void {
    showNotice(getErrorText(error));
  }

  async function removePhoto(publicId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      message: "It was never uploaded, so it can't be restored.",
      confirmTitle: 'Remove photo',
      isDestructive: true,
    });
    if (isConfirmed) {
      await photoQueue.discardFailedPhoto(publicId).catch(showError);
    }
  }

  const rows = queue.flatMap(photo =>
    photo.upload.status === 'failed' && (!itemId || photo.itemId === itemId) ? (
      <FailedPhotoRow
        key={photo.publicId}
        photo={photo}
        failure={photo.upload.failure}
        showsItemName={!itemId}
        onRetry={() =>
          void photoQueue.retryFailedPhoto(photo.publicId).catch(showError)
        }
        onShare={() =>
          void sharePhoto(photo.publicId, 'Photo').catch(showError)
        }
        onRemove={() => void removePhoto(photo.publicId)}
      />
    ) : (
      []
    ),
  );
  if (rows.length === 0) {
    return null;
  }
  return <Card title={itemId ? undefined : 'Photos not uploaded'}>{rows}</Card>;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginVertical: 6,
  },
});
