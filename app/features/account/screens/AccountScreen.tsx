import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import {
  ActionRow,
  Banner,
  Card,
  Row,
  Screen,
  Text,
  useDialogs,
} from '@app/components';
import { NAME_INPUT_PROPS } from '@app/features/auth/inputProps';
import { useCurrentUser, useSession } from '@app/features/session/hooks';
import { useIsOnline, useSyncStatus } from '@app/features/sync/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import type { ScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services';
import { formatQuantity } from '@data/numbers';
import { displayNameSchema } from '@data/schemas/account';

import { useUpdateAccountMutation } from '../api';
import { Avatar } from '../components/Avatar';

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactNode {
  const { appVersion, locale } = useServices();
  const user = useCurrentUser();
  const { signOut, updateUser } = useSession();
  const { pendingCount, notSavedCount } = useSyncStatus();
  const isOnline = useIsOnline();
  const { confirm, showPrompt } = useDialogs();
  const [updateAccount] = useUpdateAccountMutation();
  const signOutSubmission = useSubmission(getErrorText);

  if (!user) {
    return null;
  }

  function promptForName(initialValue: string): void {
    showPrompt({
      title: 'Your name',
      message: 'People you share with see this name.',
      label: 'Name',
      initialValue,
      inputProps: NAME_INPUT_PROPS,
      confirmTitle: 'Save',
      validate: name =>
        displayNameSchema.safeParse(name).error?.issues[0]?.message,
      onSubmit: async name =>
        updateUser(
          await updateAccount({
            displayName: displayNameSchema.parse(name),
          }).unwrap(),
        ),
      describeError: getErrorText,
    });
  }

  async function confirmAndSignOut(): Promise<void> {
    const unsyncedCount = pendingCount + notSavedCount;
    const isConfirmed =
      unsyncedCount === 0 ||
      (await confirm({
        title: 'Sign out and lose changes?',
        message: `This device has ${formatQuantity(unsyncedCount, 'change', locale)} that didn't sync. Signing out erases what isn't synced.`,
        confirmTitle: 'Sign out anyway',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Screen title="Account" titleMode="large">
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          message="You're offline. Changing your account needs a connection."
        />
      )}
      <Card>
        <Row
          leading={<Avatar name={user.displayName} size={56} />}
          title={<Text variant="heading">{user.displayName}</Text>}
          subtitle={user.email}
        />
      </Card>
      <Card>
        <Row
          chevron
          variant="form"
          title="Name"
          value={user.displayName}
          onPress={() => promptForName(user.displayName)}
        />
        <Row
          chevron
          variant="form"
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => navigation.navigate('Password')}
        />
      </Card>
      <Card error={signOutSubmission.error}>
        <ActionRow
          title="Sign out"
          onPress={() => void signOutSubmission.submit(confirmAndSignOut)}
        />
      </Card>
      <Card footer={`Stowbook ${appVersion}`}>
        <ActionRow
          isDestructive
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
