import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics } from '@app/theme';

import { Icon } from '../Icon';
import { Text, type TextColor } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { RowBody } from './RowBody';

export interface RowProps extends Omit<
  TouchableProps,
  'children' | 'style' | 'feedback'
> {
  /** A string, or nested `Text` elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** Secondary text on the right. */
  value?: string;
  /** A tile or an icon. */
  leading?: ReactNode;
  /** Static content on the right, such as a badge. */
  trailing?: ReactNode;
  /** A control on the right. It sits outside the row's own touch target. */
  accessory?: ReactNode;
  chevron?: boolean;
  titleColor?: TextColor;
  /** 0 removes the limit. */
  titleLines?: number;
  /** `form` uses the larger text of editors and detail screens. */
  variant?: 'body' | 'form';
  /** Extra lines under the subtitle. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  value,
  leading,
  trailing,
  accessory,
  chevron = false,
  titleColor,
  titleLines = 2,
  variant = 'body',
  children,
  ...touchableProps
}: RowProps): ReactNode {
  const content = (
    <>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <RowBody
        inset={!leading}
        style={[styles.body, Boolean(accessory) && styles.bodyBeforeAccessory]}
      >
        <View style={styles.texts}>
          <Text variant={variant} color={titleColor} numberOfLines={titleLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="subtitle" color="secondaryText">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {value !== undefined && (
          <Text
            variant={variant}
            color="secondaryText"
            align="right"
            numberOfLines={2}
            tabular
            style={styles.value}
          >
            {value}
          </Text>
        )}
        {trailing}
        {chevron && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" />
          </View>
        )}
      </RowBody>
    </>
  );
  const isPressable = Boolean(
    touchableProps.onPress ?? touchableProps.onLongPress,
  );

  return (
    <View style={styles.row}>
      {isPressable ? (
        <Touchable feedback="highlight" {...touchableProps} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View testID={touchableProps.testID} style={styles.main}>
          {content}
        </View>
      )}
      {accessory ? (
        <RowBody inset={false} style={styles.accessory}>
          {accessory}
        </RowBody>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1, flexDirection: 'row' },
  leading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: metrics.margin,
    paddingRight: 12,
    paddingVertical: 7,
  },
  body: { flex: 1, paddingVertical: 7 },
  bodyBeforeAccessory: { paddingRight: 8 },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '55%' },
  chevron: { marginRight: -4 },
  accessory: { paddingRight: 12 },
});
