import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressBar, Text } from '@app/components';
import { PhotoLabel } from '@app/features/photos/components/PhotoLabel';
import { useQueuedPhoto } from '@app/features/photos/hooks/useQueuedPhoto';
import { useAppSelector } from '@app/redux/hooks';

/** A label over a photo that the server does not have yet. */
export function UploadStatus({ publicId }: { publicId: string }): ReactNode {
  const status = useQueuedPhoto(publicId)?.upload.status;
  const fraction = useAppSelector(({ uploadProgress }) =>
    uploadProgress?.publicId === publicId ? uploadProgress.fraction : undefined,
  );

  if (status === 'failed') {
    return (
      <PhotoLabel>
        <Icon name="alert-circle" size={16} color="destructive" />
        <Text variant="subtitle">Not uploaded</Text>
      </PhotoLabel>
    );
  }
  if (status !== 'pending') {
    return null;
  }
  return (
    <PhotoLabel>
      <Icon name="cloud-upload-outline" size={16} color="text" />
      <Text variant="subtitle">
        {fraction === undefined ? 'Waiting to upload' : 'Uploading'}
      </Text>
      {fraction !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label="Uploading photo" progress={fraction} />
        </View>
      )}
    </PhotoLabel>
  );
}

const styles = StyleSheet.create({
  progress: { width: 64 },
});
