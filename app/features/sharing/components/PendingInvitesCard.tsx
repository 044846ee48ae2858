import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import { Button, Card, IconTile, Row } from '@app/components';
import { useSubmission } from '@app/hooks/useSubmission';
import { formatDate, toCalendarDate } from '@data/dates';

import { useListCollectionInvitesQuery, useRevokeInviteMutation } from '../api';

/** The invites of a collection that nobody has answered yet. For admins. */
export function PendingInvitesCard({
  collectionId,
}: {
  collectionId: string;
}): ReactNode {
  const { data } = useListCollectionInvitesQuery({ collectionId });
  const [revokeInvite] = useRevokeInviteMutation();
  const submission = useSubmission(getErrorText);

  if (!data?.invites.length) {
    return null;
  }
  return (
    <Card title="Invited" error={submission.error}>
      {data.invites.map(invite => (
        <Row
          key={invite.id}
          leading={<IconTile icon="email-outline" tint="gray" size={36} />}
          title={invite.email}
          titleLines={0}
          subtitle={`Expires ${formatDate(toCalendarDate(Date.parse(invite.expiresAt)))}`}
          accessory={
            <Button
              title="Revoke"
              aria-label={`Revoke the invite to ${invite.email}`}
              size="small"
              variant="secondary"
              onPress={() =>
                void submission.submit(() => revokeInvite(invite.id).unwrap())
              }
            />
          }
        />
      ))}
    </Card>
  );
}
