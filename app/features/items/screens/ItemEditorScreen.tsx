import { type ReactNode, useState } from 'react';

import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import type { ScreenProps } from '@app/navigation/types';
import { createBlankItem } from '@data/defaults';
import { generateId } from '@data/ids';
import type { CollectionContent, Item } from '@data/model';
import type { ValidItemForm } from '@data/schemas/item';
import { getItem } from '@data/shards';

import { ItemEditor } from '../components/ItemEditor';
import { MissingItemScreen } from '../components/MissingItemScreen';
import { type DraftHolder, useDraftHolder } from '../hooks/useDraftHolder';
import type { ItemDraft } from '../itemDraft';
import type { ItemParams } from '../routes';

type EditorParams = ItemParams['ItemEditor'];

export function ItemEditorScreen({
  route: { params },
}: ScreenProps<'ItemEditor'>): ReactNode {
  const draftHolder = useDraftHolder(params);
  return (
    <CollectionGate
      isModal
      collectionId={params.collectionId}
      title="Item"
      minimumRole="WRITE"
    >
      {content => (
        <ItemEditorSequence
          content={content}
          params={params}
          draftHolder={draftHolder}
        />
      )}
    </CollectionGate>
  );
}

function createNewItem(containerId: string | null): Item {
  return { ...createBlankItem(generateId()), containerId };
}

function getInitialItem(
  content: CollectionContent,
  { itemId, duplicatedItemId, containerId = null }: EditorParams,
): Item | undefined {
  if (itemId !== undefined) {
    return getItem(content, itemId);
  }
  const original =
    duplicatedItemId === undefined
      ? undefined
      : getItem(content, duplicatedItemId);
  return original
    ? { ...original, id: generateId(), photos: [] }
    : createNewItem(containerId);
}

interface EditorStep {
  item: Item | undefined;
  restoredDraft?: ItemDraft;
  previousItemName?: string;
}

/** Holds the item being edited. "Save and add another" replaces it, which starts a fresh form. */
function ItemEditorSequence({
  content,
  params,
  draftHolder,
}: {
  content: CollectionContent;
  params: EditorParams;
  draftHolder: DraftHolder;
}): ReactNode {
  const [{ item, restoredDraft, previousItemName }, setStep] = useState(
    (): EditorStep => {
      const draft = draftHolder.getDraft();
      return {
        item: draft?.item ?? getInitialItem(content, params),
        restoredDraft: draft,
      };
    },
  );

  function startNextItem({ containerId, name }: ValidItemForm): void {
    setStep({ item: createNewItem(containerId), previousItemName: name });
  }

  if (!item) {
    return <MissingItemScreen isModal collection={content.collection} />;
  }
  return (
    <ItemEditor
      key={item.id}
      content={content}
      item={item}
      isNew={params.itemId === undefined}
      restoredDraft={restoredDraft}
      previousItemName={previousItemName}
      onDraftChange={draftHolder.setDraft}
      onAddAnother={startNextItem}
    />
  );
}
