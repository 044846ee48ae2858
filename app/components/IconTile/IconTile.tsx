import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, metrics } from '@app/theme';

import { Icon, type IconName } from '../Icon';

export interface IconTileProps {
  icon: IconName;
  /** A collection colour name. */
  tint?: string;
  /** 44 for collections and thumbnails, 36 for containers. */
  size?: number;
}

const GLYPH_RATIO = 0.64;

export const IconTile = memo(function IconTile({
  icon,
  tint = 'gray',
  size = 44,
}: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} tint={tint} size={Math.round(size * GLYPH_RATIO)} />
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.tileRadius,
    backgroundColor: colors.fill,
  },
}));
