import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { memo, type ReactNode } from 'react';

import { useTheme } from '@app/theme';

import { MAX_FONT_SCALE, type TextColor } from '../Text';

export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
  /** A collection colour name. Takes precedence over `color`. */
  tint?: string;
  /** For a glyph that stands in a line of text. */
  allowFontScaling?: boolean;
}

/** A decorative glyph. The control that contains it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'secondaryText',
  tint,
  allowFontScaling = false,
}: IconProps): ReactNode {
  const { colors, getTint } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      name={name}
      size={size}
      color={tint === undefined ? colors[color] : getTint(tint)}
    />
  );
});
