import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { InputRow, type InputRowProps } from '../InputRow';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';

interface Binding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

/** An `InputRow` bound to a string of a react-hook-form form. */
export function FormInputRow<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...rowProps
}: Binding<Values, Output, string> &
  Omit<InputRowProps, 'value' | 'onChangeText' | 'error' | 'ref'>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <InputRow
      // The keyboard stays open when its Next key moves the focus.
      submitBehavior={rowProps.returnKeyType === 'next' ? 'submit' : undefined}
      {...rowProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={event => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}

/** A `SwitchRow` bound to a boolean of a react-hook-form form. */
export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Binding<Values, Output, boolean> &
  Omit<SwitchRowProps, 'value' | 'onChange'>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
  );
}
