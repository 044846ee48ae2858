import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useServices } from '@app/services';
import { createStylesHook, metrics, useIsLargeText } from '@app/theme';
import { formatDate, parseDate, toCalendarDate } from '@data/dates';

import { IconButton } from '../Button';
import { InputRow, type InputRowProps } from '../InputRow';
import { ActionRow } from '../Row';
import { Text } from '../Text';
import type { TextInputHandle } from '../TextInput';
import { Touchable } from '../Touchable';

export interface DateRowProps extends Omit<
  InputRowProps,
  'layout' | 'accessory'
> {
  /** The text as typed, which `parseDate` reads. The calendar reports `yyyy-MM-dd`. */
  value: string;
  onChangeText: (text: string) => void;
}

const HIT_SLOP = { top: 6, bottom: 6 };

/** A date that can be picked or typed. Typing reaches the years that a platform's calendar cannot. */
export function DateRow({
  value,
  ref,
  onFocus,
  onBlur,
  ...rowProps
}: DateRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { clock, DatePicker, locale } = useServices();
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle<TextInputHandle | null, TextInputHandle | null>(
    ref,
    () => inputRef.current,
    [],
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const date = parseDate(value, locale);
  const isInvalid = date === null && value.trim() !== '';
  const isTyping = isFocused || isInvalid;
  // Large text leaves no room for the date's button beside the label.
  const showsText = isTyping || isLargeText;
  const restingText = isLargeText && date !== null ? formatDate(date) : '';
  const dateText = date === null ? 'Choose a date' : formatDate(date);
  // The calendar of iOS opens with today selected, and ignores a tap on the selected day.
  const offersToday = isPickerOpen && date === null && Platform.OS === 'ios';

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(isOpen => !isOpen);
  }

  function selectToday(): void {
    rowProps.onChangeText(toCalendarDate(clock.now()));
    setIsPickerOpen(false);
  }

  const keyboardButton = !isTyping && (
    <IconButton
      icon="keyboard-outline"
      label={`Type ${rowProps.label}`}
      color="secondaryText"
      size={20}
      onPress={() => inputRef.current?.focus()}
    />
  );
  const calendarButton = showsText ? (
    <IconButton
      icon="calendar-month-outline"
      label={`${rowProps.label}, ${dateText}`}
      size={22}
      onPress={togglePicker}
    />
  ) : (
    <Touchable
      aria-label={`${rowProps.label}, ${dateText}`}
      hitSlop={HIT_SLOP}
      onPress={togglePicker}
      style={styles.dateButton}
    >
      <Text
        variant="form"
        color={date === null ? 'accent' : 'text'}
        align="center"
      >
        {dateText}
      </Text>
    </Touchable>
  );

  return (
    <>
      <InputRow
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        {...rowProps}
        ref={inputRef}
        layout={isLargeText ? 'stacked' : 'inline'}
        placeholder={showsText ? 'YYYY-MM-DD' : undefined}
        value={isTyping ? value : restingText}
        accessory={
          <>
            {keyboardButton}
            {calendarButton}
          </>
        }
        onFocus={event => {
          setIsFocused(true);
          setIsPickerOpen(false);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {isPickerOpen && (
        <DatePicker
          value={date}
          onChange={rowProps.onChangeText}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {offersToday && <ActionRow title="Today" onPress={selectToday} />}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  dateButton: {
    maxWidth: '55%',
    marginRight: 6,
    marginVertical: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: metrics.tileRadius,
    backgroundColor: colors.fill,
  },
}));
