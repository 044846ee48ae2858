import { memo, type ReactNode } from 'react';

import { Card } from '@app/components';
import { ItemRow } from '@app/features/browse/components/ItemRow';
import { applyEdits } from '@data/edits/apply';
import type { CollectionContent } from '@data/model';
import { formatPath } from '@data/paths';
import type { ImportPlan } from '@data/spreadsheet/import/planImport';

const SAMPLE_ITEM_COUNT = 3;

interface SampleItemsCardProps {
  plan: ImportPlan;
  content: CollectionContent;
}

/** The first items, as the collection's lists will show them. */
export const SampleItemsCard = memo(function SampleItemsCard({
  plan,
  content,
}: SampleItemsCardProps): ReactNode {
  if (plan.items.length === 0) {
    return null;
  }
  const plannedContent = applyEdits(
    content,
    plan.drafts.filter(draft => draft.entityType !== 'item'),
  );
  return (
    <Card title="Preview">
      {plan.items.slice(0, SAMPLE_ITEM_COUNT).map((item, index) => (
        <ItemRow
          key={index}
          item={item}
          fields={plannedContent.fields}
          path={
            item.containerId === null
              ? undefined
              : formatPath(plannedContent, item.containerId)
          }
        />
      ))}
    </Card>
  );
});
