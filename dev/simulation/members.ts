import type { Schemas } from '@app/api/types';
import type { TestBackend } from '@dev/backend';
import type { Account } from '@dev/seed/accounts';
import { signUpVerified } from '@dev/seed/accounts';
import { getResponseData } from '@dev/seed/apiClient';

export type MemberRole = Schemas['UpdateMemberRequest']['role'];

/** The users of one run at a time. Runs reuse them, because signing up waits for mail. */
export interface Accounts {
  owner: Account;
  members: [Account, Account];
}

export async function createAccounts(
  { url, mail }: TestBackend,
  prefix: string,
): Promise<Accounts> {
  const signUp = (name: string): Promise<Account> =>
    signUpVerified(url, mail, {
      email: `${prefix}-${name}@example.com`,
      displayName: name,
      password: 'correct horse',
    });
  return {
    owner: await signUp('owner'),
    members: [await signUp('first'), await signUp('second')],
  };
}

/** Invites a non-member first. `role: null` removes the member. */
export async function changeMembership(
  owner: Account,
  member: Account,
  collectionId: string,
  { isMember, role }: { isMember: boolean; role: MemberRole | null },
): Promise<void> {
  const route = '/collections/{id}/members/{userId}';
  const params = { path: { id: collectionId, userId: member.id } };
  if (role === null) {
    if (isMember) {
      await owner.api.DELETE(route, { params });
    }
    return;
  }
  if (!isMember) {
    const invite = await getResponseData(
      owner.api.POST('/collections/{id}/invites', {
        params,
        body: { email: member.email },
      }),
    );
    await member.api.POST('/invites/{id}/accept', {
      params: { path: { id: invite.id } },
    });
  }
  await owner.api.PATCH(route, { params, body: { role } });
}

export async function listOwnedCollectionIds({
  api,
}: Account): Promise<string[]> {
  const { collections } = await getResponseData(api.GET('/collections'));
  return collections.filter(({ role }) => role === 'OWNER').map(({ id }) => id);
}
