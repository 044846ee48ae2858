import type { ReactNode } from 'react';

import { EmptyState, Screen, SkeletonRows } from '@app/components';
import { CodeForm } from '@app/features/auth/components/CodeForm';
import { useCurrentUser, useSession } from '@app/features/session/hooks';
import { RequestErrorState } from '@app/features/sync/components/RequestErrorState';
import { usePullToRefresh } from '@app/hooks/usePullToRefresh';

import { InviteCard } from '../components/InviteCard';
import { useInvites } from '../hooks/useInvites';

export function InvitesScreen(): ReactNode {
  const user = useCurrentUser();
  if (!user) {
    return null;
  }
  return user.emailVerified ? (
    <InviteList email={user.email} />
  ) : (
    <EmailVerification email={user.email} />
  );
}

function EmailVerification({ email }: { email: string }): ReactNode {
  const { updateUser } = useSession();
  return (
    <Screen title="Invites" titleMode="large">
      <EmptyState
        icon="email-check-outline"
        title="Verify your email"
        message={`To see your invites, enter the code we sent to ${email}.`}
      />
      <CodeForm
        email={email}
        submitTitle="Verify"
        onVerified={session => updateUser(session.user)}
      />
    </Screen>
  );
}

function InviteList({ email }: { email: string }): ReactNode {
  const { invites, error, refetch } = useInvites();
  const refreshProps = usePullToRefresh(refetch);

  function renderContent(): ReactNode {
    if (error) {
      return (
        <RequestErrorState
          error={error}
          offlineMessage="Invites need a connection."
          onRetry={refetch}
        />
      );
    }
    if (!invites) {
      return <SkeletonRows />;
    }
    if (invites.length === 0) {
      return (
        <EmptyState
          icon="email-outline"
          title="No invites"
          message={`When someone shares a collection with ${email}, it shows up here.`}
        />
      );
    }
    return invites.map(invite => (
      <InviteCard key={invite.id} invite={invite} />
    ));
  }

  return (
    <Screen title="Invites" titleMode="large" {...refreshProps}>
      {renderContent()}
    </Screen>
  );
}
