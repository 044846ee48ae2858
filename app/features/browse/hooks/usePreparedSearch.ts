import { useEffect, useState } from 'react';

import { createCheckpoint, everyInChunks } from '@data/checkpoint';
import type { CollectionContent } from '@data/model';
import { prepareSearch } from '@data/search';
import { countItems } from '@data/shards';

/** Up to this many items, a query can build the search texts without a noticeable pause. */
const SMALL_ITEM_COUNT = 200;

/** Builds the search texts in chunks. Returns whether a query can now run without blocking the UI. */
export function usePreparedSearch(content: CollectionContent): boolean {
  const { fields, itemShards } = content;
  const [isPrepared, setIsPrepared] = useState(
    () => countItems(content) <= SMALL_ITEM_COUNT,
  );

  useEffect(() => {
    if (isPrepared) {
      return undefined;
    }
    let isCurrent = true;
    void everyInChunks(itemShards, createCheckpoint(), shard => {
      prepareSearch(fields, shard);
      return isCurrent;
    }).then(isComplete => isComplete && setIsPrepared(true));
    return () => {
      isCurrent = false;
    };
  }, [fields, isPrepared, itemShards]);

  return isPrepared;
}
