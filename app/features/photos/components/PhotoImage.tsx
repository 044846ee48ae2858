import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@app/components';
import { useQueuedPhoto } from '@app/features/photos/hooks/useQueuedPhoto';
import { createMediaUrl, type PhotoSize } from '@app/features/photos/mediaUrl';
import { useSession } from '@app/features/session/hooks';
import { useIsOnline } from '@app/features/sync/hooks';
import { useServices } from '@app/services';
import { createStylesHook } from '@app/theme';

export interface PhotoImageProps {
  publicId: string;
  size: PhotoSize;
  resizeMode?: 'cover' | 'contain';
  /** Without a label, the image is decorative. */
  label?: string;
  /** Shown when neither the server nor the cache has the photo. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A photo from its queued file, the image cache or the server. A missing original falls back to the thumbnail. */
export function PhotoImage(props: PhotoImageProps): ReactNode {
  const {
    publicId,
    size,
    resizeMode = 'cover',
    label,
    fallback,
    style,
  } = props;
  const styles = useStyles();
  const { files, images, transport } = useServices();
  const { getAuthHeaders } = useSession();
  const isOnline = useIsOnline();
  const queuedPhoto = useQueuedPhoto(publicId);
  const [failedAttempt, setFailedAttempt] = useState<string>();

  const source = queuedPhoto
    ? { uri: `${files.documentsUri}/${queuedPhoto.path}` }
    : {
        uri: createMediaUrl(transport.serverUrl, publicId, size),
        headers: getAuthHeaders(),
      };
  // A reconnection or a recycled row starts a new attempt.
  const attempt = `${source.uri} ${isOnline}`;
  const hasFailed = failedAttempt === attempt;

  if (hasFailed && size === 'original') {
    return <PhotoImage {...props} size="thumbnail" resizeMode="contain" />;
  }
  return (
    <View style={[styles.frame, style]}>
      {hasFailed ? (
        (fallback ?? <Icon name="image-off-outline" size={16} />)
      ) : (
        <images.CachedImage
          source={source}
          resizeMode={resizeMode}
          accessibilityLabel={label}
          onLoad={() => setFailedAttempt(undefined)}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
