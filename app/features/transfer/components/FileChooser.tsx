import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import {
  ActionFooter,
  ActionRow,
  Card,
  EmptyState,
  TaskScreen,
  useDialogs,
} from '@app/components';
import { useShowNotice, useUndo } from '@app/features/sync/hooks';
import { useTask } from '@app/hooks/useTask';
import { useServices } from '@app/services';
import { createCheckpoint, type TaskContext } from '@data/checkpoint';
import { assertFileSize } from '@data/spreadsheet/files/limits';
import { readSheets } from '@data/spreadsheet/files/readSheets';
import type { Sheet } from '@data/spreadsheet/types';

import { isImportUndoMessage } from '../importSummary';
import { getTransferErrorText } from '../transferErrors';
import { FeatureRow } from './FeatureRow';

export interface SpreadsheetFile {
  name: string;
  sheets: [Sheet, ...Sheet[]];
}

interface FileChooserProps {
  /** Absent for an import that creates a collection. */
  collectionName?: string;
  onRead: (file: SpreadsheetFile) => void;
}

/** The first step of an import. */
export function FileChooser({
  collectionName,
  onRead,
}: FileChooserProps): ReactNode {
  const { documentPicker, files } = useServices();
  const task = useTask(getTransferErrorText);

  async function pickFile(context: TaskContext): Promise<void> {
    const picked = await documentPicker.pickDocument('spreadsheet');
    if (!picked) {
      return;
    }
    try {
      assertFileSize(picked.sizeBytes);
      const bytes = await files.readBytes(picked.uri);
      const sheets = await readSheets(bytes, createCheckpoint(context));
      onRead({ name: picked.name, sheets });
    } finally {
      await files.deleteFile(picked.uri);
    }
  }

  return (
    <TaskScreen
      title="Import"
      error={task.error}
      footer={
        <ActionFooter
          title="Choose a file"
          message={
            task.isBusy
              ? 'Reading your file…'
              : 'CSV, TSV or Excel, up to 50\u00a0MB'
          }
          progress={task.isBusy ? task.progress : undefined}
          isBusy={task.isBusy}
          onPress={() => task.start(pickFile)}
        />
      }
    >
      <EmptyState
        icon="table-arrow-down"
        tint="green"
        title="Bring your list as it is"
        message={
          collectionName === undefined
            ? "Turn a spreadsheet into a new collection. There's no template to fill in."
            : `Add a spreadsheet's rows to “${collectionName}”. There's no template to fill in.`
        }
      />
      <UndoImportCard />
      <Card>
        <FeatureRow
          icon="table-column"
          tint="blue"
          title="Any columns"
          subtitle="Names, places, tags, prices and dates are recognised"
        />
        <FeatureRow
          icon="swap-horizontal"
          tint="orange"
          title="From other apps"
          subtitle="Homebox, Inventory, Goodreads, Discogs, LibraryThing, BoardGameGeek, Numista"
        />
        <FeatureRow
          icon="eye-outline"
          tint="purple"
          title="You check it first"
          subtitle="Nothing is saved until you confirm"
        />
      </Card>
    </TaskScreen>
  );
}

/** Offers Undo after its snackbar has gone, while an import is the latest undoable action. */
function UndoImportCard(): ReactNode {
  const { message, undo } = useUndo();
  const { confirm } = useDialogs();
  const showNotice = useShowNotice();

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Undo the last import?',
      message:
        'The items, containers and fields it added are deleted, and what it changed goes back. The collection stays.',
      confirmTitle: 'Undo import',
      isDestructive: true,
    });
    if (isConfirmed) {
      showNotice(await undo().then(() => 'Import undone', getErrorText));
    }
  }

  return (
    isImportUndoMessage(message) && (
      <Card>
        <ActionRow
          icon="undo"
          title="Undo last import"
          subtitle={message}
          onPress={() => void confirmUndo()}
        />
      </Card>
    )
  );
}
