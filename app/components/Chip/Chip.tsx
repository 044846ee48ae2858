import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import {
  createStylesHook,
  metrics,
  useIsLargeText,
  useTheme,
} from '@app/theme';

import { Icon, type IconName } from '../Icon';
import { MAX_FONT_SCALE } from '../Text';
import { Touchable } from '../Touchable';

export interface ChipProps {
  label: string;
  icon?: IconName;
  /** When defined, the chip is a checkbox. */
  isSelected?: boolean;
  onPress?: () => void;
  /** Adds a cross that removes the chip. */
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
  'aria-label': accessibleLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isCheckbox = isSelected !== undefined;
  const isButton = onPress !== undefined && !isCheckbox;
  const isFilled = isSelected === true || onRemove !== undefined;
  const color = isFilled ? 'onAccent' : 'text';
  const iconName = isSelected ? 'check' : icon;

  const chip = (
    <PaperChip
      compact
      accessibilityRole={isButton ? 'button' : 'text'}
      accessibilityLabel={isButton ? accessibleLabel : undefined}
      icon={
        iconName &&
        (() => (
          <Icon allowFontScaling name={iconName} size={15} color={color} />
        ))
      }
      closeIcon={() => (
        <View style={styles.removeTarget}>
          <Icon name="close" size={14} color={color} />
        </View>
      )}
      closeIconAccessibilityLabel={`Remove ${label}`}
      selectedColor={colors[color]}
      rippleColor={colors.strongFill}
      hitSlop={HIT_SLOP}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={isButton ? () => onPress() : undefined}
      onClose={onRemove && (() => onRemove())}
      style={[
        styles.chip,
        isLargeText && styles.largeChip,
        isFilled && styles.filled,
      ]}
      textStyle={[styles.label, onRemove && styles.removableLabel]}
    >
      {label}
    </PaperChip>
  );

  if (!isCheckbox) {
    return chip;
  }
  // Paper's chip cannot report a checked state.
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={accessibleLabel}
      hitSlop={HIT_SLOP}
      onPress={() => onPress?.()}
      style={styles.checkbox}
    >
      <View aria-hidden style={styles.inert}>
        {chip}
      </View>
    </Touchable>
  );
}

const CHIP_RADIUS = 100;

const useStyles = createStylesHook(colors => ({
  chip: {
    minWidth: metrics.touchTarget,
    maxWidth: 260,
    borderWidth: 0,
    borderRadius: CHIP_RADIUS,
    backgroundColor: colors.strongFill,
  },
  largeChip: { maxWidth: 320 },
  filled: { backgroundColor: colors.accent },
  label: {
    flexGrow: 1,
    marginVertical: 5,
    letterSpacing: 0,
    textAlign: 'center',
  },
  removableLabel: { marginRight: -5 },
  removeTarget: {
    width: metrics.touchTarget - 8,
    height: metrics.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 2,
  },
  checkbox: { borderRadius: CHIP_RADIUS },
  inert: { pointerEvents: 'none' },
}));
