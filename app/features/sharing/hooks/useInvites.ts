import type { Schemas } from '@app/api/types';
import { useCurrentUser } from '@app/features/session/hooks';

import { useListInvitesQuery } from '../api';

interface InvitesState {
  /** `undefined` until loaded, and while the email is not verified. */
  invites: Schemas['Invite'][] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** The pending invites to the signed-in user. */
export function useInvites(): InvitesState {
  const isVerified = useCurrentUser()?.emailVerified === true;
  const { data, error, refetch } = useListInvitesQuery(undefined, {
    skip: !isVerified,
  });
  return { invites: data?.invites, error, refetch };
}

export function useInviteCount(): number {
  return useInvites().invites?.length ?? 0;
}
