import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@app/components';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { PhotoLabel } from '@app/features/photos/components/PhotoLabel';
import { type DraftPhoto, isNewPhoto } from '@app/features/photos/draft';
import { useQueuedPhoto } from '@app/features/photos/hooks/useQueuedPhoto';
import { useServices } from '@app/services';
import { createStylesHook, metrics, useTheme } from '@app/theme';

const TILE_SIZE = 80;
const TILE_GAP = 8;

export interface PhotoTileProps {
  photo: DraftPhoto;
  /** Starts at 1. */
  position: number;
  onPress(): void;
  onLongPress(): void;
  onRemove(): void;
}

export function PhotoTile({
  photo,
  position,
  onPress,
  onLongPress,
  onRemove,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const { images } = useServices();
  const hasFailed = useQueuedPhoto(photo.publicId)?.upload.status === 'failed';
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`Photo ${position}${hasFailed ? ', not uploaded' : ''}`}
        accessibilityHint="Shows options to move or remove it"
        delayLongPress={250}
        onPress={onPress}
        onLongPress={onLongPress}
      >
        {isNewPhoto(photo) ? (
          <images.CachedImage
            source={{ uri: photo.temporaryUri }}
            resizeMode="cover"
            style={styles.tile}
          />
        ) : (
          <PhotoImage
            publicId={photo.publicId}
            size="thumbnail"
            style={styles.tile}
          />
        )}
      </Touchable>
      {hasFailed && (
        <PhotoLabel style={[styles.badge, styles.failureBadge]}>
          <Icon name="alert-circle" size={16} color="destructive" />
        </PhotoLabel>
      )}
      <Touchable
        aria-label={`Remove photo ${position}`}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <PhotoLabel style={styles.badge}>
          <Icon name="close" size={16} color="text" />
        </PhotoLabel>
      </Touchable>
    </View>
  );
}

export interface SourceTileProps {
  icon: IconName;
  title: string;
  onPress(): void;
}

export function SourceTile({
  icon,
  title,
  onPress,
}: SourceTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touchable onPress={onPress} style={[styles.tile, styles.emptyTile]}>
        <Icon name={icon} size={26} color="accent" />
        <Text variant="subtitle" color="accent" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Touchable>
    </View>
  );
}

export function PreparingTile(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.cell}>
      <View style={[styles.tile, styles.emptyTile]}>
        <ActivityIndicator
          aria-label="Preparing photo"
          color={colors.secondaryText}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: { paddingVertical: 12, paddingRight: TILE_GAP },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: metrics.tileRadius,
  },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.fill,
  },
  badge: { paddingHorizontal: 3, paddingVertical: 3 },
  failureBadge: { position: 'absolute', left: 4, bottom: 16 },
  // The target extends into the cell's padding, which leaves most of the photo for dragging.
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'flex-end',
    paddingTop: 16,
    paddingRight: TILE_GAP + 4,
    borderRadius: metrics.touchTarget / 2,
  },
}));
