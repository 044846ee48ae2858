import { type ReactNode, useState } from 'react';

import { getErrorText } from '@app/api/errors';
import type { Schemas } from '@app/api/types';
import { EmptyState } from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import {
  useIsOnline,
  useSaveEdits,
  useShowNotice,
} from '@app/features/sync/hooks';
import type { ScreenProps } from '@app/navigation/types';
import { draftRestore } from '@data/edits/drafts';
import type { Collection } from '@data/model';
import { hasRole } from '@data/roles';

import { useListTrashInfiniteQuery } from '../api';
import { TimelineScreen } from '../components/TimelineScreen';
import { TrashRow } from '../components/TrashRow';

type TrashEntry = Schemas['TrashEntry'];

const TITLE = 'Trash';

/** A row that is deleted again has a new key. */
function getDeletionKey({ id, deletedAt }: TrashEntry): string {
  return `${id} ${deletedAt}`;
}

export function TrashScreen({ route }: ScreenProps<'Trash'>): ReactNode {
  return (
    <CollectionGate collectionId={route.params.collectionId} title={TITLE}>
      {({ collection }) => <TrashList collection={collection} />}
    </CollectionGate>
  );
}

function TrashList({ collection }: { collection: Collection }): ReactNode {
  const query = useListTrashInfiniteQuery({ collectionId: collection.id });
  const saveEdits = useSaveEdits();
  const showNotice = useShowNotice();
  const isOnline = useIsOnline();
  // The server lists a row until the queued restoration reaches it.
  const [restoredKeys, setRestoredKeys] = useState<readonly string[]>([]);
  const canRestore = hasRole(collection.role, 'WRITE');

  async function restoreEntry(entry: TrashEntry): Promise<void> {
    try {
      await saveEdits(collection.id, draftRestore(entry.type, entry.id));
    } catch (error) {
      showNotice(getErrorText(error));
      return;
    }
    setRestoredKeys(keys => [...keys, getDeletionKey(entry)]);
    showNotice(
      isOnline
        ? `Restored “${entry.name}”`
        : `“${entry.name}” will be restored when you're back online.`,
    );
  }

  return (
    <TimelineScreen
      title={TITLE}
      introduction="Deleted things stay here for 30 days. Containers come back with their contents."
      query={query}
      entries={query.data?.pages
        .flatMap(page => page.entries)
        .filter(entry => !restoredKeys.includes(getDeletionKey(entry)))}
      getTime={entry => entry.deletedAt}
      renderEntry={entry => (
        <TrashRow
          entry={entry}
          tint={collection.color}
          onRestore={canRestore ? () => void restoreEntry(entry) : undefined}
        />
      )}
      emptyState={
        <EmptyState
          icon="trash-can-outline"
          tint="gray"
          title="Trash is empty"
          message="Deleted items and containers stay here for 30 days."
        />
      }
      offlineMessage="Trash needs a connection."
    />
  );
}
