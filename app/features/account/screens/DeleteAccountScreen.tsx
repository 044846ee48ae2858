import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import {
  Banner,
  Button,
  ButtonStack,
  Card,
  IconTile,
  Row,
  Screen,
  Text,
  useDialogs,
} from '@app/components';
import { useCurrentUser, useSession } from '@app/features/session/hooks';
import { useCollections, useIsOnline } from '@app/features/sync/hooks';
import type { ScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services';
import { resolveIcon } from '@data/appearance';
import { formatQuantity } from '@data/numbers';
import { emailSchema } from '@data/schemas/account';

import { useDeleteAccountMutation } from '../api';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactNode {
  const { locale } = useServices();
  const user = useCurrentUser();
  const { signOut } = useSession();
  const isOnline = useIsOnline();
  const { showPrompt } = useDialogs();
  const [deleteAccount] = useDeleteAccountMutation();
  const ownedCollections = useCollections().filter(
    collection => collection.role === 'OWNER',
  );

  function promptForConfirmation(): void {
    showPrompt({
      title: 'Delete your account?',
      message: `This can't be undone. Type ${user?.email} to confirm.`,
      label: 'Email',
      inputProps: {
        autoCapitalize: 'none',
        autoCorrect: false,
        inputMode: 'email',
      },
      confirmTitle: 'Delete',
      isDestructive: true,
      validate: email =>
        emailSchema.safeParse(email).data === user?.email
          ? undefined
          : "That isn't this account's email.",
      onSubmit: async () => {
        await deleteAccount().unwrap();
        await signOut();
      },
      describeError: getErrorText,
    });
  }

  return (
    <Screen title="Delete account" titleMode="large">
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          message="You need a connection to delete your account."
        />
      )}
      <Card padded>
        <Text>
          This permanently deletes your account and the collections you own, for
          all of their members. What you added to other people&apos;s
          collections stays there.
        </Text>
      </Card>
      {ownedCollections.length > 0 && (
        <Card
          title="Will be deleted"
          footer="To keep a collection for its members, make one of them its owner first."
        >
          {ownedCollections.map(collection => (
            <Row
              key={collection.id}
              leading={
                <IconTile
                  icon={resolveIcon(collection.icon)}
                  tint={collection.color}
                />
              }
              title={collection.name}
              subtitle={formatQuantity(collection.itemCount, 'item', locale)}
              accessory={
                <Button
                  title="Transfer"
                  aria-label={`Transfer ${collection.name}`}
                  size="small"
                  variant="secondary"
                  onPress={() =>
                    navigation.navigate('Members', {
                      collectionId: collection.id,
                    })
                  }
                />
              }
            />
          ))}
        </Card>
      )}
      <ButtonStack>
        <Button
          title="Delete my account"
          variant="destructive"
          disabled={!isOnline}
          onPress={promptForConfirmation}
        />
      </ButtonStack>
    </Screen>
  );
}
