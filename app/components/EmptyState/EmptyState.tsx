import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics } from '@app/theme';

import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

export interface EmptyStateProps {
  icon?: IconName;
  /** A collection colour name for the icon. */
  tint?: string;
  /** Replaces the icon's tile. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** Large buttons, stacked under the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tint = 'blue',
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.illustration}>
        {illustration ??
          (icon && <IconTile icon={icon} tint={tint} size={76} />)}
      </View>
      <Text
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

export interface ErrorStateProps {
  icon?: IconName;
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  icon = 'alert-circle-outline',
  title = 'Something went wrong',
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={icon} tint="gray" title={title} message={message}>
      <Button title="Retry" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    paddingHorizontal: metrics.margin,
    paddingTop: 20,
    paddingBottom: metrics.cardGap,
  },
  illustration: { alignItems: 'center', marginBottom: 18 },
  title: { fontSize: 22 },
  message: { marginTop: 8, marginHorizontal: metrics.margin, lineHeight: 22 },
  buttons: { marginTop: 22, gap: 12 },
});
