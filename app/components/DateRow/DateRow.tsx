import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@app/services';
import { formatDate, parseDate } from '@data/dates';

import { IconButton } from '../Button';
import { InputRow, type InputRowProps } from '../InputRow';

export interface DateRowProps extends Omit<
  InputRowProps,
  'layout' | 'accessory'
> {
  /** The text as typed, which `parseDate` reads. The calendar reports `yyyy-MM-dd`. */
  value: string;
  onChangeText: (text: string) => void;
}

/** A date that can be typed or picked. Typing reaches the years that a platform's calendar cannot. */
export function DateRow({
  value,
  onBlur,
  ...rowProps
}: DateRowProps): ReactNode {
  const { DatePicker, locale } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // While the user types, their text is shown unchanged; otherwise a valid date is spelled out.
  const [isTyping, setIsTyping] = useState(false);
  const date = parseDate(value, locale);

  return (
    <>
      <InputRow
        placeholder="Choose a date"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        {...rowProps}
        layout="inline"
        value={date === null || isTyping ? value : formatDate(date)}
        onChangeText={text => {
          setIsTyping(true);
          rowProps.onChangeText(text);
        }}
        onBlur={event => {
          setIsTyping(false);
          onBlur?.(event);
        }}
        accessory={
          <IconButton
            icon="calendar-month-outline"
            label={`Choose ${rowProps.label} from a calendar`}
            size={22}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(isOpen => !isOpen);
            }}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          value={date}
          onChange={rowProps.onChangeText}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
