import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { metrics } from '@app/theme';

import { useCardError } from '../Card';
import { RowBody } from '../Row';
import { Text } from '../Text';
import {
  TextInput,
  type TextInputHandle,
  type TextInputProps,
} from '../TextInput';

export interface InputRowProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Follows the label, such as a currency sign. */
  unit?: string;
  /** `stacked` puts a caption above the text; `inline` puts a short value on the label's right. */
  layout?: 'stacked' | 'inline';
  /** Marks the label, and appears under the enclosing card. */
  error?: string;
  /** A control after the input. */
  accessory?: ReactNode;
}

export function InputRow({
  label,
  unit,
  layout = 'stacked',
  error,
  accessory,
  ref,
  ...inputProps
}: InputRowProps): ReactNode {
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle<TextInputHandle | null, TextInputHandle | null>(
    ref,
    () => inputRef.current,
    [],
  );
  useCardError(error);
  const isStacked = layout === 'stacked';
  const isBlank = inputProps.value === '' && !inputProps.placeholder;
  const labelColor = isStacked ? 'secondaryText' : 'text';
  // On Android, a right-aligned single-line input stops a swipe that starts on it from scrolling the form.
  const wrappingProps: TextInputProps | false = !isStacked &&
    Platform.OS === 'android' && {
      multiline: true,
      submitBehavior: inputProps.submitBehavior ?? 'blurAndSubmit',
    };

  return (
    <RowBody style={Boolean(accessory) && styles.rowWithAccessory}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles[layout]}
      >
        <Text
          aria-hidden
          variant={isStacked ? 'caption' : 'form'}
          weight={isStacked ? '500' : undefined}
          color={error ? 'destructive' : labelColor}
          style={!isStacked && styles.inlineLabel}
        >
          {label}
          {unit ? (
            <Text
              variant={isStacked ? 'caption' : 'form'}
              color="secondaryText"
            >{` (${unit})`}</Text>
          ) : null}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error}
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...inputProps}
          {...wrappingProps}
          style={
            isStacked
              ? styles.stackedInput
              : [styles.inlineInput, isBlank && styles.blankInput]
          }
        />
      </Pressable>
      {accessory}
    </RowBody>
  );
}

const styles = StyleSheet.create({
  rowWithAccessory: { paddingRight: 6, gap: 0 },
  stacked: { flex: 1, gap: 2, paddingTop: 8, paddingBottom: 9 },
  stackedInput: { minHeight: 23, paddingTop: 0, textAlignVertical: 'top' },
  inline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  inlineLabel: { flexShrink: 1, paddingVertical: 8 },
  inlineInput: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: metrics.touchTarget,
    textAlign: 'right',
  },
  // Android refuses the focus to a view whose width is 0.
  blankInput: { flexBasis: 1 },
});
