import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@app/components';
import type { PhotoSource } from '@app/features/photos/hooks/usePhotoPicker';
import { useServices } from '@app/services';
import { metrics } from '@app/theme';

const NOTICES: Record<PhotoSource, { title: string; message: string }> = {
  camera: {
    title: 'Camera access is off',
    message:
      'To take photos of your items, allow Stowbook to use the camera in Settings. You can still choose photos from your library.',
  },
  library: {
    title: 'Photo access is off',
    message:
      'To choose photos of your items, allow Stowbook to use your photos in Settings. You can still take a new one.',
  },
};

export function PermissionNotice({
  source,
}: {
  source: PhotoSource;
}): ReactNode {
  const { crashReporter, systemSettings } = useServices();
  const { title, message } = NOTICES[source];
  return (
    <View role="alert" style={styles.notice}>
      <Text weight="600">{title}</Text>
      <Text variant="caption" color="secondaryText" style={styles.message}>
        {message}
      </Text>
      <Button
        title="Open settings"
        variant="secondary"
        size="small"
        onPress={() =>
          void systemSettings
            .openSettings()
            .catch(error => crashReporter.captureError(error))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    gap: 4,
    paddingHorizontal: metrics.margin,
    paddingBottom: 14,
  },
  message: { marginBottom: 6, lineHeight: 18 },
});
