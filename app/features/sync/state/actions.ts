import { createAction } from '@reduxjs/toolkit';

import type { CollectionContent } from '@data/model';

/** The user has left or deleted a collection, or has lost access to it. */
export const collectionRemoved = createAction<{
  collectionId: string;
  /** The sources of the labels that its pending edits keep. */
  contents: readonly CollectionContent[];
}>('sync/collectionRemoved');
