import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconTileProps } from '@app/components';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { MAX_COVER_PHOTO_COUNT } from '@app/features/photos/covers';
import { metrics } from '@app/theme';

export interface CoverTileProps extends IconTileProps {
  photoIds: readonly string[];
}

/** Splits 1 to 4 photos into one or two columns. The right one takes the odd photo. */
function splitIntoColumns(photoIds: readonly string[]): string[][] {
  const leftCount = Math.floor(photoIds.length / 2);
  return [photoIds.slice(0, leftCount), photoIds.slice(leftCount)].filter(
    column => column.length > 0,
  );
}

/** A mosaic of up to four photos, or the glyph when there are none. */
export function CoverTile({
  photoIds,
  size = 44,
  ...iconProps
}: CoverTileProps): ReactNode {
  if (photoIds.length === 0) {
    return <IconTile {...iconProps} size={size} />;
  }
  const columns = splitIntoColumns(photoIds.slice(0, MAX_COVER_PHOTO_COUNT));
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      {columns.map((column, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {column.map(publicId => (
            <PhotoImage
              key={publicId}
              publicId={publicId}
              size="thumbnail"
              style={styles.photo}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderRadius: metrics.tileRadius,
  },
  column: { flex: 1, gap: 1 },
  photo: { flex: 1 },
});
