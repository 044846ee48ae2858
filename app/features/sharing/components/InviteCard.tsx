import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '@app/api/errors';
import type { Schemas } from '@app/api/types';
import { Button, Card, IconTile, Text } from '@app/components';
import { useRefresh, useShowNotice } from '@app/features/sync/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import { metrics } from '@app/theme';
import { resolveIcon } from '@data/appearance';

import { useAcceptInviteMutation, useDeclineInviteMutation } from '../api';

export function InviteCard({
  invite,
}: {
  invite: Schemas['Invite'];
}): ReactNode {
  const { refresh } = useRefresh();
  const showNotice = useShowNotice();
  const [acceptInvite, acceptance] = useAcceptInviteMutation();
  const [declineInvite, refusal] = useDeclineInviteMutation();
  const submission = useSubmission(getErrorText);

  async function joinCollection(): Promise<void> {
    await acceptInvite(invite.id).unwrap();
    showNotice(`${invite.collectionName} is now in Collections.`);
    await refresh();
  }

  return (
    <Card padded error={submission.error}>
      <View style={styles.summary}>
        <IconTile
          icon={resolveIcon(invite.collectionIcon)}
          tint={invite.collectionColor}
        />
        <View style={styles.texts}>
          <Text>{invite.collectionName}</Text>
          <Text variant="subtitle" color="secondaryText">
            {invite.inviterDisplayName
              ? `${invite.inviterDisplayName} invited you`
              : 'You were invited'}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          title="Decline"
          aria-label={`Decline ${invite.collectionName}`}
          variant="secondary"
          isBusy={refusal.isLoading}
          style={styles.button}
          onPress={() =>
            void submission.submit(() => declineInvite(invite.id).unwrap())
          }
        />
        <Button
          title="Accept"
          aria-label={`Accept ${invite.collectionName}`}
          isBusy={acceptance.isLoading}
          style={styles.button}
          onPress={() => void submission.submit(joinCollection)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    marginTop: 12,
    marginBottom: 4,
  },
  button: { flexGrow: 1, minWidth: 110, minHeight: metrics.touchTarget },
});
