import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '@app/api/types';
import { EmptyState } from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import { useCurrentUser } from '@app/features/session/hooks';
import type { ScreenProps, StackNavigation } from '@app/navigation/types';
import { useServices } from '@app/services';
import type { CollectionContent } from '@data/model';
import { getItem } from '@data/shards';

import { useListActivityInfiniteQuery } from '../api';
import { ActivityRow } from '../components/ActivityRow';
import { TimelineScreen } from '../components/TimelineScreen';
import type { ChangeContext } from '../describeChanges';
import { describeEntry } from '../describeEntry';
import { formatTimeOfDay } from '../times';

const TITLE = 'Activity';

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactNode {
  const { collectionId, itemId } = route.params;
  return (
    <CollectionGate collectionId={collectionId} title={TITLE}>
      {content => <ActivityList content={content} itemId={itemId} />}
    </CollectionGate>
  );
}

interface ActivityListProps {
  content: CollectionContent;
  /** Limits the list to one item. */
  itemId: string | undefined;
}

function ActivityList({ content, itemId }: ActivityListProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { locale } = useServices();
  const userId = useCurrentUser()?.id;
  const collectionId = content.collection.id;
  const query = useListActivityInfiniteQuery({ collectionId, itemId });
  const pages = query.data?.pages;
  const context: ChangeContext = {
    fields: content.fields,
    collectionName: content.collection.name,
    containerNames: Object.fromEntries(
      pages?.flatMap(page => Object.entries(page.containerNames)) ?? [],
    ),
    locale,
  };

  function renderEntry(entry: Schemas['ActivityEntry']): ReactNode {
    const description = describeEntry(entry, userId, context);
    const linkedItem =
      !itemId && description.itemId && getItem(content, description.itemId);
    return (
      <ActivityRow
        description={description}
        timeText={formatTimeOfDay(entry.createdAt, locale)}
        onPress={
          linkedItem
            ? () =>
                navigation.push('ItemDetail', {
                  collectionId,
                  itemId: linkedItem.id,
                })
            : undefined
        }
      />
    );
  }

  return (
    <TimelineScreen
      title={TITLE}
      introduction={itemId && getItem(content, itemId)?.name}
      query={query}
      entries={pages?.flatMap(page => page.entries)}
      getTime={entry => entry.createdAt}
      renderEntry={renderEntry}
      emptyState={
        <EmptyState
          icon="history"
          tint="teal"
          title="No activity yet"
          message="Changes appear here once they have synced, with who made them."
        />
      }
      offlineMessage="Activity needs a connection."
    />
  );
}
