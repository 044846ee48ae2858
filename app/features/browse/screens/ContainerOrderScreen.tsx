import type { ReactNode } from 'react';

import {
  BarButton,
  CardFooter,
  IconTile,
  ReorderableList,
  ScreenFrame,
} from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import type { ScreenProps } from '@app/navigation/types';
import { metrics } from '@app/theme';
import { draftContainerOrder } from '@data/edits/bulkDrafts';
import { draftContainerUpdate } from '@data/edits/drafts';
import type { Container } from '@data/model';
import { listChildren } from '@data/tree';

import { CONTAINER_ICON } from '../containerIcon';
import { useSaveAction } from '../hooks/useSaveAction';

const TITLE = 'Reorder';

/** Each move is saved at once. */
export function ContainerOrderScreen({
  navigation,
  route,
}: ScreenProps<'ContainerOrder'>): ReactNode {
  const { collectionId, parentId } = route.params;
  const saveAction = useSaveAction(collectionId);

  function restoreNameOrder(containers: readonly Container[]): void {
    void saveAction(
      containers.flatMap(container =>
        draftContainerUpdate(container, { sortIndex: 0 }),
      ),
    );
  }

  return (
    <CollectionGate
      collectionId={collectionId}
      title={TITLE}
      minimumRole="WRITE"
      isModal
    >
      {content => {
        const containers = listChildren(content.containers, parentId);
        const hasCustomOrder = containers.some(
          ({ sortIndex }) => sortIndex !== 0,
        );
        return (
          <ScreenFrame
            isModal
            title={TITLE}
            maxWidth={metrics.editorMaxWidth}
            leading={
              hasCustomOrder ? (
                <BarButton
                  title="A to Z"
                  onPress={() => restoreNameOrder(containers)}
                />
              ) : null
            }
            actions={
              <BarButton
                isPrimary
                title="Done"
                onPress={() => navigation.goBack()}
              />
            }
          >
            {scrollBinding => (
              <ReorderableList
                entries={containers}
                describeEntry={container => ({
                  title: container.name,
                  leading: (
                    <IconTile
                      icon={CONTAINER_ICON}
                      tint={content.collection.color}
                      size={36}
                    />
                  ),
                })}
                onReorder={reordered =>
                  saveAction(draftContainerOrder(reordered))
                }
                scrollBinding={scrollBinding}
                footer={
                  <CardFooter>
                    Drag to reorder. Everyone sees this order.
                  </CardFooter>
                }
              />
            )}
          </ScreenFrame>
        );
      }}
    </CollectionGate>
  );
}
