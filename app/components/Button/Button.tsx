import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStylesHook, metrics, useTheme } from '@app/theme';

import { Icon, type IconName } from '../Icon';
import { Text, type TextColor } from '../Text';
import { Touchable } from '../Touchable';

export interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain' | 'destructive';
  /** `large` is 50 high; `small` is 32 high, for section headers and rows. */
  size?: 'large' | 'small';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const TITLE_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  destructive: 'onAccent',
} satisfies Record<string, TextColor>;

const SMALL_HIT_SLOP = { top: 6, bottom: 6 };

export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled,
  isBusy = false,
  'aria-label': label = title,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = TITLE_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      hitSlop={isLarge ? undefined : SMALL_HIT_SLOP}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && (
        <Icon
          allowFontScaling
          name={icon}
          size={isLarge ? 20 : 16}
          color={color}
        />
      )}
      <Text
        variant={isLarge ? 'headline' : 'callout'}
        weight={isLarge ? '600' : '500'}
        color={color}
        align="center"
        numberOfLines={isLarge ? undefined : 1}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: metrics.touchTarget,
    maxWidth: '100%',
    borderRadius: metrics.cardRadius,
  },
  large: { minHeight: 50, gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  small: { minHeight: 32, gap: 4, paddingHorizontal: 10, paddingVertical: 4 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.fill },
  plain: {},
  destructive: { backgroundColor: colors.destructive },
  title: { flexShrink: 1 },
}));
