import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import {
  Card,
  type Choice,
  ChoiceRow,
  FormInputRow,
  FormSwitchRow,
  InputRow,
  Row,
  Stepper,
} from '@app/components';
import {
  COMMON_DATE_PATTERNS,
  formatDate,
  normalizeDatePattern,
} from '@data/dates';
import { LIMITS } from '@data/limits';
import type { FieldType, TextCase } from '@data/model';
import type { FieldForm } from '@data/schemas/field';

import { SAMPLE_DATE } from '../fieldTypes';

interface RowsProps {
  control: Control<FieldForm>;
}

const TEXT_CASES: Choice<TextCase>[] = [
  { value: 'none', label: 'As typed' },
  { value: 'upper', label: 'UPPER CASE' },
  { value: 'lower', label: 'lower case' },
  { value: 'title', label: 'Title Case' },
];

const DATE_STYLES: Choice<string | null>[] = COMMON_DATE_PATTERNS.map(
  pattern => ({
    value: pattern,
    label: formatDate(SAMPLE_DATE, pattern),
    subtitle: pattern,
  }),
);

const LITERAL_INPUT = {
  layout: 'inline',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'done',
} as const;

export function FormatCard({
  control,
  type,
}: RowsProps & { type: FieldType }): ReactNode {
  return (
    <Card
      title="Format"
      footer={
        type === 'date'
          ? 'd is the day, M the month and y the year.'
          : undefined
      }
    >
      <FormInputRow
        {...LITERAL_INPUT}
        control={control}
        name="format.prefix"
        label="Prefix"
        placeholder="None"
      />
      <FormInputRow
        {...LITERAL_INPUT}
        control={control}
        name="format.suffix"
        label="Suffix"
        placeholder="None"
      />
      {type === 'string' && <TextRows control={control} />}
      {type === 'number' && <NumberRows control={control} />}
      {type === 'date' && <DateRows control={control} />}
    </Card>
  );
}

function TextRows({ control }: RowsProps): ReactNode {
  const { field } = useController({ control, name: 'format.textCase' });
  return (
    <ChoiceRow
      label="Letter case"
      choices={TEXT_CASES}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function NumberRows({ control }: RowsProps): ReactNode {
  const { field } = useController({ control, name: 'format.decimals' });
  return (
    <>
      <Row
        variant="form"
        title="Decimals"
        accessory={
          <Stepper
            label="Decimals"
            value={field.value}
            maximum={LIMITS.decimals}
            onStep={delta => field.onChange(field.value + delta)}
          />
        }
      />
      <FormSwitchRow
        control={control}
        name="format.thousandsSep"
        label="Thousands separator"
      />
    </>
  );
}

function DateRows({ control }: RowsProps): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: 'format.datePattern',
  });
  const { ref, value, onChange, onBlur } = field;
  return (
    <>
      <ChoiceRow
        label="Date style"
        placeholder="Custom"
        choices={DATE_STYLES}
        value={normalizeDatePattern(value)}
        onChange={onChange}
      />
      <InputRow
        {...LITERAL_INPUT}
        ref={ref}
        label="Date pattern"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </>
  );
}
