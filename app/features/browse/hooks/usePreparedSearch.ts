import { useEffect } from 'react';

import { useServices } from '@app/services';
import type { CollectionContent } from '@data/model';
import { prepareSearch } from '@data/search';

/** The longest that one batch keeps the JavaScript thread. */
const BATCH_DURATION_MS = 12;

/** Builds the search texts in short batches, so that the first keystroke finds them cached. */
export function usePreparedSearch({
  fields,
  itemShards,
}: CollectionContent): void {
  const { clock } = useServices();
  useEffect(() => {
    const remainingShards = [...itemShards];
    let cancelTimer = clock.setTimeout(prepareBatch, 0);

    function prepareBatch(): void {
      const deadline = clock.now() + BATCH_DURATION_MS;
      while (clock.now() < deadline) {
        const shard = remainingShards.pop();
        if (!shard) {
          return;
        }
        prepareSearch(fields, shard);
      }
      cancelTimer = clock.setTimeout(prepareBatch, 0);
    }
    return () => cancelTimer();
  }, [clock, fields, itemShards]);
}
