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
  type LoadState,
  useCollectionLoadState,
  useCollections,
  useRefresh,
} from '@app/features/sync/hooks';
import type { CollectionContent, Role } from '@data/model';
import { hasRole } from '@data/roles';

import { useDisplayedContent } from '../hooks/useDisplayedContent';

interface FallbackScreenProps {
  collectionId: string;
  /** The screen's title until its content renders. Defaults to the collection's name. */
  title?: string;
  isModal?: boolean;
  children: ReactNode;
}

interface CollectionGateProps extends Omit<FallbackScreenProps, 'children'> {
  minimumRole?: Role;
  children: (content: CollectionContent) => ReactNode;
}

function FallbackScreen({
  collectionId,
  title,
  isModal = false,
  children,
}: FallbackScreenProps): ReactNode {
  const navigation = useNavigation();
  const collection = useCollections().find(({ id }) => id === collectionId);
  return (
    <Screen
      title={title ?? collection?.name ?? ''}
      isModal={isModal}
      leading={
        isModal ? (
          <CloseButton title="Close" onPress={() => navigation.goBack()} />
        ) : undefined
      }
    >
      {children}
    </Screen>
  );
}

function LoadStateView({ status, progress }: LoadState): ReactNode {
  const { refresh } = useRefresh();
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

/** Renders a screen once its collection has loaded, provided that the user has `minimumRole`. */
export function CollectionGate({
  minimumRole,
  children,
  ...screenProps
}: CollectionGateProps): ReactNode {
  const content = useDisplayedContent(screenProps.collectionId);
  const loadState = useCollectionLoadState(screenProps.collectionId);

  if (!content) {
    return (
      <FallbackScreen {...screenProps}>
        <LoadStateView {...loadState} />
      </FallbackScreen>
    );
  }
  if (minimumRole && !hasRole(content.collection.role, minimumRole)) {
    return (
      <FallbackScreen {...screenProps}>
        <EmptyState
          icon="lock-outline"
          tint="gray"
          title="You can't change this"
          message="Ask the collection's owner if you need to."
        />
      </FallbackScreen>
    );
  }
  return children(content);
}
