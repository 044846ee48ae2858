import type { IconName } from '@app/components';
import type { FieldType, FieldValue } from '@data/model';

/** Its day cannot be read as a month. */
export const SAMPLE_DATE = '2024-03-25';

export const FIELD_TYPES: Record<
  FieldType,
  { label: string; icon: IconName; tint: string; sampleValue: FieldValue }
> = {
  string: {
    label: 'Text',
    icon: 'format-text',
    tint: 'blue',
    sampleValue: 'Sample text',
  },
  number: {
    label: 'Number',
    icon: 'pound',
    tint: 'orange',
    sampleValue: 1234.5,
  },
  date: {
    label: 'Date',
    icon: 'calendar-blank-outline',
    tint: 'green',
    sampleValue: SAMPLE_DATE,
  },
};
