import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';

import { useTheme } from '@app/theme';

import type { TextColor } from '../Text';

export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
  /** A collection colour name. Takes precedence over `color`. */
  tint?: string;
}

/** A decorative glyph. The control that contains it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'secondaryText',
  tint,
}: IconProps): ReactNode {
  const { colors, getTint } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tint === undefined ? colors[color] : getTint(tint)}
    />
  );
}
