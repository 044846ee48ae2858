/** Puts a rejected edit into the user's words. */
import { parseTagKey, parseValueKey } from '@data/edits/changes';
import type { ChangeValue, EditDraft, Operation } from '@data/edits/types';
import { formatValueInput } from '@data/formatting';

import type { RejectedEdit, Rejection } from './types';

export interface TypedValue {
  label: string;
  text: string;
}

export interface RejectionDescription {
  title: string;
  subtitle: string;
  reason: string;
  values: TypedValue[];
}

type NamesById = Readonly<Record<string, string>>;

const VERBS: Record<Operation, string> = {
  create: 'Add',
  update: 'Change',
  delete: 'Delete',
  restore: 'Restore',
  increment: 'Change',
};

const REASONS: Partial<Record<Rejection['code'], string>> = {
  forbidden: "You don't have permission to make this change.",
  not_found: 'It was deleted, or you no longer have access to it.',
  container_cycle:
    'Someone else moved these containers, and one would have ended up inside itself.',
  already_exists: 'It had already been added.',
  limit_exceeded: 'The collection is full.',
  validation_failed: "One of the values isn't allowed.",
  field_deleted: 'The field was deleted. The rest of your change was saved.',
};

const PROPERTY_LABELS: Readonly<Record<string, string>> = {
  name: 'Name',
  label: 'Label',
  description: 'Description',
  note: 'Note',
};

function getKeyLabel(key: string, namesById: NamesById): string | undefined {
  const fieldId = parseValueKey(key);
  return fieldId === undefined
    ? PROPERTY_LABELS[key]
    : (namesById[fieldId] ?? 'Deleted field');
}

function describeChange(
  { operation }: EditDraft,
  [key, value]: [string, ChangeValue],
  namesById: NamesById,
  locale: string,
): TypedValue | [] {
  const tag = parseTagKey(key);
  if (tag !== undefined) {
    return { label: value ? 'Add tag' : 'Remove tag', text: tag };
  }
  if (key === 'containerId' || key === 'parentId') {
    const name = value === null ? 'Top level' : namesById[String(value)];
    return { label: 'Location', text: name ?? 'Deleted container' };
  }
  const label = getKeyLabel(key, namesById);
  if (label === undefined) {
    return [];
  }
  if (value === null || value === '') {
    return operation === 'create' ? [] : { label, text: 'Empty' };
  }
  const sign = operation === 'increment' && Number(value) > 0 ? '+' : '';
  const text = formatValueInput(value as string | number, locale);
  return { label, text: sign + text };
}

function getReason(
  { code, fieldErrors = {} }: Rejection,
  namesById: NamesById,
): string {
  const fieldReasons = Object.entries(fieldErrors).map(([key, message]) => {
    const label = getKeyLabel(key, namesById);
    return label === undefined ? message : `${label}: ${message}`;
  });
  return fieldReasons.length > 0
    ? fieldReasons.join('\n')
    : (REASONS[code] ?? "The server didn't accept this change.");
}

export function describeRejection(
  { draft, labels, rejection }: RejectedEdit,
  locale: string,
): RejectionDescription {
  const { collectionName, entityName, namesById = {} } = labels ?? {};
  const noun = draft.operation === 'increment' ? 'count' : draft.entityType;
  const action = `${VERBS[draft.operation]} ${noun}`;
  return {
    title: entityName || action,
    subtitle: [entityName && action, collectionName]
      .filter(Boolean)
      .join(' · '),
    reason: getReason(rejection, namesById),
    values: Object.entries(draft.changes).flatMap(change =>
      describeChange(draft, change, namesById, locale),
    ),
  };
}
