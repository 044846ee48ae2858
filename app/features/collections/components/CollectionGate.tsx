import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  CloseButton,
  EmptyState,
  ErrorState,
  Screen,
  SkeletonRows,
} from '@app/components';
import { PullProgress } from '@app/features/sync/components';
import {
  useCollectionContent,
  useCollectionLoadState,
  useRefresh,
} from '@app/features/sync/hooks';
import type { CollectionContent, Role } from '@data/model';
import { hasRole } from '@data/roles';

interface CollectionGateProps {
  collectionId: string;
  /** The screen's title until its content renders. */
  title: string;
  minimumRole?: Role;
  isModal?: boolean;
  children: (content: CollectionContent) => ReactNode;
}

/** Renders a screen once its collection has loaded, provided that the user has `minimumRole`. */
export function CollectionGate({
  collectionId,
  title,
  minimumRole,
  isModal = false,
  children,
}: CollectionGateProps): ReactNode {
  const navigation = useNavigation();
  const content = useCollectionContent(collectionId);
  const { status, progress } = useCollectionLoadState(collectionId);
  const { refresh } = useRefresh();

  if (
    content &&
    (!minimumRole || hasRole(content.collection.role, minimumRole))
  ) {
    return children(content);
  }

  function renderState(): ReactNode {
    if (content) {
      return (
        <EmptyState
          icon="lock-outline"
          tint="gray"
          title="You can't change this"
          message="Ask the collection's owner if you need to."
        />
      );
    }
    switch (status) {
      case 'error':
        return (
          <ErrorState
            title="Couldn't load this collection"
            message="Check your connection and try again."
            onRetry={() => void refresh()}
          />
        );
      case 'unavailable':
        return (
          <EmptyState
            icon="archive-off-outline"
            tint="gray"
            title="Collection not available"
            message="It was deleted, or it's no longer shared with you."
          />
        );
      default:
        return (
          <>
            <PullProgress progress={progress} />
            <SkeletonRows />
          </>
        );
    }
  }

  return (
    <Screen
      title={title}
      isModal={isModal}
      leading={
        isModal ? (
          <CloseButton title="Close" onPress={() => navigation.goBack()} />
        ) : undefined
      }
    >
      {renderState()}
    </Screen>
  );
}
