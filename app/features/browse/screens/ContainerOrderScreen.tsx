import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import {
  Banner,
  BarButton,
  CardFooter,
  IconTile,
  ReorderableList,
  ScreenFrame,
} from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import { useSaveEdits } from '@app/features/sync/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import type { ScreenProps } from '@app/navigation/types';
import { metrics } from '@app/theme';
import { draftContainerOrder } from '@data/edits/bulkDrafts';
import { draftContainerUpdate } from '@data/edits/drafts';
import type { EditDraft } from '@data/edits/types';
import type { Container } from '@data/model';
import { listChildren } from '@data/tree';

import { CONTAINER_ICON } from '../containerIcon';

const TITLE = 'Reorder';

/** Each move is saved at once. */
export function ContainerOrderScreen({
  navigation,
  route,
}: ScreenProps<'ContainerOrder'>): ReactNode {
  const { collectionId, parentId } = route.params;
  const saveEdits = useSaveEdits();
  const submission = useSubmission(getErrorText);

  function saveOrder(drafts: readonly EditDraft[]): Promise<void> {
    return submission.submit(() => saveEdits(collectionId, drafts));
  }

  function restoreNameOrder(containers: readonly Container[]): void {
    void saveOrder(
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
            pinnedHeader={
              submission.error !== undefined && (
                <Banner
                  icon="alert-circle"
                  tone="destructive"
                  message={submission.error}
                />
              )
            }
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
                  saveOrder(draftContainerOrder(reordered))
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
