import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@app/components';
import type { Collection } from '@data/model';
import { hasRole } from '@data/roles';

interface MissingItemScreenProps {
  collection: Collection;
  isModal?: boolean;
}

export function MissingItemScreen({
  collection,
  isModal,
}: MissingItemScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Item" titleMode="onScroll" isModal={isModal}>
      <EmptyState
        icon="cube-off-outline"
        tint="gray"
        title="This item is gone"
        message={
          hasRole(collection.role, 'WRITE')
            ? 'It was deleted. Deleted items stay in the Trash for 30 days.'
            : 'It was deleted from this collection.'
        }
      >
        <Button
          title="Go back"
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Screen>
  );
}
