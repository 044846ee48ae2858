import { type ReactNode, useState } from 'react';

import { getErrorText } from '@app/api/errors';
import {
  ActionFooter,
  Banner,
  Card,
  EmptyState,
  TaskScreen,
} from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import { useSession } from '@app/features/session/hooks';
import { useIsOnline, useSyncStatus } from '@app/features/sync/hooks';
import { useTask } from '@app/hooks/useTask';
import type { ScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services';
import { prepareSharedFileUri } from '@app/services/sharedFiles';
import type { TaskContext } from '@data/checkpoint';
import type { CollectionContent } from '@data/model';
import { formatCount, formatNumber, formatQuantity } from '@data/numbers';
import { listItems } from '@data/shards';

import { downloadBackup, ZIP_MIME_TYPE } from '../backupRequests';
import { FeatureRow } from '../components/FeatureRow';

const BYTES_PER_MEGABYTE = 1_000_000;

export function BackupScreen({ route }: ScreenProps<'Backup'>): ReactNode {
  return (
    <CollectionGate
      isModal
      title="Backup"
      collectionId={route.params.collectionId}
      minimumRole="ADMIN"
    >
      {content => <BackupForm content={content} />}
    </CollectionGate>
  );
}

function BackupForm({ content }: { content: CollectionContent }): ReactNode {
  const { id, name } = content.collection;
  const services = useServices();
  const { locale } = services;
  const session = useSession();
  const isOnline = useIsOnline();
  const { pendingCount } = useSyncStatus(id);
  const task = useTask(getErrorText);
  // The archive is streamed, so its size is unknown until it ends.
  const [downloadedBytes, setDownloadedBytes] = useState(0);

  async function shareBackup({ signal }: TaskContext): Promise<void> {
    setDownloadedBytes(0);
    const uri = await prepareSharedFileUri(services, `${name} backup`, 'zip');
    await downloadBackup(services, id, uri, {
      headers: session.getAuthHeaders(),
      signal,
      onProgress: setDownloadedBytes,
    });
    await services.sharing.shareFile({ uri, mimeType: ZIP_MIME_TYPE });
  }

  function getFooterMessage(): string | null {
    if (task.isBusy) {
      return `Downloading… ${formatNumber(downloadedBytes / BYTES_PER_MEGABYTE, 1, true, locale)} MB`;
    }
    return isOnline ? null : "You're offline. A backup needs a connection.";
  }

  return (
    <TaskScreen
      title="Backup"
      error={task.error}
      footer={
        <ActionFooter
          title="Download backup"
          icon="tray-arrow-down"
          message={getFooterMessage()}
          disabled={!isOnline}
          isBusy={task.isBusy}
          onPress={() => task.start(shareBackup)}
        />
      }
    >
      <EmptyState
        icon="folder-zip-outline"
        title="Keep your own copy"
        message={`One ZIP file with all of “${name}”. You can restore it as a new collection at any time.`}
      />
      {pendingCount > 0 && (
        <Banner
          icon="cloud-upload-outline"
          tone="warning"
          message={`${formatQuantity(pendingCount, 'change', locale)} waiting to sync won't be in a backup made now.`}
        />
      )}
      <BackupContentsCard content={content} />
    </TaskScreen>
  );
}

function BackupContentsCard({
  content,
}: {
  content: CollectionContent;
}): ReactNode {
  const { locale } = useServices();
  const items = listItems(content);
  const rows = [
    { title: 'Items', icon: 'cube-outline', tint: 'blue', count: items.length },
    {
      title: 'Photos',
      icon: 'image-outline',
      tint: 'pink',
      count: items.reduce((count, item) => count + item.photos.length, 0),
    },
    {
      title: 'Containers',
      icon: 'package-variant',
      tint: 'orange',
      count: Object.keys(content.containers).length,
    },
    {
      title: 'Fields',
      icon: 'form-textbox',
      tint: 'teal',
      count: Object.keys(content.fields).length,
    },
  ] as const;
  return (
    <Card
      title="In the backup"
      footer="Members, Activity and Trash aren't included."
    >
      {rows.map(({ count, ...rowProps }) => (
        <FeatureRow
          key={rowProps.title}
          {...rowProps}
          value={formatCount(count, locale)}
        />
      ))}
    </Card>
  );
}
