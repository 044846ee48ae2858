import type { Schemas } from '@app/api/types';
import { parseTagKey, parseValueKey } from '@data/edits/changes';
import { formatValue } from '@data/formatting';
import type { CollectionContent, FieldValue } from '@data/model';

type Change = Schemas['ActivityChange'];

export interface ChangeContext {
  fields: CollectionContent['fields'];
  /** Names the root in a move. */
  collectionName: string;
  containerNames: Schemas['ActivityPage']['containerNames'];
  locale: string;
}

const TEXT_LABELS: Record<string, string> = {
  name: 'Name',
  label: 'Label',
  description: 'Description',
  note: 'Note',
};

const SWITCH_LABELS: Record<string, string> = {
  mandatory: 'Mandatory',
  showInList: 'Show in list',
  searchable: 'Searchable',
  membersOnly: 'Members only',
  isCount: 'Count',
  showTotal: 'Total',
  isDueDate: 'Due date',
};

const FIXED_TEXTS: Record<string, string> = {
  format: 'Format changed',
  icon: 'Icon changed',
  color: 'Colour changed',
};

export function isMove({ key }: Change): boolean {
  return key === 'containerId' || key === 'parentId';
}

export function getContainerName(
  containerId: unknown,
  context: ChangeContext,
): string {
  return typeof containerId === 'string'
    ? (context.containerNames[containerId] ?? 'a deleted container')
    : context.collectionName;
}

function describeTransition(
  label: string,
  previousText: string,
  text: string,
): string {
  if (text === '') {
    return previousText
      ? `${label} cleared (was ${previousText})`
      : `${label} cleared`;
  }
  return previousText
    ? `${label}: ${previousText} → ${text}`
    : `${label}: ${text}`;
}

/** Returns `undefined` for a change that means nothing to a user, such as a sort index. */
function describeChange(
  change: Change,
  context: ChangeContext,
): string | undefined {
  const { key, previousValue, value } = change;
  const field = context.fields[parseValueKey(key) ?? ''];
  if (field) {
    const format = (raw: unknown): string =>
      formatValue(
        field,
        (raw as FieldValue | null) ?? undefined,
        context.locale,
      );
    return describeTransition(
      field.label,
      format(previousValue),
      format(value),
    );
  }
  const tag = parseTagKey(key);
  if (tag !== undefined) {
    return value ? `Tagged “${tag}”` : `Tag “${tag}” removed`;
  }
  if (isMove(change)) {
    return `Moved to ${getContainerName(value, context)}`;
  }
  if (key === 'deleteMode') {
    return value === 'recursive'
      ? 'With everything inside'
      : 'Its contents were kept';
  }
  const textLabel = TEXT_LABELS[key];
  if (textLabel) {
    return describeTransition(
      textLabel,
      (previousValue as string | null) ?? '',
      value as string,
    );
  }
  const switchLabel = SWITCH_LABELS[key];
  return switchLabel
    ? `${switchLabel} turned ${value ? 'on' : 'off'}`
    : FIXED_TEXTS[key];
}

/** Returns one line for each change, in the users' words. */
export function describeChanges(
  changes: readonly Change[],
  context: ChangeContext,
): string[] {
  return changes.flatMap(change => describeChange(change, context) ?? []);
}
