import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useIsTablet } from '@app/hooks/useIsTablet';
import { createStylesHook, metrics, useIsLargeText } from '@app/theme';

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
  const isLargeText = useIsLargeText();
  const isTablet = useIsTablet();
  useAnnouncement(tone === 'destructive' ? message : undefined);
  const color = tone === 'neutral' ? 'secondaryText' : tone;
  // Beside the message, the action would leave it too narrow a column.
  const isActionBelow = !isTablet && (isLargeText || onDismiss !== undefined);
  const actionButton = action && (
    <Button
      {...action}
      variant="secondary"
      size="small"
      style={isActionBelow ? styles.actionBelow : styles.actionBeside}
    />
  );
  return (
    <View style={styles.banner}>
      <View style={styles.line}>
        <Icon name={icon} size={ICON_SIZE} color={color} />
        <Text
          role={tone === 'destructive' ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={tone === 'accent' ? 'text' : color}
          style={styles.message}
        >
          {message}
        </Text>
        {!isActionBelow && actionButton}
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
      {isActionBelow && actionButton}
    </View>
  );
}

const ICON_SIZE = 19;
const GAP = 8;

const useStyles = createStylesHook(colors => ({
  banner: {
    marginHorizontal: metrics.margin,
    marginBottom: metrics.margin,
    paddingHorizontal: 12,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  message: { flex: 1, paddingVertical: 11, lineHeight: 18 },
  actionBeside: { maxWidth: '45%', marginVertical: 8 },
  actionBelow: {
    alignSelf: 'flex-start',
    marginLeft: ICON_SIZE + GAP,
    marginTop: -3,
    marginBottom: 12,
  },
  dismiss: { marginLeft: -GAP, marginRight: -12 },
}));
