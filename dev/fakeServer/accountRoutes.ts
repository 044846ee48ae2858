import { randomInt } from 'node:crypto';

import { z } from 'zod';

import type { Schemas, User } from '@app/api/types';
import { generateId } from '@data/ids';
import {
  CODE_LENGTH,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from '@data/schemas/account';

import { createEmptyResponse, RequestError, type Routes } from './routing';
import type { FakeState } from './state';

export const emailRequestSchema = z.object({ email: emailSchema });
const signUpSchema = emailRequestSchema.extend({
  password: newPasswordSchema,
  displayName: displayNameSchema,
});
const signInSchema = emailRequestSchema.extend({ password: z.string() });
const verificationSchema = emailRequestSchema.extend({ code: z.string() });

function createUser(
  state: FakeState,
  email: string,
  displayName: string,
  password?: string,
): User {
  const hasPassword = password !== undefined;
  const user = {
    id: generateId(),
    email,
    displayName,
    emailVerified: false,
    hasPassword,
    requiresCurrentPassword: hasPassword,
    createdAt: new Date().toISOString(),
  };
  state.accountsByEmail.set(email, { user, password });
  return user;
}

function createSession(
  state: FakeState,
  user: User,
  isNewAccount: boolean,
): Schemas['Session'] {
  const token = generateId();
  state.usersByToken.set(token, user);
  return { token, user, isNewAccount, passwordCleared: false };
}

function issueCode(state: FakeState, email: string): void {
  state.codesByEmail.set(
    email,
    String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0'),
  );
}

export const accountRoutes: Routes = {
  async 'POST /auth/signup'({ state, request }) {
    const { email, password, displayName } = signUpSchema.parse(
      await request.json(),
    );
    if (state.accountsByEmail.has(email)) {
      throw new RequestError(409, 'email_taken');
    }
    issueCode(state, email);
    return Response.json(
      createSession(
        state,
        createUser(state, email, displayName, password),
        true,
      ),
      { status: 201 },
    );
  },

  async 'POST /auth/signin'({ state, request }) {
    const { email, password } = signInSchema.parse(await request.json());
    const account = state.accountsByEmail.get(email);
    if (account?.password !== password) {
      throw new RequestError(401, 'invalid_credentials');
    }
    return Response.json(createSession(state, account.user, false));
  },

  async 'POST /auth/code/request'({ state, request }) {
    issueCode(state, emailRequestSchema.parse(await request.json()).email);
    return createEmptyResponse();
  },

  async 'POST /auth/code/verify'({ state, request }) {
    const { email, code } = verificationSchema.parse(await request.json());
    if (state.codesByEmail.get(email) !== code) {
      throw new RequestError(401, 'invalid_code');
    }
    state.codesByEmail.delete(email);
    const existingUser = state.accountsByEmail.get(email)?.user;
    const user = existingUser ?? createUser(state, email, '');
    user.emailVerified = true;
    return Response.json(createSession(state, user, !existingUser));
  },

  'POST /auth/signout'({ state, token }) {
    state.usersByToken.delete(token);
    return createEmptyResponse();
  },

  'DELETE /account'({ state, requireUser }) {
    const user = requireUser();
    state.accountsByEmail.delete(user.email);
    state.usersByToken.forEach((sessionUser, token) => {
      if (sessionUser === user) {
        state.usersByToken.delete(token);
      }
    });
    state.collections.forEach((collection, id) => {
      if (collection.getRole(user) === 'OWNER') {
        state.collections.delete(id);
      }
      collection.members.delete(user.id);
    });
    return createEmptyResponse();
  },
};
