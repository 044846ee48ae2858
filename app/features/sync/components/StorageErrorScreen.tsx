import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { getErrorText } from '@app/api/errors';
import { Button, EmptyState, InlineError, useDialogs } from '@app/components';
import { useCurrentUser, useSession } from '@app/features/session/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import { createStylesHook } from '@app/theme';

/** Shown while the stored queue is unreadable. Nothing is written until a retry succeeds or the user erases it. */
export function StorageErrorScreen(): ReactNode {
  const styles = useStyles();
  const user = useCurrentUser();
  const { restoreSession, signOut } = useSession();
  const { confirm } = useDialogs();
  const retry = useSubmission();
  const erasure = useSubmission(getErrorText);

  async function eraseData(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Erase the data on this device?',
      message:
        "Changes that haven't synced will be lost. Everything else comes back when you sign in again.",
      confirmTitle: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) {
      await erasure.submit(signOut);
    }
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="database-alert-outline"
          tint="orange"
          title="Couldn't open your data"
          message="Stowbook couldn't read what it saved on this device. Nothing has been erased. If Retry doesn't help, restart your device or update the app."
        >
          <Button
            title="Retry"
            isBusy={retry.isBusy}
            onPress={() => retry.submit(restoreSession)}
          />
          {user && (
            <Button
              title="Erase and sign out"
              variant="secondary"
              isBusy={erasure.isBusy}
              onPress={eraseData}
            />
          )}
          {erasure.error ? <InlineError message={erasure.error} /> : null}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
