import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import { ActionRow, Card, useDialogs } from '@app/components';
import { useCurrentUser } from '@app/features/session/hooks';
import { useRemoveMemberMutation } from '@app/features/sharing/api';
import {
  useForgetCollection,
  useIsOnline,
  useSyncStatus,
} from '@app/features/sync/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import type { Collection } from '@data/model';

export function LeaveCollectionCard({
  collection,
}: {
  collection: Collection;
}): ReactNode {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { pendingCount } = useSyncStatus(collection.id);
  const { confirm } = useDialogs();
  const forgetCollection = useForgetCollection();
  const [removeMember] = useRemoveMemberMutation();
  const submission = useSubmission(getErrorText);

  async function confirmAndLeave(): Promise<void> {
    const pendingWarning =
      pendingCount > 0
        ? " Your changes that haven't synced won't be saved."
        : '';
    const isConfirmed = await confirm({
      title: `Leave “${collection.name}”?`,
      message: `You'll need a new invite to join again.${pendingWarning}`,
      confirmTitle: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed && user) {
      await submission.submit(async () => {
        await removeMember({
          collectionId: collection.id,
          userId: user.id,
        }).unwrap();
        await forgetCollection(collection.id);
      });
    }
  }

  return (
    <Card
      error={submission.error}
      footer={isOnline ? undefined : 'Leaving a collection needs a connection.'}
    >
      <ActionRow
        isDestructive
        title="Leave collection"
        disabled={!isOnline || submission.isBusy}
        onPress={() => void confirmAndLeave()}
      />
    </Card>
  );
}
