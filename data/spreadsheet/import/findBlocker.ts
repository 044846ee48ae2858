import { LIMITS } from '@data/limits';
import type { CollectionContent } from '@data/model';
import { formatCount } from '@data/numbers';
import { countItems } from '@data/shards';

import type { ImportPlan } from './planImport';
import { canCreateFields } from './proposeMapping';
import type { ColumnMapping } from './types';

function findExceededLimit(
  plan: ImportPlan,
  content: CollectionContent,
): { noun: string; limit: number } | undefined {
  return [
    {
      noun: 'items',
      total: countItems(content) + plan.createdCount,
      limit: LIMITS.itemsPerCollection,
    },
    {
      noun: 'containers',
      total: Object.keys(content.containers).length + plan.newContainers.length,
      limit: LIMITS.containersPerCollection,
    },
    {
      noun: 'fields',
      total: Object.keys(content.fields).length + plan.newFields.length,
      limit: LIMITS.fieldsPerCollection,
    },
  ].find(({ total, limit }) => total > limit);
}

/** Returns why `plan` must not be saved yet, in the user's words, or `null`. */
export function findBlocker(
  plan: ImportPlan,
  mappings: readonly ColumnMapping[],
  content: CollectionContent,
  locale: string,
): string | null {
  if (!mappings.some(({ target }) => target.kind === 'name')) {
    return 'Choose the column that holds the item names.';
  }
  const openQuestion = plan.questions.find(({ notationId }) => !notationId);
  if (openQuestion) {
    return `Answer the question about “${openQuestion.column.label}” first.`;
  }
  if (plan.newFields.length > 0 && !canCreateFields(content)) {
    return 'Only an admin can add fields. Skip the new columns or choose existing fields.';
  }
  const exceeded = findExceededLimit(plan, content);
  if (exceeded) {
    return `A collection can have up to ${formatCount(exceeded.limit, locale)} ${exceeded.noun}, and this import would pass that.`;
  }
  if (plan.items.length === 0) {
    return 'There are no rows that can be imported.';
  }
  return plan.drafts.length === 0
    ? 'Everything in this file is already up to date.'
    : null;
}
