import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { typography, useTheme } from '@app/theme';

export type TextColor =
  | 'text'
  | 'secondaryText'
  | 'accent'
  | 'onAccent'
  | 'destructive'
  | 'warning'
  | 'success';

type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: TextStyle['fontWeight'];
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, so that numbers line up in a column. */
  tabular?: boolean;
}

/** Text follows the system's size setting up to this factor. */
export const MAX_FONT_SCALE = 2;

/** As on both platforms, text that is already large grows less. */
const HEADING_FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.4,
  title: 1.5,
  heading: 1.75,
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        HEADING_FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE
      }
      // Unlike `View`, the native `Text` does not read `aria-live`.
      accessibilityLiveRegion={
        textProps['aria-live'] === 'polite' ? 'polite' : undefined
      }
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight !== undefined && { fontWeight: weight },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
