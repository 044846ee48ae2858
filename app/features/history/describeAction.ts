import type { Schemas } from '@app/api/types';
import type { IconName } from '@app/components';
import {
  addExactly,
  formatCount,
  formatNumberInput,
  formatQuantity,
} from '@data/numbers';

import type { ChangeContext } from './describeChanges';
import { describeChanges, getContainerName, isMove } from './describeChanges';

type Action = Schemas['ActivityAction'];
type Change = Schemas['ActivityChange'];

export interface ActionDescription {
  /** Completes a sentence that begins with the author: "moved 30 items to Box 2". */
  phrase: string;
  details: string[];
  icon: IconName;
  tint: string;
}

type Appearance = Pick<ActionDescription, 'icon' | 'tint'>;

const OPERATIONS: Record<Action['operation'], Appearance & { verb: string }> = {
  create: { verb: 'added', icon: 'plus', tint: 'green' },
  update: { verb: 'edited', icon: 'pencil-outline', tint: 'blue' },
  delete: { verb: 'deleted', icon: 'trash-can-outline', tint: 'red' },
  restore: { verb: 'restored', icon: 'delete-restore', tint: 'green' },
  increment: { verb: 'counted', icon: 'plus-minus-variant', tint: 'orange' },
};

const MOVE: Appearance = { icon: 'arrow-right', tint: 'teal' };
const REORDER: Appearance = { icon: 'swap-vertical', tint: 'teal' };
const PHOTO: Appearance = { icon: 'image-outline', tint: 'purple' };

/** A purged subject has no name. */
function describeSubject({ entityType, subjects }: Action): string {
  const name = subjects[0]?.name;
  const noun = entityType === 'photo' ? 'item' : entityType;
  if (noun === 'collection') {
    return 'the collection';
  }
  if (!name) {
    return noun === 'item' ? 'an item' : `a ${noun}`;
  }
  return noun === 'item' ? `“${name}”` : `the ${noun} “${name}”`;
}

function describeSubjects(action: Action, locale: string): string {
  return action.count === 1
    ? describeSubject(action)
    : formatQuantity(action.count, action.entityType, locale);
}

/** Returns the line "A, B, C and 27 more" for a bulk action. */
function listSubjectNames(
  { count, subjects }: Action,
  locale: string,
): string[] {
  const names = subjects.map(({ name }) => name).filter(Boolean);
  if (count === 1 || names.length === 0) {
    return [];
  }
  const otherCount = count - names.length;
  const suffix =
    otherCount > 0 ? ` and ${formatCount(otherCount, locale)} more` : '';
  return [names.join(', ') + suffix];
}

function describePhotoAction(action: Action, locale: string): string {
  const item = describeSubject(action);
  const photos =
    action.count === 1
      ? 'a photo'
      : formatQuantity(action.count, 'photo', locale);
  switch (action.operation) {
    case 'create':
      return `added ${photos} to ${item}`;
    case 'delete':
      return `removed ${photos} from ${item}`;
    default:
      return `reordered the photos of ${item}`;
  }
}

/** Returns `undefined` for a step that left the count at 0. */
function describeStep(
  { previousValue, value }: Change,
  subject: string,
  locale: string,
): string | undefined {
  const delta = addExactly(Number(value), -Number(previousValue));
  const amount = formatNumberInput(Math.abs(delta), locale);
  if (delta === 0) {
    return undefined;
  }
  return delta < 0
    ? `took ${amount} from ${subject}`
    : `added ${amount} to ${subject}`;
}

/** Returns what differs from the general description when `change` is the action's only one. */
function describeOnlyChange(
  action: Action,
  change: Change,
  context: ChangeContext,
): Partial<ActionDescription> {
  const { locale } = context;
  const subjects = describeSubjects(action, locale);
  const isSingle = action.count === 1;
  if (isMove(change)) {
    return {
      ...MOVE,
      phrase: `moved ${subjects} to ${getContainerName(change.value, context)}`,
      details: isSingle
        ? [`From ${getContainerName(change.previousValue, context)}`]
        : listSubjectNames(action, locale),
    };
  }
  if (change.key === 'sortIndex' || change.key === 'order') {
    return { ...REORDER, phrase: `reordered ${subjects}` };
  }
  if (isSingle && (change.key === 'name' || change.key === 'label')) {
    return {
      phrase: `renamed “${String(change.previousValue)}” to “${String(change.value)}”`,
      details: [],
    };
  }
  const phrase =
    isSingle &&
    action.operation === 'increment' &&
    describeStep(change, subjects, locale);
  return phrase ? { phrase } : {};
}

export function describeAction(
  action: Action,
  context: ChangeContext,
): ActionDescription {
  const { locale } = context;
  if (action.entityType === 'photo') {
    return {
      ...PHOTO,
      phrase: describePhotoAction(action, locale),
      details: [],
    };
  }
  const { verb, ...appearance } = OPERATIONS[action.operation];
  const [change, ...otherChanges] = action.changes;
  return {
    ...appearance,
    phrase: `${verb} ${describeSubjects(action, locale)}`,
    details: [
      ...describeChanges(action.changes, context),
      ...listSubjectNames(action, locale),
    ],
    ...(change &&
      otherChanges.length === 0 &&
      describeOnlyChange(action, change, context)),
  };
}
