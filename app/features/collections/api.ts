import { serverApi } from '@app/api/serverApi';

export const { useDeleteCollectionMutation, useSetVisibilityMutation } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      setVisibility: build.mutation<
        unknown,
        { collectionId: string; isPublic: boolean }
      >({
        query: ({ collectionId, isPublic }) => ({
          url: `/collections/${collectionId}`,
          method: 'PATCH',
          data: { isPublic },
        }),
        invalidatesTags: ['Explore'],
      }),
      deleteCollection: build.mutation<unknown, string>({
        query: collectionId => ({
          url: `/collections/${collectionId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Explore'],
      }),
    }),
  });
