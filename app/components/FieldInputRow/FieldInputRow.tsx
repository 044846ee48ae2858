import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Field } from '@data/model';

import { DateRow, type DateRowProps } from '../DateRow';
import { InputRow, type InputRowProps } from '../InputRow';

export interface FieldInputRowProps
  extends Omit<DateRowProps, 'label'>, Pick<InputRowProps, 'accessory'> {
  field: Pick<Field, 'label' | 'type' | 'mandatory' | 'isCount'> &
    Partial<Pick<Field, 'format'>>;
  /** Replaces the field's label. */
  label?: string;
}

/** The input that matches a custom field's type. `createValueSchema` reads its text. */
export function FieldInputRow({
  field,
  label = field.label,
  ...rowProps
}: FieldInputRowProps): ReactNode {
  const placeholder = field.mandatory ? 'Required' : 'Optional';
  // The decimal pad of iOS has no minus sign, which only a count can do without.
  const needsFullKeyboard = Platform.OS === 'ios' && !field.isCount;

  switch (field.type) {
    case 'date':
      return <DateRow label={label} {...rowProps} />;
    case 'number':
      return (
        <InputRow
          layout="inline"
          unit={field.format?.prefix.trim() || field.format?.suffix.trim()}
          label={label}
          placeholder={placeholder}
          autoCorrect={false}
          keyboardType={
            needsFullKeyboard ? 'numbers-and-punctuation' : 'numeric'
          }
          {...rowProps}
        />
      );
    case 'string':
      return (
        <InputRow
          multiline
          submitBehavior="blurAndSubmit"
          label={label}
          placeholder={placeholder}
          {...rowProps}
        />
      );
  }
}
