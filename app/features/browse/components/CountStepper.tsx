import { memo, type ReactNode } from 'react';

import { Stepper, useDialogs } from '@app/components';
import { useGetCollectionContent } from '@app/features/sync/hooks';
import { useServices } from '@app/services';
import { draftCountStep, draftItemDelete } from '@data/edits/drafts';
import { formatValue } from '@data/formatting';
import type { Field, Item } from '@data/model';
import { getItem } from '@data/shards';

import { useSaveAction } from '../hooks/useSaveAction';

interface CountStepperProps {
  collectionId: string;
  item: Item;
  field: Field;
  /** Called after the user accepts the offer to remove an item whose count reached zero. */
  onRemoved?: () => void;
}

export const CountStepper = memo(function CountStepper({
  collectionId,
  item,
  field,
  onRemoved,
}: CountStepperProps): ReactNode {
  const { locale } = useServices();
  const { confirm } = useDialogs();
  const getContent = useGetCollectionContent();
  const saveAction = useSaveAction(collectionId);
  const count = Number(item.values[field.id] ?? 0);

  async function offerRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'None left',
      message: `Remove “${item.name}” from the list?`,
      confirmTitle: 'Remove',
      cancelTitle: 'Keep',
      isDestructive: true,
    });
    const undoMessage = `Removed “${item.name}”`;
    if (
      isConfirmed &&
      (await saveAction(draftItemDelete(item.id), { undoMessage }))
    ) {
      onRemoved?.();
    }
  }

  async function stepBy(delta: number): Promise<void> {
    const isSaved = await saveAction(draftCountStep(item.id, field.id, delta));
    // `count` is stale after several quick taps, so the result is read from the store.
    const content = getContent(collectionId);
    const savedCount = content && getItem(content, item.id)?.values[field.id];
    if (isSaved && delta < 0 && savedCount === 0) {
      await offerRemoval();
    }
  }

  return (
    <Stepper
      label={`${field.label} of ${item.name}`}
      value={count}
      valueText={formatValue(field, count, locale)}
      onStep={delta => void stepBy(delta)}
    />
  );
});
