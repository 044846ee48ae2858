import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Card } from '@app/components';
import { useServices } from '@app/services';
import { draftValueChange } from '@data/edits/bulkDrafts';
import type { Field } from '@data/model';
import { createSingleValueSchema } from '@data/schemas/filter';

import { describeItems } from '../../itemText';
import { FieldValueRows } from '../FieldValueRows';
import { FormSheet } from '../FormSheet';
import type { BulkSheetProps } from './bulkSheetProps';

/** Gives the selected items one value for `field`, or clears it. */
export function BulkValueSheet({
  content,
  items,
  field,
  onSave,
  onClose,
}: BulkSheetProps & { field: Field }): ReactNode {
  const { locale } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createSingleValueSchema(field, locale)),
    defaultValues: { value: '' },
  });
  const subject = describeItems(items, locale);

  const setValue = handleSubmit(({ value = null }) =>
    onSave(
      draftValueChange(items, field.id, value),
      `Set ${field.label} for ${subject}`,
    ),
  );

  function clearValue(): void {
    onSave(
      draftValueChange(items, field.id, null),
      `Cleared ${field.label} for ${subject}`,
    );
  }

  return (
    <FormSheet
      title={`Set ${field.label}`}
      subtitle={`For ${subject}`}
      buttons={
        <>
          <Button title="Set value" onPress={() => void setValue()} />
          {!field.mandatory && (
            <Button
              title="Clear value"
              variant="secondary"
              onPress={clearValue}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      <Card>
        <FieldValueRows
          control={control}
          name="value"
          content={content}
          field={field}
          placeholder="New value"
        />
      </Card>
    </FormSheet>
  );
}
