import { type ReactNode, useEffect, useState } from 'react';

import { getErrorText, hasErrorCode } from '@app/api/errors';
import { ActionFooter, Card, EmptyState, TaskScreen } from '@app/components';
import { useSession } from '@app/features/session/hooks';
import {
  useIsOnline,
  useRefresh,
  useShowNotice,
} from '@app/features/sync/hooks';
import { useTask } from '@app/hooks/useTask';
import type { ScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services';
import type { PickedDocument } from '@app/services/types';
import type { TaskContext } from '@data/checkpoint';
import { generateId } from '@data/ids';

import { uploadBackup } from '../backupRequests';
import { FeatureRow } from '../components/FeatureRow';
import { FileRow } from '../components/FileRow';

interface ChosenBackup {
  document: PickedDocument;
  /** Kept across retries, so that a lost response makes no second collection. */
  collectionId: string;
}

function describeRestoreError(error: unknown): string {
  if (hasErrorCode(error, 'unreachable')) {
    return "Can't reach server. If the upload finished, the collection will still appear. Trying again won't make a second one.";
  }
  return hasErrorCode(error, 'limit_exceeded')
    ? 'This backup holds more than the server allows.'
    : getErrorText(error);
}

export function RestoreScreen({
  navigation,
}: ScreenProps<'Restore'>): ReactNode {
  const services = useServices();
  const session = useSession();
  const isOnline = useIsOnline();
  const { refresh } = useRefresh();
  const showNotice = useShowNotice();
  const task = useTask(describeRestoreError);
  const [backup, setBackup] = useState<ChosenBackup>();

  // The picker's copy in the cache directory can take gigabytes.
  const { crashReporter, files } = services;
  const backupUri = backup?.document.uri;
  useEffect(
    () => () => {
      if (backupUri !== undefined) {
        files
          .deleteFile(backupUri)
          .catch((error: unknown) => crashReporter.captureError(error));
      }
    },
    [backupUri, crashReporter, files],
  );

  async function pickBackup(): Promise<void> {
    const document = await services.documentPicker.pickDocument('zip');
    if (document) {
      setBackup({ document, collectionId: generateId() });
    }
  }

  async function restoreBackup(
    { document, collectionId }: ChosenBackup,
    { signal, onProgress }: TaskContext,
  ): Promise<void> {
    const { id, name } = await uploadBackup(services, collectionId, document, {
      headers: session.getAuthHeaders(),
      signal,
      onProgress: (sentBytes, totalBytes) =>
        onProgress(sentBytes / (totalBytes ?? document.sizeBytes)),
    });
    await refresh();
    showNotice(`Restored “${name}”`);
    if (!signal.aborted) {
      navigation.navigate('Container', { collectionId: id, containerId: null });
    }
  }

  const isRestoring = task.isBusy && backup !== undefined;
  return (
    <TaskScreen
      title="Restore"
      error={task.error}
      footer={
        <ActionFooter
          title={backup ? 'Restore as a new collection' : 'Choose a backup'}
          message={
            isOnline ? null : "You're offline. Restoring needs a connection."
          }
          {...(isRestoring && {
            message: task.progress < 1 ? 'Uploading…' : 'Restoring…',
            progress: task.progress,
          })}
          disabled={!isOnline}
          isBusy={task.isBusy}
          onPress={() =>
            task.start(context =>
              backup ? restoreBackup(backup, context) : pickBackup(),
            )
          }
        />
      }
    >
      <EmptyState
        icon="backup-restore"
        title="Restore a backup"
        message="Choose a ZIP file that was made with Backup in a collection's settings."
      />
      {backup && (
        <Card>
          <FileRow
            name={backup.document.name}
            icon="folder-zip-outline"
            tint="blue"
            disabled={task.isBusy}
            onPress={() => task.start(pickBackup)}
          />
        </Card>
      )}
      <Card>
        <FeatureRow
          icon="plus-box-multiple-outline"
          tint="green"
          title="Makes a new collection"
          subtitle="The ones you have now stay as they are"
        />
        <FeatureRow
          icon="image-multiple-outline"
          tint="pink"
          title="Brings everything back"
          subtitle="Items, photos, containers and fields"
        />
        <FeatureRow
          icon="lock-outline"
          tint="purple"
          title="Starts private"
          subtitle="You own it, and can invite people again"
        />
      </Card>
    </TaskScreen>
  );
}
