import { type ReactNode, useCallback, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { metrics } from '@app/theme';

import { InlineError } from '../InlineError';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { CardCell } from './CardCell';
import { CardErrorContext, type RegisterError } from './cardErrors';

export interface CardProps {
  /** A small section header above the card. */
  title?: string;
  footer?: string;
  /** An error about the whole card. Input rows add their own. */
  error?: string;
  /** Pads content that is not made of rows. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  footer,
  error,
  padded = false,
  style,
  children,
}: CardProps): ReactNode {
  const [rowErrors, setRowErrors] = useState<{ message: string }[]>([]);
  const registerError = useCallback<RegisterError>(message => {
    const rowError = { message };
    setRowErrors(current => [...current, rowError]);
    return () =>
      setRowErrors(current => current.filter(other => other !== rowError));
  }, []);
  const messages = new Set(rowErrors.map(({ message }) => message));
  if (error) {
    messages.add(error);
  }

  return (
    <View style={[styles.card, style]}>
      {title !== undefined && <SectionHeader title={title} />}
      <CardErrorContext value={registerError}>
        <CardCell isFirst isLast>
          {padded ? <View style={styles.padded}>{children}</View> : children}
        </CardCell>
      </CardErrorContext>
      <View style={styles.errors}>
        {[...messages].map(message => (
          <InlineError key={message} message={message} />
        ))}
      </View>
      {footer ? <CardFooter>{footer}</CardFooter> : null}
    </View>
  );
}

/** The note under a card, or under the last `CardCell` of a list. */
export function CardFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" style={styles.footer}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: metrics.cardGap },
  padded: { paddingHorizontal: metrics.margin, paddingVertical: 12 },
  errors: { marginHorizontal: metrics.margin * 2 },
  footer: {
    marginHorizontal: metrics.margin * 2,
    marginTop: 8,
    lineHeight: 18,
  },
});
