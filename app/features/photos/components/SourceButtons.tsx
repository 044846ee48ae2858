import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@app/components';
import { SourceTile } from '@app/features/photos/components/StripTiles';
import type { PhotoSource } from '@app/features/photos/hooks/usePhotoPicker';
import { metrics } from '@app/theme';

const SOURCES = [
  { source: 'camera', title: 'Camera', icon: 'camera-outline' },
  { source: 'library', title: 'Library', icon: 'image-outline' },
] as const;

export interface SourceButtonsProps {
  /** `tiles` stands in for an empty strip. `buttons` stays in reach however long the strip is. */
  layout: 'tiles' | 'buttons';
  onPick(source: PhotoSource): void;
}

export function SourceButtons({
  layout,
  onPick,
}: SourceButtonsProps): ReactNode {
  return (
    <View style={[styles.row, layout === 'buttons' && styles.buttons]}>
      {SOURCES.map(({ source, ...appearance }) =>
        layout === 'tiles' ? (
          <SourceTile
            key={source}
            {...appearance}
            onPress={() => onPick(source)}
          />
        ) : (
          <Button
            key={source}
            {...appearance}
            variant="secondary"
            size="small"
            onPress={() => onPick(source)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: metrics.margin,
  },
  buttons: { gap: 8, paddingBottom: 12 },
});
