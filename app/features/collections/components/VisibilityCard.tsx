import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import { Card, IconTile, SwitchRow, useDialogs } from '@app/components';
import {
  useIsOnline,
  useRefresh,
  useSyncStatus,
} from '@app/features/sync/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import { listFields } from '@data/fields';
import type { CollectionContent } from '@data/model';

import { useSetVisibilityMutation } from '../api';

function describePublicContent({
  collection,
  fields,
}: CollectionContent): string {
  const listLabels = (membersOnly: boolean): string[] =>
    listFields(fields)
      .filter(field => field.membersOnly === membersOnly)
      .map(field => field.label);
  const visibleParts = [
    `the owner's name (${collection.ownerDisplayName})`,
    'containers and their notes',
    'item names',
    'descriptions',
    'photos',
    'tags',
    ...listLabels(false),
  ];
  const hiddenParts = ['members', 'activity', 'trash', ...listLabels(true)];
  return [
    'Anyone with a Stowbook account can find it in Explore, but not change it.',
    `They will see: ${visibleParts.join(', ')}.`,
    `They won't see: ${hiddenParts.join(', ')}.`,
  ].join('\n\n');
}

export function VisibilityCard({
  content,
}: {
  content: CollectionContent;
}): ReactNode {
  const { id: collectionId, isPublic } = content.collection;
  const isOnline = useIsOnline();
  const { pendingCount } = useSyncStatus(collectionId);
  const { confirm } = useDialogs();
  const { refresh } = useRefresh();
  const [setVisibility] = useSetVisibilityMutation();
  const submission = useSubmission(getErrorText);
  // A queued edit may be the one that marks a field "Members only".
  const mustSyncFirst = !isPublic && pendingCount > 0;

  async function changeVisibility(shouldBePublic: boolean): Promise<void> {
    const isConfirmed =
      !shouldBePublic ||
      (await confirm({
        title: 'Make this collection public?',
        message: describePublicContent(content),
        confirmTitle: 'Make public',
      }));
    if (isConfirmed) {
      await submission.submit(async () => {
        await setVisibility({
          collectionId,
          isPublic: shouldBePublic,
        }).unwrap();
        await refresh();
      });
    }
  }

  function describeState(): string {
    if (!isOnline) {
      return 'Changing who can see this collection needs a connection.';
    }
    if (mustSyncFirst) {
      return 'You can make this collection public once your changes have synced.';
    }
    return isPublic
      ? 'Anyone can find it in Explore and look through it. Fields marked "Members only" stay hidden.'
      : 'Only members can see this collection.';
  }

  return (
    <Card title="Visibility" footer={describeState()} error={submission.error}>
      <SwitchRow
        label="Public"
        leading={<IconTile icon="earth" tint="green" size={36} />}
        value={isPublic}
        disabled={!isOnline || mustSyncFirst || submission.isBusy}
        onChange={value => void changeVisibility(value)}
      />
    </Card>
  );
}
