import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '@app/api/errors';
import type { Schemas } from '@app/api/types';
import {
  ActionRow,
  Banner,
  Card,
  RoleBadge,
  Row,
  Screen,
  SkeletonRows,
  useDialogs,
} from '@app/components';
import { Avatar } from '@app/features/account/components/Avatar';
import { EMAIL_INPUT_PROPS } from '@app/features/auth/inputProps';
import { useCurrentUser } from '@app/features/session/hooks';
import { RequestErrorState } from '@app/features/sync/components/RequestErrorState';
import {
  useCollections,
  useIsOnline,
  useShowNotice,
} from '@app/features/sync/hooks';
import { usePullToRefresh } from '@app/hooks/usePullToRefresh';
import type { ScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services';
import type { Collection } from '@data/model';
import { formatQuantity } from '@data/numbers';
import { hasRole } from '@data/roles';
import { emailSchema } from '@data/schemas/account';

import { useCreateInviteMutation, useListMembersQuery } from '../api';
import { NewReaderBanner } from '../components/NewReaderBanner';
import { PendingInvitesCard } from '../components/PendingInvitesCard';
import { useMemberMenu } from '../hooks/useMemberMenu';

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactNode {
  const collection = useCollections().find(
    ({ id }) => id === route.params.collectionId,
  );
  return collection && <MemberList collection={collection} />;
}

function MemberList({ collection }: { collection: Collection }): ReactNode {
  const { locale } = useServices();
  const currentUserId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  const { showPrompt } = useDialogs();
  const showNotice = useShowNotice();
  const showMemberMenu = useMemberMenu(collection);
  const [createInvite] = useCreateInviteMutation();
  const { data, error, refetch } = useListMembersQuery({
    collectionId: collection.id,
  });
  const refreshProps = usePullToRefresh(refetch);
  const canManage = hasRole(collection.role, 'ADMIN') && isOnline;

  function canEditMember({ userId, role }: Schemas['Member']): boolean {
    return canManage && userId !== currentUserId && role !== 'OWNER';
  }

  function promptForEmail(): void {
    showPrompt({
      title: 'Invite by email',
      message:
        "They'll be able to read at first. You can let them edit once they join.",
      label: 'Email',
      inputProps: { ...EMAIL_INPUT_PROPS, autoComplete: 'off' },
      confirmTitle: 'Send invite',
      validate: email => emailSchema.safeParse(email).error?.issues[0]?.message,
      onSubmit: async typedEmail => {
        const email = emailSchema.parse(typedEmail);
        await createInvite({ collectionId: collection.id, email }).unwrap();
        showNotice(`Invite sent to ${email}.`);
      },
      describeError: getErrorText,
    });
  }

  if (!data) {
    return (
      <Screen title="Members" titleMode="large">
        {error ? (
          <RequestErrorState
            error={error}
            offlineMessage="Members need a connection."
            onRetry={refetch}
          />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }
  const hasEditableMember = data.members.some(canEditMember);
  return (
    <Screen title="Members" titleMode="large" {...refreshProps}>
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          message="You're offline. Changing members needs a connection."
        />
      )}
      {canManage && (
        <>
          <NewReaderBanner collection={collection} />
          <Card>
            <ActionRow
              icon="account-plus-outline"
              title="Invite by email"
              onPress={promptForEmail}
            />
          </Card>
        </>
      )}
      <Card title={formatQuantity(data.members.length, 'member', locale)}>
        {data.members.map(member => {
          const isCurrentUser = member.userId === currentUserId;
          const isEditable = canEditMember(member);
          const name = member.displayName || member.email;
          return (
            <Row
              key={member.userId}
              leading={<Avatar name={name} />}
              title={isCurrentUser ? `${name} (you)` : name}
              subtitle={member.email}
              trailing={
                <View
                  style={
                    hasEditableMember && !isEditable && styles.chevronSpace
                  }
                >
                  <RoleBadge role={member.role} />
                </View>
              }
              chevron={isEditable}
              onPress={isEditable ? () => showMemberMenu(member) : undefined}
            />
          );
        })}
      </Card>
      {canManage && <PendingInvitesCard collectionId={collection.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns a badge with those of the rows that have a chevron.
  chevronSpace: { marginRight: 26 },
});
