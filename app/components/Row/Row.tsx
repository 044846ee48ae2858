import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, metrics, useIsLargeText } from '@app/theme';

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
  /** Moves `accessory` under the text, as large text does. */
  wrapsAccessory?: boolean;
  chevron?: boolean;
  titleColor?: TextColor;
  /** 0 removes the limit. Large text doubles it. */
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
  wrapsAccessory = false,
  chevron = false,
  titleColor,
  titleLines = 2,
  variant = 'body',
  children,
  ...touchableProps
}: RowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isWrapping = isLargeText || wrapsAccessory;
  const styles = useStyles();
  const texts = (
    <View style={[styles.texts, isLargeText && styles.wideColumn]}>
      <Text
        variant={variant}
        color={titleColor}
        numberOfLines={isLargeText ? titleLines * 2 : titleLines}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="subtitle" color="secondaryText">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </View>
  );
  const valueText = value !== undefined && (
    <Text
      variant={variant}
      color="secondaryText"
      numberOfLines={2}
      tabular
      style={isLargeText ? styles.wrappedValue : styles.value}
    >
      {value}
    </Text>
  );
  const columns = isLargeText ? (
    <View style={styles.wrappingColumns}>
      {texts}
      {valueText ? (
        <View style={styles.wrappedDetails}>
          {valueText}
          {trailing}
        </View>
      ) : (
        trailing
      )}
    </View>
  ) : (
    <>
      {texts}
      {valueText}
      {trailing}
    </>
  );
  const content = (
    <>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <RowBody
        inset={!leading}
        style={[
          styles.body,
          Boolean(accessory) && styles.bodyBeforeAccessory,
          isWrapping && styles.borderless,
        ]}
      >
        {columns}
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
  const mainStyle = [styles.main, isWrapping && styles.wideColumn];

  return (
    <View style={[styles.row, isWrapping && styles.wrappingRow]}>
      {isWrapping && <View style={styles.separator} />}
      {isPressable ? (
        <Touchable feedback="highlight" {...touchableProps} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View testID={touchableProps.testID} style={mainStyle}>
          {content}
        </View>
      )}
      {accessory ? (
        <RowBody
          inset={false}
          style={[styles.accessory, isWrapping && styles.borderless]}
        >
          {accessory}
        </RowBody>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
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
  value: { maxWidth: '55%', textAlign: 'right' },
  chevron: { marginRight: -4 },
  accessory: { paddingRight: 12 },
  // With large text, what does not fit beside a wide column moves under it.
  wideColumn: { minWidth: '77%' },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wrappingColumns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  wrappedDetails: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
  },
  wrappedValue: { flexShrink: 1 },
  // One separator for the whole row, because that of a wrapped accessory would cross it.
  borderless: { borderTopWidth: 0 },
  separator: {
    position: 'absolute',
    top: 0,
    left: metrics.margin,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.separator,
  },
}));
