import type { ReactNode } from 'react';

import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import type { ScreenProps } from '@app/navigation/types';

import { CollectionSearchButton } from '../components/CollectionSearchButton';
import { ResultsScreen } from '../components/results/ResultsScreen';

const TITLE = 'All items';

export function AllItemsScreen({ route }: ScreenProps<'AllItems'>): ReactNode {
  return (
    <CollectionGate collectionId={route.params.collectionId} title={TITLE}>
      {content => (
        <ResultsScreen
          content={content}
          screen={{ title: TITLE, titleMode: 'large' }}
          header={<CollectionSearchButton collection={content.collection} />}
        />
      )}
    </CollectionGate>
  );
}
