import { memo, type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import {
  Card,
  FieldInputRow,
  IconButton,
  SuggestionRow,
} from '@app/components';
import { useBarcodeScanner } from '@app/features/labels/hooks/useBarcodeScanner';
import { listFields } from '@data/fields';
import type { CollectionContent, Field } from '@data/model';
import type { ItemForm, ValidItemForm } from '@data/schemas/item';
import { suggestValues } from '@data/suggestions';

interface FieldValuesCardProps {
  control: Control<ItemForm, unknown, ValidItemForm>;
  content: CollectionContent;
  onFocusField: (fieldId: string) => void;
}

/** Memoized: the editor re-renders for each photo, and a collection can have 200 fields. */
export const FieldValuesCard = memo(function FieldValuesCard({
  control,
  content,
  onFocusField,
}: FieldValuesCardProps): ReactNode {
  // Not cleared on blur: the rows below would move while the user is tapping one.
  const [activeFieldId, setActiveFieldId] = useState<string>();
  const fields = listFields(content.fields);
  if (fields.length === 0) {
    return null;
  }
  return (
    <Card title="Details">
      {fields.map((field, index) => {
        const nextField = fields[index + 1];
        return (
          <FieldValueInput
            key={field.id}
            control={control}
            content={content}
            field={field}
            isActive={field.id === activeFieldId}
            onFocus={() => setActiveFieldId(field.id)}
            onNext={nextField && (() => onFocusField(nextField.id))}
          />
        );
      })}
    </Card>
  );
});

interface FieldValueInputProps extends Omit<
  FieldValuesCardProps,
  'onFocusField'
> {
  field: Field;
  isActive: boolean;
  onFocus: () => void;
  onNext: (() => void) | undefined;
}

function FieldValueInput({
  control,
  content,
  field,
  isActive,
  onFocus,
  onNext,
}: FieldValueInputProps): ReactNode {
  const {
    field: { ref, value = '', onChange, onBlur },
    fieldState,
  } = useController({ control, name: `values.${field.id}` });
  const [scannerOverlay, scanBarcode] = useBarcodeScanner();
  const isText = field.type === 'string';
  return (
    <>
      <FieldInputRow
        ref={ref}
        field={field}
        value={value}
        error={fieldState.error?.message}
        returnKeyType={onNext ? 'next' : 'done'}
        submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
        accessory={
          isText && (
            <IconButton
              icon="barcode-scan"
              label={`Scan a barcode into ${field.label}`}
              color="secondaryText"
              size={20}
              onPress={() => scanBarcode(onChange)}
            />
          )
        }
        onChangeText={onChange}
        onFocus={onFocus}
        onBlur={onBlur}
        onSubmitEditing={onNext}
      />
      {isActive && isText && (
        <SuggestionRow
          suggestions={suggestValues(content, field.id, value)}
          onSelect={onChange}
        />
      )}
      {scannerOverlay}
    </>
  );
}
