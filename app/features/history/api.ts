import { getCollectionTags, serverApi } from '@app/api/serverApi';
import type { Schemas } from '@app/api/types';

import type { HistoryParams } from './routes';

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: Cursor }): Cursor => page.nextCursor,
};

export const { useListActivityInfiniteQuery, useListTrashInfiniteQuery } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      listTrash: build.infiniteQuery<
        Schemas['TrashPage'],
        HistoryParams['Trash'],
        Cursor
      >({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: `/collections/${queryArg.collectionId}/trash`,
          params: { cursor: pageParam },
        }),
        providesTags: getCollectionTags,
      }),
      listActivity: build.infiniteQuery<
        Schemas['ActivityPage'],
        HistoryParams['Activity'],
        Cursor
      >({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: `/collections/${queryArg.collectionId}/activity`,
          params: { itemId: queryArg.itemId, cursor: pageParam },
        }),
        providesTags: getCollectionTags,
      }),
    }),
  });
