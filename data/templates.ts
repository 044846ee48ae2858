import type { CollectionColor, CollectionIcon } from '@data/appearance';
import { DEFAULT_FORMAT } from '@data/defaults';
import { draftFieldCreate, type FieldInput } from '@data/edits/drafts';
import type { EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';
import type { Field } from '@data/model';

export interface CollectionTemplate {
  id: string;
  name: string;
  summary: string;
  icon: CollectionIcon;
  color: CollectionColor;
  fields: readonly (FieldInput & Pick<Field, 'label' | 'type'>)[];
}

export const COLLECTION_TEMPLATES: readonly CollectionTemplate[] = [
  {
    id: 'freezer',
    name: 'Freezer',
    summary: 'Portions, frozen on, use by',
    icon: 'snowflake',
    color: 'teal',
    fields: [
      {
        label: 'Portions',
        type: 'number',
        showInList: true,
        isCount: true,
        showTotal: true,
        searchable: false,
      },
      { label: 'Frozen on', type: 'date', searchable: false },
      {
        label: 'Use by',
        type: 'date',
        showInList: true,
        isDueDate: true,
        searchable: false,
      },
    ],
  },
  {
    id: 'coins',
    name: 'Coins',
    summary: 'Year, grade, value',
    icon: 'circle-multiple-outline',
    color: 'orange',
    fields: [
      {
        label: 'Value',
        type: 'number',
        showInList: true,
        showTotal: true,
        searchable: false,
        format: { ...DEFAULT_FORMAT, decimals: 2 },
      },
      {
        label: 'Year',
        type: 'number',
        showInList: true,
        format: { ...DEFAULT_FORMAT, thousandsSep: false },
      },
      { label: 'Grade', type: 'string', showInList: true },
      {
        label: 'Price paid',
        type: 'number',
        membersOnly: true,
        searchable: false,
        format: { ...DEFAULT_FORMAT, decimals: 2 },
      },
    ],
  },
  {
    id: 'books',
    name: 'Books',
    summary: 'Author, ISBN, lent to',
    icon: 'bookshelf',
    color: 'indigo',
    fields: [
      { label: 'Author', type: 'string', showInList: true },
      { label: 'ISBN', type: 'string' },
      { label: 'Lent to', type: 'string', membersOnly: true },
    ],
  },
  {
    id: 'moving',
    name: 'Moving boxes',
    summary: 'Room, quantity',
    icon: 'package-variant-closed',
    color: 'brown',
    fields: [
      { label: 'Room', type: 'string', showInList: true },
      {
        label: 'Quantity',
        type: 'number',
        showInList: true,
        searchable: false,
      },
    ],
  },
];

export function findTemplate(
  templateId: string | undefined,
): CollectionTemplate | undefined {
  return COLLECTION_TEMPLATES.find(template => template.id === templateId);
}

export function draftTemplateFields(template: CollectionTemplate): EditDraft[] {
  return template.fields.flatMap((field, order) =>
    draftFieldCreate(generateId(), { ...field, order }),
  );
}
