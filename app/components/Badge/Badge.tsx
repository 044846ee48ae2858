import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';

import { typography, useTheme } from '@app/theme';

const TONES = {
  neutral: { text: 'secondaryText', fill: 'fill' },
  accent: { text: 'accent', fill: 'accentFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  destructive: { text: 'destructive', fill: 'destructiveFill' },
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
    <PaperBadge
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      style={[
        styles.badge,
        { color: colors[text], backgroundColor: colors[fill] },
      ]}
    >
      {label}
    </PaperBadge>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...typography.badge,
    alignSelf: 'auto',
    height: 'auto',
    lineHeight: 14,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 4,
    textTransform: 'uppercase',
  },
});
