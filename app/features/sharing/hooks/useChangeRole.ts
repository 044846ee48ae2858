import type { Schemas } from '@app/api/types';
import { useViewPreferences } from '@app/features/sync/hooks';

import { useUpdateMemberMutation } from '../api';

/** Returns a function that sets a member's role, after which `NewReaderBanner` no longer offers that member. */
export function useChangeRole(
  collectionId: string,
): (
  userId: string,
  role: Schemas['UpdateMemberRequest']['role'],
) => Promise<void> {
  const [{ reviewedMemberIds }, updatePreferences] =
    useViewPreferences(collectionId);
  const [updateMember] = useUpdateMemberMutation();
  return async (userId, role) => {
    await updateMember({ collectionId, userId, role }).unwrap();
    updatePreferences({
      reviewedMemberIds: [...new Set([...reviewedMemberIds, userId])],
    });
  };
}
