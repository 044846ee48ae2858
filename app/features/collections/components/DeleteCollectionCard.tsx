import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import { ActionRow, Card, useDialogs } from '@app/components';
import { useForgetCollection, useIsOnline } from '@app/features/sync/hooks';
import { useServices } from '@app/services';
import type { Collection } from '@data/model';
import { formatQuantity } from '@data/numbers';
import { isSameTypedText } from '@data/typedText';

import { useDeleteCollectionMutation } from '../api';

function describeLoss({ itemCount }: Collection, locale: string): string {
  return itemCount === 0
    ? 'it'
    : `it, with its ${formatQuantity(itemCount, 'item', locale)} and any photos,`;
}

export function DeleteCollectionCard({
  collection,
}: {
  collection: Collection;
}): ReactNode {
  const { locale } = useServices();
  const isOnline = useIsOnline();
  const { showPrompt } = useDialogs();
  const forgetCollection = useForgetCollection();
  const [deleteCollection] = useDeleteCollectionMutation();

  function promptForName(): void {
    showPrompt({
      title: 'Delete this collection?',
      message: `This deletes ${describeLoss(collection, locale)} for every member, and can't be undone. Type “${collection.name}” to confirm.`,
      label: 'Collection name',
      inputProps: { autoCorrect: false },
      confirmTitle: 'Delete',
      isDestructive: true,
      validate: text =>
        isSameTypedText(text, collection.name)
          ? undefined
          : "That doesn't match the collection's name.",
      describeError: getErrorText,
      onSubmit: async () => {
        await deleteCollection(collection.id).unwrap();
        await forgetCollection(collection.id);
      },
    });
  }

  return (
    <Card
      footer={
        isOnline ? undefined : 'Deleting a collection needs a connection.'
      }
    >
      <ActionRow
        isDestructive
        title="Delete collection"
        disabled={!isOnline}
        onPress={promptForName}
      />
    </Card>
  );
}
