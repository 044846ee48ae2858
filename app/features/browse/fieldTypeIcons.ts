import type { IconName } from '@app/components';
import type { FieldType } from '@data/model';

export const FIELD_TYPE_ICONS: Record<FieldType, IconName> = {
  string: 'format-text',
  number: 'pound',
  date: 'calendar-blank-outline',
};
