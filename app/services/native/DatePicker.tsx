import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalDate } from '@data/dates';

import type { DatePickerProps } from '../types';

function toInitialDate(value: string | null): Date {
  return value === null ? new Date() : toLocalDate(value);
}

/** The library's component reopens the dialog whenever a callback changes. */
function DateDialog({ value, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toInitialDate(value),
      onDismiss: onClose,
      onValueChange(_event, date) {
        onChange(toCalendarDate(date));
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function InlineCalendar({
  value,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => toInitialDate(value));
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={date}
      onValueChange={(_event, nextDate) => {
        setDate(nextDate);
        onChange(toCalendarDate(nextDate));
        // The month and year wheels also report a change, and keep the day.
        if (nextDate.getDate() !== date.getDate()) {
          onClose();
        }
      }}
    />
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <DateDialog {...props} />
  ) : (
    <InlineCalendar {...props} />
  );
}
