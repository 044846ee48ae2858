import { serverApi } from '@app/api/serverApi';
import type { Schemas } from '@app/api/types';

export const {
  useRequestCodeMutation,
  useSignInMutation,
  useSignUpMutation,
  useVerifyCodeMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<Schemas['Session'], Schemas['SignUpRequest']>({
      query: data => ({ method: 'POST', url: '/auth/signup', data }),
    }),
    signIn: build.mutation<Schemas['Session'], Schemas['SignInRequest']>({
      query: data => ({ method: 'POST', url: '/auth/signin', data }),
    }),
    requestCode: build.mutation<unknown, Schemas['EmailRequest']>({
      query: data => ({ method: 'POST', url: '/auth/code/request', data }),
    }),
    verifyCode: build.mutation<
      Schemas['Session'],
      Schemas['VerifyCodeRequest']
    >({
      query: data => ({ method: 'POST', url: '/auth/code/verify', data }),
    }),
  }),
});
