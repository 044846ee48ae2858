import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { type MenuAction, useDialogs } from '@app/components';
import { useGetCollectionContent } from '@app/features/sync/hooks';
import { useSheet } from '@app/hooks/useSheet';
import { useServices } from '@app/services';
import { draftContainerDelete, draftContainerUpdate } from '@data/edits/drafts';
import type { DeleteMode } from '@data/edits/types';
import { countItemsWithin } from '@data/itemIndex';
import type { CollectionContent, Container } from '@data/model';
import { formatQuantity } from '@data/numbers';
import { getContainerName } from '@data/paths';
import { getNextSortIndex, isWithin, listDescendants } from '@data/tree';

import { ContainerPicker } from '../components/ContainerPicker';
import { useSaveAction } from './useSaveAction';

export interface ContainerActions {
  /** The entries that rename, annotate, move and delete `container`. `onDelete` runs just before a deletion. */
  listMenuActions: (
    container: Container,
    onDelete?: () => void,
  ) => MenuAction[];
  /** The long-press menu. */
  showContainerMenu: (container: Container) => void;
}

/** Returns "30 items and 2 containers", or '' for an empty container. */
function describeContents(
  content: CollectionContent,
  containerId: string,
  locale: string,
): string {
  const itemCount = countItemsWithin(content, containerId);
  const childCount = listDescendants(content.containers, containerId).length;
  return [
    itemCount > 0 && formatQuantity(itemCount, 'item', locale),
    childCount > 0 && formatQuantity(childCount, 'container', locale),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Returns stable actions with Undo, and the `overlay` that the caller must render for them. */
export function useContainerActions(collectionId: string): {
  actions: ContainerActions;
  overlay: ReactNode;
} {
  const navigation = useNavigation();
  const { haptics, locale } = useServices();
  const { showMenu } = useDialogs();
  const getContent = useGetCollectionContent();
  const saveAction = useSaveAction(collectionId);
  const [overlay, openSheet] = useSheet();

  const actions = useMemo((): ContainerActions => {
    function validateMove(
      container: Container,
      parentId: string | null,
    ): string | undefined {
      const containers = getContent(collectionId)?.containers ?? {};
      return isWithin(containers, parentId, container.id)
        ? `You can't move “${container.name}” into itself or a container inside it.`
        : undefined;
    }

    function saveMove(container: Container, parentId: string | null): void {
      const content = getContent(collectionId);
      if (content && parentId !== container.parentId) {
        const sortIndex = getNextSortIndex(content.containers, parentId);
        void saveAction(
          draftContainerUpdate(container, { parentId, sortIndex }),
          {
            undoMessage: `Moved “${container.name}” to ${getContainerName(content, parentId)}`,
          },
        );
      }
    }

    function moveContainer(container: Container): void {
      openSheet(close => (
        <ContainerPicker
          collectionId={collectionId}
          title={`Move “${container.name}” to`}
          selectedId={container.parentId}
          validate={parentId => validateMove(container, parentId)}
          onSelect={parentId => saveMove(container, parentId)}
          onClose={close}
        />
      ));
    }

    function deleteContainer(
      container: Container,
      onDelete?: () => void,
    ): void {
      const content = getContent(collectionId);
      if (!content) {
        return;
      }
      function saveDeletion(deleteMode: DeleteMode): void {
        haptics.playEffect('warning');
        onDelete?.();
        void saveAction(draftContainerDelete(container.id, deleteMode), {
          undoMessage: `Deleted “${container.name}”`,
        });
      }
      const contents = describeContents(content, container.id, locale);
      showMenu({
        title: `Delete “${container.name}”?`,
        subtitle: contents ? `It holds ${contents}.` : "It's empty.",
        actions: [
          contents !== '' && {
            title: "Keep what's inside",
            subtitle: `Move it to ${getContainerName(content, container.parentId)}, and delete only the container.`,
            icon: 'arrow-up-left',
            onPress: () => saveDeletion('move_contents'),
          },
          {
            title: contents ? 'Delete everything inside' : 'Delete container',
            subtitle: 'You can restore it from Trash for 30 days.',
            icon: 'trash-can-outline',
            isDestructive: true,
            // What another member has just added to a container that looks empty is kept.
            onPress: () =>
              saveDeletion(contents ? 'recursive' : 'move_contents'),
          },
        ],
      });
    }

    function listMenuActions(
      container: Container,
      onDelete?: () => void,
    ): MenuAction[] {
      const openEditor = (focusedInput: 'name' | 'note'): void =>
        navigation.navigate('ContainerEditor', {
          collectionId,
          containerId: container.id,
          focusedInput,
        });
      return [
        {
          title: 'Rename',
          icon: 'form-textbox',
          onPress: () => openEditor('name'),
        },
        {
          title: container.note ? 'Edit note' : 'Add a note',
          icon: 'note-text-outline',
          onPress: () => openEditor('note'),
        },
        {
          title: 'Move',
          icon: 'folder-move-outline',
          onPress: () => moveContainer(container),
        },
        {
          title: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => deleteContainer(container, onDelete),
        },
      ];
    }

    function showContainerMenu(container: Container): void {
      haptics.playEffect('impact');
      showMenu({ title: container.name, actions: listMenuActions(container) });
    }

    return { listMenuActions, showContainerMenu };
  }, [
    collectionId,
    getContent,
    haptics,
    locale,
    navigation,
    openSheet,
    saveAction,
    showMenu,
  ]);

  return { actions, overlay };
}
