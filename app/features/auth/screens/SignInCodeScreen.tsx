import type { ReactNode } from 'react';

import type { Schemas } from '@app/api/types';
import { useSession } from '@app/features/session/hooks';
import { useShowNotice } from '@app/features/sync/hooks';
import type { ScreenProps } from '@app/navigation/types';

import { AuthScreen } from '../components/AuthScreen';
import { CodeForm } from '../components/CodeForm';

export function SignInCodeScreen({
  route,
}: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { startSession } = useSession();
  const showNotice = useShowNotice();

  async function completeSignIn(session: Schemas['Session']): Promise<void> {
    await startSession(session);
    if (session.passwordCleared) {
      showNotice(
        'For your safety, we removed the old password and signed out other devices. Set a new one in Account.',
      );
    }
  }

  return (
    <AuthScreen
      icon="email"
      title="Enter code"
      heading="Check your email"
      message={`We sent a code to ${email}.`}
    >
      <CodeForm
        autoFocus
        email={email}
        submitTitle="Sign in with code"
        onVerified={completeSignIn}
      />
    </AuthScreen>
  );
}
