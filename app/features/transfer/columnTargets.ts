/** The choices for a column, in the user's words. */
import type { IconName } from '@app/components';
import { FIELD_TYPES } from '@app/features/fields/fieldTypes';
import { listFields } from '@data/fields';
import type { CollectionContent, FieldType } from '@data/model';
import { canCreateFields } from '@data/spreadsheet/import/proposeMapping';
import type { ColumnTarget } from '@data/spreadsheet/import/types';

export interface TargetChoice {
  target: ColumnTarget;
  title: string;
  subtitle?: string;
  icon: IconName;
  tint: string;
}

export interface TargetGroup {
  title: string;
  choices: TargetChoice[];
}

const ITEM_CHOICES: TargetChoice[] = [
  {
    target: { kind: 'name' },
    title: 'Name',
    icon: 'cube-outline',
    tint: 'indigo',
  },
  {
    target: { kind: 'description' },
    title: 'Description',
    icon: 'text',
    tint: 'indigo',
  },
  {
    target: { kind: 'container' },
    title: 'Container',
    subtitle: 'A name, or a path like Garage / Shelf 2',
    icon: 'package-variant',
    tint: 'indigo',
  },
  {
    target: { kind: 'tags' },
    title: 'Tags',
    icon: 'tag-outline',
    tint: 'indigo',
  },
];

const ID_CHOICE: TargetChoice = {
  target: { kind: 'id' },
  title: 'Item ID',
  subtitle: 'Updates the items that were exported',
  icon: 'link-variant',
  tint: 'indigo',
};

const SKIP_CHOICE: TargetChoice = {
  target: { kind: 'skip' },
  title: 'Skip',
  icon: 'cancel',
  tint: 'gray',
};

function createFieldChoice(
  target: ColumnTarget,
  type: FieldType,
  title: string,
): TargetChoice {
  const { icon, tint } = FIELD_TYPES[type];
  return { target, title, icon, tint };
}

const NEW_FIELD_CHOICES = (['string', 'number', 'date'] as const).map(type =>
  createFieldChoice({ kind: 'newField', type }, type, FIELD_TYPES[type].label),
);

export function listTargetGroups(content: CollectionContent): TargetGroup[] {
  const existingFieldChoices = listFields(content.fields).map(
    ({ id, label, type }) =>
      createFieldChoice({ kind: 'existingField', fieldId: id }, type, label),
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
