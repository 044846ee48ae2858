import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@app/services';
import { createStylesHook, metrics } from '@app/theme';

import { IconButton } from '../Button';
import { Text } from '../Text';

export interface StepperProps {
  /** Names the buttons "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  /** Replaces the plain `value`. */
  valueText?: string;
  minimum?: number;
  maximum?: number;
  onStep: (delta: 1 | -1) => void;
}

export function Stepper({
  label,
  value,
  valueText = String(value),
  minimum = 0,
  maximum = Infinity,
  onStep,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();

  function stepBy(delta: 1 | -1): void {
    haptics.playEffect('selection');
    onStep(delta);
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.background} />
      <IconButton
        icon="minus"
        size={18}
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onPress={() => stepBy(-1)}
      />
      <Text
        aria-live="polite"
        variant="form"
        weight="500"
        align="center"
        tabular
        maxFontSizeMultiplier={1.5}
        style={styles.value}
      >
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        size={18}
        label={`Increase ${label}`}
        disabled={value >= maximum}
        onPress={() => stepBy(1)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // The visible shape is shorter than the buttons' touch targets.
  background: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.fill,
  },
  value: { minWidth: 22, marginHorizontal: -4 },
}));
