import { type ReactNode, useState } from 'react';

import { Banner, EmptyState, Sheet } from '@app/components';
import { useCollectionContent } from '@app/features/sync/hooks';
import { useServices } from '@app/services';

import { QueryField } from './QueryField';
import { ContainerTree } from './tree/ContainerTree';

export interface ContainerPickerProps {
  collectionId: string;
  title: string;
  /** The current location. `null` is the root; omit it when there are several. */
  selectedId?: string | null;
  /** Returns the message that refuses `containerId`. The sheet then stays open. */
  validate?: (containerId: string | null) => string | undefined;
  onSelect: (containerId: string | null) => void;
  onClose: () => void;
}

/** Up to this many containers, the whole tree starts expanded, so any of them is one tap away. */
const EXPANDED_CONTAINER_COUNT = 60;

/** A sheet that chooses a container or the root. It is open while mounted, and closes on a choice. */
export function ContainerPicker({
  collectionId,
  title,
  selectedId,
  validate,
  onSelect,
  onClose,
}: ContainerPickerProps): ReactNode {
  const { haptics } = useServices();
  const content = useCollectionContent(collectionId);
  const [query, setQuery] = useState('');
  const [error, setError] = useState<string>();
  if (!content) {
    return null;
  }

  function selectContainer(containerId: string | null): void {
    const message = validate?.(containerId);
    setError(message);
    if (message === undefined) {
      onClose();
      onSelect(containerId);
    } else {
      haptics.playEffect('warning');
    }
  }

  return (
    <Sheet title={title} size="full" onClose={onClose}>
      <QueryField placeholder="Find a container" onQueryChange={setQuery} />
      {error !== undefined && (
        <Banner icon="alert-circle" tone="destructive" message={error} />
      )}
      <ContainerTree
        content={content}
        selectedId={selectedId}
        query={query}
        isInitiallyExpanded={
          Object.keys(content.containers).length <= EXPANDED_CONTAINER_COUNT
        }
        onSelect={selectContainer}
        ListEmptyComponent={
          query.trim() === '' ? null : (
            <EmptyState
              icon="magnify"
              tint="gray"
              title="No containers found"
              message="Check the spelling, or clear the search to see them all."
            />
          )
        }
      />
    </Sheet>
  );
}
