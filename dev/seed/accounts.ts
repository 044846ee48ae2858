import type { components } from '@app/api/schema.gen';
import type { MailServer } from '@dev/backend/mailServer';

import type { ApiClient } from './apiClient';
import { createApiClient, getResponseData } from './apiClient';

type Session = components['schemas']['Session'];

export interface Login {
  email: string;
  password: string;
  displayName: string;
}

export interface Account extends Login {
  id: string;
  session: Session;
  /** Signed in as this account. */
  api: ApiClient;
}

function createAccount(
  serverUrl: string,
  login: Login,
  session: Session,
): Account {
  const api = createApiClient(serverUrl, session.token);
  return { ...login, id: session.user.id, session, api };
}

export async function signUp(
  serverUrl: string,
  login: Login,
): Promise<Account> {
  const { email, password, displayName } = login;
  const session = await getResponseData(
    createApiClient(serverUrl).POST('/auth/signup', {
      body: { email, password, displayName },
    }),
  );
  return createAccount(serverUrl, login, session);
}

export async function signIn(
  serverUrl: string,
  login: Login,
): Promise<Account> {
  const { email, password } = login;
  const session = await getResponseData(
    createApiClient(serverUrl).POST('/auth/signin', {
      body: { email, password },
    }),
  );
  return createAccount(serverUrl, login, session);
}

/** Signs up, then verifies the email with the code that sign-up sends. */
export async function signUpVerified(
  serverUrl: string,
  mail: MailServer,
  login: Login,
): Promise<Account> {
  const { api, email } = await signUp(serverUrl, login);
  const code = await mail.waitForCode(email);
  const session = await getResponseData(
    api.POST('/auth/code/verify', { body: { email, code } }),
  );
  return createAccount(serverUrl, login, session);
}
