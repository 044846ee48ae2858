import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row } from '../Row';

export interface SwitchRowProps {
  label: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one accessibility element. */
export function SwitchRow({
  label,
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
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
        <View aria-hidden style={styles.inert}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
