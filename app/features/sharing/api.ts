import { getCollectionTags, serverApi } from '@app/api/serverApi';
import type { Schemas } from '@app/api/types';

interface CollectionReference {
  collectionId: string;
}

interface MemberReference extends CollectionReference {
  userId: string;
}

export const {
  useAcceptInviteMutation,
  useCreateInviteMutation,
  useDeclineInviteMutation,
  useExploreCollectionsInfiniteQuery,
  useListCollectionInvitesQuery,
  useListInvitesQuery,
  useListMembersQuery,
  useRemoveMemberMutation,
  useRevokeInviteMutation,
  useTransferOwnershipMutation,
  useUpdateMemberMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query<Schemas['MemberList'], CollectionReference>({
      query: ({ collectionId }) => ({
        url: `/collections/${collectionId}/members`,
      }),
      providesTags: getCollectionTags,
    }),
    updateMember: build.mutation<
      unknown,
      MemberReference & Schemas['UpdateMemberRequest']
    >({
      query: ({ collectionId, userId, role }) => ({
        method: 'PATCH',
        url: `/collections/${collectionId}/members/${userId}`,
        data: { role },
      }),
      invalidatesTags: getCollectionTags,
    }),
    removeMember: build.mutation<unknown, MemberReference>({
      query: ({ collectionId, userId }) => ({
        method: 'DELETE',
        url: `/collections/${collectionId}/members/${userId}`,
      }),
      invalidatesTags: getCollectionTags,
    }),
    transferOwnership: build.mutation<unknown, MemberReference>({
      query: ({ collectionId, userId }) => ({
        method: 'POST',
        url: `/collections/${collectionId}/ownership`,
        data: { userId },
      }),
      invalidatesTags: getCollectionTags,
    }),
    listCollectionInvites: build.query<
      Schemas['InviteList'],
      CollectionReference
    >({
      query: ({ collectionId }) => ({
        url: `/collections/${collectionId}/invites`,
      }),
      providesTags: (result, error, reference) => [
        'Invites',
        ...getCollectionTags(result, error, reference),
      ],
    }),
    createInvite: build.mutation<
      unknown,
      CollectionReference & Schemas['EmailRequest']
    >({
      query: ({ collectionId, email }) => ({
        method: 'POST',
        url: `/collections/${collectionId}/invites`,
        data: { email },
      }),
      invalidatesTags: ['Invites'],
    }),
    revokeInvite: build.mutation<unknown, string>({
      query: inviteId => ({ method: 'DELETE', url: `/invites/${inviteId}` }),
      invalidatesTags: ['Invites'],
    }),
    listInvites: build.query<Schemas['InviteList'], void>({
      query: () => ({ url: '/invites' }),
      providesTags: ['Invites'],
    }),
    acceptInvite: build.mutation<unknown, string>({
      query: inviteId => ({
        method: 'POST',
        url: `/invites/${inviteId}/accept`,
      }),
      invalidatesTags: ['Invites'],
    }),
    declineInvite: build.mutation<unknown, string>({
      query: inviteId => ({
        method: 'POST',
        url: `/invites/${inviteId}/decline`,
      }),
      invalidatesTags: ['Invites'],
    }),
    exploreCollections: build.infiniteQuery<
      Schemas['ExplorePage'],
      string,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/explore',
        params: { q: queryArg || undefined, cursor: pageParam },
      }),
      providesTags: ['Explore'],
    }),
  }),
});
