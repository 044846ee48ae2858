import type { Schemas } from '@app/api/types';

import type { ActionDescription } from './describeAction';
import { describeAction } from './describeAction';
import type { ChangeContext } from './describeChanges';

type Entry = Schemas['ActivityEntry'];

export interface EntryDescription extends ActionDescription {
  author: string;
  /** Set when the entry is about one item. */
  itemId: string | undefined;
}

/** The first of these that an entry touches supplies its headline. */
const ENTITY_PRIORITY: readonly Schemas['EntityType'][] = [
  'item',
  'container',
  'field',
  'photo',
  'collection',
];

function getAuthorName(entry: Entry, userId: string | undefined): string {
  return entry.authorId === userId
    ? 'You'
    : entry.authorDisplayName || 'Someone';
}

export function describeEntry(
  entry: Entry,
  userId: string | undefined,
  context: ChangeContext,
): EntryDescription {
  const getPriority = ({ entityType }: Schemas['ActivityAction']): number =>
    ENTITY_PRIORITY.indexOf(entityType);
  const mainAction = entry.actions.reduce((best, action) =>
    getPriority(action) < getPriority(best) ? action : best,
  );
  const description = describeAction(mainAction, context);
  const otherLines = entry.actions
    .filter(action => action !== mainAction)
    .map(action => `Also ${describeAction(action, context).phrase}`);
  const { entityType, count, subjects } = mainAction;
  const isAboutOneItem =
    entityType === 'photo' || (entityType === 'item' && count === 1);
  return {
    ...description,
    details: [...description.details, ...otherLines],
    author: getAuthorName(entry, userId),
    itemId: isAboutOneItem ? subjects[0]?.id : undefined,
  };
}
