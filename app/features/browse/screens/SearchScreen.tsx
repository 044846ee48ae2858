import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, SearchField } from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import type {
  RouteParams,
  ScreenProps,
  StackNavigation,
} from '@app/navigation/types';
import type { CollectionContent } from '@data/model';

import { ResultsScreen } from '../components/ResultsScreen';
import { usePreparedSearch } from '../hooks/usePreparedSearch';
import { useScanSearch } from '../hooks/useScanSearch';

const TITLE = 'Search';

interface SearchViewProps {
  content: CollectionContent;
  params: RouteParams['Search'];
}

function SearchView({ content, params }: SearchViewProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const [query, setQuery] = useState(params.query ?? '');
  // The input updates first, and the results follow in a render that the next keystroke can interrupt.
  const deferredQuery = useDeferredValue(query);
  const [scanner, openScanner] = useScanSearch(setQuery);
  usePreparedSearch(content);
  const { collection } = content;

  return (
    <ResultsScreen
      content={content}
      screen={{
        title: TITLE,
        pinnedHeader: (
          <>
            <SearchField
              onScan={openScanner}
              autoFocus={
                params.query === undefined && params.tags === undefined
              }
              placeholder={`Search ${collection.name}`}
              value={query}
              onChangeText={setQuery}
              style={styles.field}
            />
            {scanner}
          </>
        ),
      }}
      query={deferredQuery}
      initialTags={params.tags}
      prompt={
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
