import { type ReactNode, useEffect, useState } from 'react';

import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import type { ScreenProps } from '@app/navigation/types';
import { createBlankItem } from '@data/defaults';
import { generateId } from '@data/ids';
import type { CollectionContent, Item } from '@data/model';
import type { ValidItemForm } from '@data/schemas/item';
import { getItem } from '@data/shards';

import { ItemEditor } from '../components/ItemEditor';
import { MissingItemScreen } from '../components/MissingItemScreen';
import type { ItemParams } from '../routes';

type EditorParams = ItemParams['ItemEditor'];

export function ItemEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'ItemEditor'>): ReactNode {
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
          onClearDraft={() => navigation.setParams({ draft: undefined })}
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

/** Holds the item being edited. "Save and add another" replaces it, which starts a fresh form. */
function ItemEditorSequence({
  content,
  params,
  onClearDraft,
}: {
  content: CollectionContent;
  params: EditorParams;
  onClearDraft: () => void;
}): ReactNode {
  const [item, setItem] = useState(
    () => params.draft?.item ?? getInitialItem(content, params),
  );
  const [previousItemName, setPreviousItemName] = useState<string>();

  // The saved item's editor can still write its draft until it unmounts.
  const isDraftStale =
    params.draft !== undefined && params.draft.item.id !== item?.id;
  useEffect(() => {
    if (isDraftStale) {
      onClearDraft();
    }
  }, [isDraftStale, onClearDraft]);

  function startNextItem(savedForm: ValidItemForm): void {
    setPreviousItemName(savedForm.name);
    setItem(createNewItem(savedForm.containerId));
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
      draft={isDraftStale ? undefined : params.draft}
      previousItemName={previousItemName}
      onAddAnother={startNextItem}
    />
  );
}
