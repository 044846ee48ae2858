import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import { Banner } from '@app/components';
import { useViewPreferences } from '@app/features/sync/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import { useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services';
import type { Collection } from '@data/model';
import { hasRole } from '@data/roles';

import { useListMembersQuery } from '../api';
import { useChangeRole } from '../hooks/useChangeRole';

const NEW_MEMBER_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

/** Invitees start as readers. This offers an admin one tap to let a new one edit. */
export function NewReaderBanner({
  collection,
}: {
  collection: Collection;
}): ReactNode {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [{ reviewedMemberIds }, updatePreferences] = useViewPreferences(
    collection.id,
  );
  const changeRole = useChangeRole(collection.id);
  const submission = useSubmission(getErrorText);
  const isAdmin = hasRole(collection.role, 'ADMIN');
  // A new collection has no replica until its creation has reached the server.
  const isOnServer = useAppSelector(state => collection.id in state.replicas);
  const { data } = useListMembersQuery(
    { collectionId: collection.id },
    { skip: !isAdmin || !isFocused || !isOnServer },
  );

  const reader = data?.members.find(
    ({ role, userId, addedAt }) =>
      role === 'READ' &&
      !reviewedMemberIds.includes(userId) &&
      clock.now() - Date.parse(addedAt) < NEW_MEMBER_DURATION_MS,
  );
  if (!isAdmin || !reader) {
    return null;
  }
  return (
    <Banner
      icon="account-check-outline"
      tone={submission.error === undefined ? 'accent' : 'destructive'}
      message={
        submission.error ??
        `${reader.displayName} joined ${collection.name} and can only read.`
      }
      action={{
        title: 'Let them edit',
        isBusy: submission.isBusy,
        onPress: () =>
          void submission.submit(() => changeRole(reader.userId, 'WRITE')),
      }}
      onDismiss={() =>
        updatePreferences({
          reviewedMemberIds: [...reviewedMemberIds, reader.userId],
        })
      }
    />
  );
}
