import { serverApi } from '@app/api/serverApi';
import type { Schemas, User } from '@app/api/types';

export const {
  useDeleteAccountMutation,
  useSetPasswordMutation,
  useUpdateAccountMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    updateAccount: build.mutation<User, Schemas['UpdateAccountRequest']>({
      query: data => ({ method: 'PATCH', url: '/account', data }),
    }),
    setPassword: build.mutation<User, Schemas['SetPasswordRequest']>({
      query: data => ({ method: 'PUT', url: '/account/password', data }),
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({ method: 'DELETE', url: '/account' }),
    }),
  }),
});
