import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, SkeletonRows } from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import type {
  RouteParams,
  ScreenProps,
  StackNavigation,
} from '@app/navigation/types';
import type { Collection, CollectionContent } from '@data/model';

import { QueryField } from '../components/QueryField';
import { ResultsScreen } from '../components/results/ResultsScreen';
import { usePreparedSearch } from '../hooks/usePreparedSearch';
import { useScanSearch } from '../hooks/useScanSearch';

const TITLE = 'Search';

interface SearchViewProps {
  content: CollectionContent;
  params: RouteParams['Search'];
}

function SearchPrompt({ collection }: { collection: Collection }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  return (
    <EmptyState
      icon="magnify"
      tint={collection.color}
      title="Find anything"
      message="Search names, descriptions and fields in every container."
    >
      <Button
        title="Browse all items"
        variant="plain"
        onPress={() =>
          navigation.popTo('AllItems', { collectionId: collection.id })
        }
      />
    </EmptyState>
  );
}

function SearchView({ content, params }: SearchViewProps): ReactNode {
  const [query, setQuery] = useState(params.query ?? '');
  const [scanner, scanCode] = useScanSearch();
  const isPrepared = usePreparedSearch(content);
  const isWaiting = !isPrepared && query.trim() !== '';
  const { collection } = content;

  return (
    <ResultsScreen
      content={content}
      screen={{
        title: TITLE,
        pinnedHeader: (
          <>
            <QueryField
              autoFocus={
                params.query === undefined && params.tags === undefined
              }
              placeholder={`Search ${collection.name}`}
              initialQuery={params.query}
              onQueryChange={setQuery}
              onScan={scanCode}
              style={styles.field}
            />
            {scanner}
          </>
        ),
      }}
      query={isPrepared ? query : ''}
      initialTags={params.tags}
      prompt={
        isWaiting ? <SkeletonRows /> : <SearchPrompt collection={collection} />
      }
    />
  );
}

export function SearchScreen({
  route: { params },
}: ScreenProps<'Search'>): ReactNode {
  return (
    <CollectionGate collectionId={params.collectionId} title={TITLE}>
      {content => <SearchView content={content} params={params} />}
    </CollectionGate>
  );
}

const styles = StyleSheet.create({ field: { marginBottom: 2 } });
