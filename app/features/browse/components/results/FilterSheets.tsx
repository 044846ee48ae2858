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

interface FilterSheetProps {
  content: CollectionContent;
  field: Field;
  onApply: (filter: ItemFilter) => void;
  onClose: () => void;
}

interface FilterFormProps extends Pick<FilterSheetProps, 'field' | 'onClose'> {
  footer: string;
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

function FilterForm({
  field,
  footer,
  onSubmit,
  onClose,
  children,
}: FilterFormProps): ReactNode {
  return (
    <FormSheet
      title={`Filter by ${field.label}`}
      buttons={<Button title="Apply filter" onPress={() => void onSubmit()} />}
      onClose={onClose}
    >
      <Card footer={footer}>{children}</Card>
    </FormSheet>
  );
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
    <FilterForm
      field={field}
      footer="Leave one empty for no limit."
      onSubmit={applyFilter}
      onClose={onClose}
    >
      <FieldValueRows {...rowProps} name="minimum" label="From" />
      <FieldValueRows {...rowProps} name="maximum" label="To" />
    </FilterForm>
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
    <FilterForm
      field={field}
      footer="Shows the items that have exactly this value."
      onSubmit={applyFilter}
      onClose={onClose}
    >
      <FieldValueRows
        control={control}
        name="value"
        content={content}
        field={field}
        placeholder="Type or choose a value"
      />
    </FilterForm>
  );
}
