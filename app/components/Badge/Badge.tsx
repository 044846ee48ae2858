import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme';

import { Text } from '../Text';

const TONES = {
  neutral: { text: 'secondaryText', fill: 'fill' },
  accent: { text: 'accent', fill: 'accentFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  destructive: { text: 'destructive', fill: 'destructiveFill' },
  success: { text: 'success', fill: 'successFill' },
} as const;

export type Tone = keyof typeof TONES;

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text
        variant="badge"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 3.5, borderRadius: 4 },
  label: { textTransform: 'uppercase' },
});
