import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useDialogs } from '@app/components';
import {
  useGetCollectionContent,
  useSaveEdits,
} from '@app/features/sync/hooks';
import { useSheet } from '@app/hooks/useSheet';
import { useServices } from '@app/services';
import { draftItemsDelete, draftItemsMove } from '@data/edits/bulkDrafts';
import { draftItemUpdate } from '@data/edits/drafts';
import type { Item } from '@data/model';
import { getContainerName } from '@data/paths';
import { itemNameSchema } from '@data/schemas/item';

import { ContainerPicker } from '../components/ContainerPicker';
import { describeItems } from '../itemText';
import { useBulkSave } from './useBulkSave';

export interface ItemActions {
  /** Asks for the destination. `onMoved` is called once the move is stored. */
  moveItems: (items: readonly Item[], onMoved?: () => void) => void;
  /** Asks first for several items. Resolves to whether they were deleted. */
  deleteItems: (items: readonly Item[]) => Promise<boolean>;
  renameItem: (item: Item) => void;
  /** The long-press menu. `onSelect` adds the entry that starts a selection. */
  showItemMenu: (item: Item, onSelect?: () => void) => void;
}

/** Returns `undefined` when `items` are in different containers. */
function findSharedContainerId(
  items: readonly Item[],
): string | null | undefined {
  const containerId = items[0]?.containerId;
  return items.every(item => item.containerId === containerId)
    ? containerId
    : undefined;
}

/** Returns stable actions with Undo, and the `overlay` that the caller must render for them. */
export function useItemActions(collectionId: string): {
  actions: ItemActions;
  overlay: ReactNode;
} {
  const navigation = useNavigation();
  const { haptics, locale } = useServices();
  const dialogs = useDialogs();
  const getContent = useGetCollectionContent();
  const saveEdits = useSaveEdits();
  const [sheet, openSheet] = useSheet();
  const [progressPanel, saveBulk] = useBulkSave(collectionId);

  const actions = useMemo((): ItemActions => {
    function moveItems(items: readonly Item[], onMoved?: () => void): void {
      const subject = describeItems(items, locale);
      async function saveMove(containerId: string | null): Promise<void> {
        const content = getContent(collectionId);
        const isSaved =
          content &&
          (await saveBulk(
            draftItemsMove(items, containerId),
            `Moved ${subject} to ${getContainerName(content, containerId)}`,
          ));
        if (isSaved) {
          onMoved?.();
        }
      }
      openSheet(close => (
        <ContainerPicker
          collectionId={collectionId}
          title={`Move ${subject} to`}
          selectedId={findSharedContainerId(items)}
          onSelect={containerId => void saveMove(containerId)}
          onClose={close}
        />
      ));
    }

    async function deleteItems(items: readonly Item[]): Promise<boolean> {
      const subject = describeItems(items, locale);
      const isConfirmed =
        items.length === 1 ||
        (await dialogs.confirm({
          title: `Delete ${subject}?`,
          message: 'You can restore them from Trash for 30 days.',
          confirmTitle: 'Delete',
          isDestructive: true,
        }));
      return (
        isConfirmed && saveBulk(draftItemsDelete(items), `Deleted ${subject}`)
      );
    }

    function renameItem(item: Item): void {
      dialogs.showPrompt({
        title: 'Rename item',
        label: 'Name',
        initialValue: item.name,
        confirmTitle: 'Rename',
        validate: text =>
          itemNameSchema.safeParse(text).error?.issues[0]?.message,
        onSubmit: text =>
          saveEdits(
            collectionId,
            draftItemUpdate(item, { name: itemNameSchema.parse(text) }),
          ),
      });
    }

    function showItemMenu(item: Item, onSelect?: () => void): void {
      haptics.playEffect('impact');
      dialogs.showMenu({
        title: item.name,
        actions: [
          {
            title: 'Edit',
            icon: 'pencil-outline',
            onPress: () =>
              navigation.navigate('ItemEditor', {
                collectionId,
                itemId: item.id,
              }),
          },
          {
            title: 'Rename',
            icon: 'form-textbox',
            onPress: () => renameItem(item),
          },
          {
            title: 'Move',
            icon: 'folder-move-outline',
            onPress: () => moveItems([item]),
          },
          {
            title: 'Duplicate',
            icon: 'content-copy',
            onPress: () =>
              navigation.navigate('ItemEditor', {
                collectionId,
                duplicatedItemId: item.id,
              }),
          },
          onSelect !== undefined && {
            title: 'Select',
            icon: 'check-circle-outline',
            onPress: onSelect,
          },
          {
            title: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => void deleteItems([item]),
          },
        ],
      });
    }

    return { moveItems, deleteItems, renameItem, showItemMenu };
  }, [
    collectionId,
    dialogs,
    getContent,
    haptics,
    locale,
    navigation,
    openSheet,
    saveBulk,
    saveEdits,
  ]);

  const overlay = (
    <>
      {sheet}
      {progressPanel}
    </>
  );
  return { actions, overlay };
}
