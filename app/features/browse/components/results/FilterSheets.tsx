import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Card } from '@app/components';
import { useServices } from '@app/services';
import type { ItemFilter } from '@data/filters';
import type { CollectionContent, Field } from '@data/model';
import {
  createRangeSchema,
  createSingleValueSchema,
} from '@data/schemas/filter';

import { FieldValueRows } from '../FieldValueRows';
import { FormSheet } from '../FormSheet';

export interface FilterSheetProps {
  content: CollectionContent;
  field: Field;
  onApply: (filter: ItemFilter) => void;
  onClose: () => void;
}

/** Filters a number or date field by its bounds. */
export function RangeFilterSheet({
  content,
  field,
  onApply,
  onClose,
}: FilterSheetProps): ReactNode {
  const { locale } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRangeSchema(field, locale)),
    defaultValues: { minimum: '', maximum: '' },
  });
  const applyFilter = handleSubmit(range =>
    onApply({ type: 'range', fieldId: field.id, ...range }),
  );
  const rowProps = { control, content, field, placeholder: 'Any' };

  return (
    <FormSheet
      title={`Filter by ${field.label}`}
      buttons={
        <Button title="Apply filter" onPress={() => void applyFilter()} />
      }
      onClose={onClose}
    >
      <Card footer="Leave one empty for no limit.">
        <FieldValueRows {...rowProps} name="minimum" label="From" />
        <FieldValueRows {...rowProps} name="maximum" label="To" />
      </Card>
    </FormSheet>
  );
}

/** Filters a text field by its whole value. */
export function ValueFilterSheet({
  content,
  field,
  onApply,
  onClose,
}: FilterSheetProps): ReactNode {
  const { locale } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createSingleValueSchema(field, locale)),
    defaultValues: { value: '' },
  });
  const applyFilter = handleSubmit(({ value }) =>
    onApply({ type: 'value', fieldId: field.id, text: String(value) }),
  );

  return (
    <FormSheet
      title={`Filter by ${field.label}`}
      buttons={
        <Button title="Apply filter" onPress={() => void applyFilter()} />
      }
      onClose={onClose}
    >
      <Card footer="Shows the items that have exactly this value.">
        <FieldValueRows
          control={control}
          name="value"
          content={content}
          field={field}
          placeholder="Type or choose a value"
        />
      </Card>
    </FormSheet>
  );
}
