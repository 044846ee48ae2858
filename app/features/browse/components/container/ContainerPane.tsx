import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';

import {
  BarButton,
  Button,
  IconButton,
  type MenuAction,
  MoreButton,
  SectionHeader,
  useDialogs,
} from '@app/components';
import { SyncBadge } from '@app/features/sync/components';
import { useIsTablet } from '@app/hooks/useIsTablet';
import type { StackNavigation } from '@app/navigation/types';
import { listContainerItems } from '@data/itemIndex';
import type { CollectionContent, Container } from '@data/model';
import { getContainerName } from '@data/paths';
import { hasRole } from '@data/roles';
import { listChildren } from '@data/tree';

import { useContainerActions } from '../../hooks/useContainerActions';
import { useOpenContainer } from '../../hooks/useOpenContainer';
import { useSelection } from '../../hooks/useSelection';
import { useViewActions } from '../../hooks/useViewActions';
import { ContainerRow } from '../list/ContainerRow';
import { ItemListScreen } from '../list/ItemListScreen';
import { SortButton } from '../list/SortButton';
import { CollectionShortcuts } from './CollectionShortcuts';
import { ContainerFooter } from './ContainerFooter';
import { ContainerHeader } from './ContainerHeader';

interface ContainerPaneProps {
  content: CollectionContent;
  containerId: string | null;
}

const TABLET_MAX_WIDTH = 960;

/** One container's children and items: the whole screen on a phone, the right side on a tablet. */
export function ContainerPane({
  content,
  containerId,
}: ContainerPaneProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const isTablet = useIsTablet();
  const { collection, containers } = content;
  const collectionId = collection.id;
  const container = containerId === null ? undefined : containers[containerId];
  const title = getContainerName(content, containerId);
  const canEdit = hasRole(collection.role, 'WRITE');
  const children = listChildren(containers, containerId);
  const items = listContainerItems(content, containerId);

  const selection = useSelection();
  const { selectAction, layoutAction } = useViewActions(
    collection,
    selection,
    items.length > 0,
  );
  const { actions: containerActions, overlay } =
    useContainerActions(collectionId);
  const openContainer = useOpenContainer(collectionId);
  const openChild = useCallback(
    (child: Container) => openContainer(child.id),
    [openContainer],
  );
  const { showMenu } = useDialogs();
  const [isItemHeaderVisible, setIsItemHeaderVisible] = useState(true);

  function addItem(): void {
    navigation.navigate('ItemEditor', { collectionId, containerId });
  }

  function leaveContainer(): void {
    if (isTablet) {
      openContainer(container?.parentId ?? null);
    } else {
      navigation.goBack();
    }
  }

  function listMenuActions(): (MenuAction | false)[] {
    return [
      ...(isTablet ? [] : [selectAction, layoutAction]),
      canEdit &&
        children.length > 1 && {
          title: 'Reorder containers',
          icon: 'swap-vertical',
          onPress: () =>
            navigation.navigate('ContainerOrder', {
              collectionId,
              parentId: containerId,
            }),
        },
      ...(canEdit && container
        ? containerActions.listMenuActions(container, leaveContainer)
        : []),
    ];
  }

  function showContainerMenu(): void {
    showMenu({
      title,
      actions: listMenuActions(),
      renderFooter: closeMenu => (
        <CollectionShortcuts
          navigation={navigation}
          content={content}
          containerId={containerId}
          onClose={closeMenu}
        />
      ),
    });
  }

  const barActions = (
    <>
      {collection.role !== null && <SyncBadge collectionId={collectionId} />}
      {canEdit && !isItemHeaderVisible && (
        <IconButton icon="plus" label="Add an item" onPress={addItem} />
      )}
      {isTablet && layoutAction && (
        <IconButton
          icon={layoutAction.icon}
          label={layoutAction.title}
          size={24}
          onPress={layoutAction.onPress}
        />
      )}
      {isTablet && selectAction && (
        <BarButton title="Select" onPress={selectAction.onPress} />
      )}
      <MoreButton onPress={showContainerMenu} />
    </>
  );

  return (
    <>
      <ItemListScreen
        content={content}
        screen={{
          title,
          titleMode: 'large',
          leading: isTablet ? null : undefined,
          maxWidth: TABLET_MAX_WIDTH,
          actions: barActions,
        }}
        header={<ContainerHeader content={content} containerId={containerId} />}
        containers={children}
        renderContainer={child => (
          <ContainerRow
            content={content}
            container={child}
            onPress={openChild}
            onLongPress={
              canEdit ? containerActions.showContainerMenu : undefined
            }
          />
        )}
        itemHeader={
          <SectionHeader title="Items" size="large">
            {items.length > 0 && <SortButton content={content} />}
            {canEdit && (
              <Button
                title="Add item"
                icon="plus"
                size="small"
                onPress={addItem}
              />
            )}
          </SectionHeader>
        }
        items={items}
        listFooter={
          <ContainerFooter content={content} containerId={containerId} />
        }
        selection={selection}
        onItemHeaderVisibilityChange={setIsItemHeaderVisible}
      />
      {overlay}
    </>
  );
}
