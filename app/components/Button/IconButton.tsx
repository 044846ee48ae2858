import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { metrics } from '@app/theme';

import { Icon, type IconName } from '../Icon';
import type { TextColor } from '../Text';
import { Touchable } from '../Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: TextColor;
  /** The glyph's size. The target is always 44. */
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  size = 26,
  disabled,
  style,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    borderRadius: metrics.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
