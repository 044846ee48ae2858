import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStylesHook } from '@app/theme';

import { Row } from '../Row';

export interface SwitchRowProps {
  label: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it is one large target and one accessibility element. */
export function SwitchRow({
  label,
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      variant="form"
      title={label}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration: 160,
              },
            ]}
          />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: 51,
    height: 31,
    marginRight: -4,
    padding: 2,
    borderRadius: 16,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: colors.switchThumb,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
}));
