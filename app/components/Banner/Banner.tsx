import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { createStylesHook, metrics } from '@app/theme';

import { Button, IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface BannerProps {
  icon: IconName;
  message: string;
  tone?: 'neutral' | 'accent' | 'warning' | 'destructive';
  action?: { title: string; onPress: () => void; isBusy?: boolean };
  onDismiss?: () => void;
}

/** A short notice above a screen's content. */
export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(tone === 'destructive' ? message : undefined);
  const color = tone === 'neutral' ? 'secondaryText' : tone;
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={19} color={color} />
      <Text
        role={tone === 'destructive' ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        color={tone === 'accent' ? 'text' : color}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          variant="secondary"
          size="small"
          style={styles.action}
        />
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color="secondaryText"
          size={18}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: metrics.margin,
    marginBottom: metrics.margin,
    paddingHorizontal: 12,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingVertical: 11, lineHeight: 18 },
  action: { maxWidth: '45%', marginVertical: 8 },
  dismiss: { marginLeft: -8, marginRight: -12 },
}));
