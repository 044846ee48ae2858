/** The choices for a column, in the user's words. */
import type { IconName } from '@app/components';
import { listFields } from '@data/fields';
import type { CollectionContent, FieldType } from '@data/model';
import { canCreateFields } from '@data/spreadsheet/import/proposeMapping';
import type { ColumnTarget } from '@data/spreadsheet/import/types';

export interface TargetChoice {
  target: ColumnTarget;
  title: string;
  subtitle?: string;
  icon: IconName;
}

export interface TargetGroup {
  title: string;
  choices: TargetChoice[];
}

const TYPE_ICONS: Record<FieldType, IconName> = {
  string: 'format-text',
  number: 'pound',
  date: 'calendar-blank-outline',
};

const ITEM_CHOICES: TargetChoice[] = [
  { target: { kind: 'name' }, title: 'Name', icon: 'cube-outline' },
  { target: { kind: 'description' }, title: 'Description', icon: 'text' },
  {
    target: { kind: 'container' },
    title: 'Container',
    subtitle: 'A name, or a path like Garage / Shelf 2',
    icon: 'package-variant',
  },
  { target: { kind: 'tags' }, title: 'Tags', icon: 'tag-outline' },
];

const ID_CHOICE: TargetChoice = {
  target: { kind: 'id' },
  title: 'Item ID',
  subtitle: 'Updates the items that were exported',
  icon: 'link-variant',
};

const SKIP_CHOICE: TargetChoice = {
  target: { kind: 'skip' },
  title: 'Skip',
  icon: 'cancel',
};

const NEW_FIELD_CHOICES = (
  [
    ['string', 'Text'],
    ['number', 'Number'],
    ['date', 'Date'],
  ] as const
).map(([type, title]): TargetChoice => ({
  target: { kind: 'newField', type },
  title,
  icon: TYPE_ICONS[type],
}));

export function listTargetGroups(content: CollectionContent): TargetGroup[] {
  const existingFieldChoices = listFields(content.fields).map(
    ({ id, label, type }): TargetChoice => ({
      target: { kind: 'existingField', fieldId: id },
      title: label,
      icon: TYPE_ICONS[type],
    }),
  );
  return [
    { title: 'Item', choices: ITEM_CHOICES },
    { title: 'Existing field', choices: existingFieldChoices },
    {
      title: 'New field',
      choices: canCreateFields(content) ? NEW_FIELD_CHOICES : [],
    },
    { title: 'Other', choices: [SKIP_CHOICE, ID_CHOICE] },
  ].filter(group => group.choices.length > 0);
}
