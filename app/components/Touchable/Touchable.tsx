import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStylesHook, useTheme } from '@app/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The pressed state: rows take a `highlight`, buttons `fade`. Android shows a ripple for both. */
  feedback?: 'highlight' | 'fade';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  feedback = 'fade',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const hasRipple = Platform.OS === 'android';
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.strongFill, foreground: true }}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        hasRipple ? styles.rippleBounds : pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  rippleBounds: { overflow: 'hidden' },
  highlight: { backgroundColor: colors.strongFill },
  fade: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
}));
