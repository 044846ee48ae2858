import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { FieldInputRow, SuggestionRow } from '@app/components';
import type { CollectionContent, Field } from '@data/model';
import { suggestValues } from '@data/suggestions';

interface FieldValueRowsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  content: CollectionContent;
  field: Field;
  label?: string;
  placeholder: string;
}

/** A field's input bound to a form. A text field also offers its earlier values. */
export function FieldValueRows<Values extends FieldValues, Output>({
  control,
  name,
  content,
  field,
  ...inputProps
}: FieldValueRowsProps<Values, Output>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <>
      <FieldInputRow
        {...inputProps}
        field={field}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
      {field.type === 'string' && (
        <SuggestionRow
          suggestions={suggestValues(content, field.id, value)}
          onSelect={onChange}
        />
      )}
    </>
  );
}
