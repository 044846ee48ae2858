import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, metrics } from '@app/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ChipProps {
  label: string;
  icon?: IconName;
  /** When defined, the chip is a checkbox. */
  isSelected?: boolean;
  onPress?: () => void;
  /** Adds a cross; pressing the chip then removes it. */
  onRemove?: () => void;
  'aria-label'?: string;
}

const HIT_SLOP = { top: 7, bottom: 7 };

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  onRemove,
  'aria-label': accessibleLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isFilled = isSelected === true || onRemove !== undefined;
  const color = isFilled ? 'onAccent' : 'text';
  const leadingIcon = isSelected ? 'check' : icon;
  const handlePress = onRemove ?? onPress;
  const style = [styles.chip, isFilled && styles.filled];
  const content = (
    <>
      {leadingIcon && <Icon name={leadingIcon} size={15} color={color} />}
      <Text weight="500" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {onRemove && <Icon name="close" size={14} color={color} />}
    </>
  );

  if (!handlePress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibleLabel ?? (onRemove ? `Remove ${label}` : label)}
      hitSlop={HIT_SLOP}
      onPress={() => handlePress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 30,
    minWidth: metrics.touchTarget,
    maxWidth: 260,
    paddingHorizontal: 12,
    borderRadius: 100,
    backgroundColor: colors.strongFill,
  },
  filled: { backgroundColor: colors.accent },
  label: { flexShrink: 1, fontSize: 14 },
}));
