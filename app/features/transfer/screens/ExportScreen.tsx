import { type ReactNode, useState } from 'react';

import {
  ActionFooter,
  Card,
  EmptyState,
  IconTile,
  OptionRow,
  TaskScreen,
} from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import { useTask } from '@app/hooks/useTask';
import type { ScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services';
import { prepareSharedFileUri } from '@app/services/sharedFiles';
import { createCheckpoint, type TaskContext } from '@data/checkpoint';
import { listItemsWithin } from '@data/itemIndex';
import type { CollectionContent } from '@data/model';
import { formatQuantity } from '@data/numbers';
import { getItems } from '@data/shards';
import { DEFAULT_SORT, sortItems } from '@data/sorting';
import { exportItems, MIME_TYPES } from '@data/spreadsheet/export/exportItems';
import type { FileFormat } from '@data/spreadsheet/types';

import type { TransferParams } from '../routes';

const FORMATS = [
  {
    format: 'xlsx',
    title: 'Excel',
    subtitle: 'For Excel, Numbers and Google Sheets',
    icon: 'file-table-outline',
    tint: 'green',
  },
  {
    format: 'csv',
    title: 'CSV',
    subtitle: 'Plain text, for other apps',
    icon: 'file-delimited-outline',
    tint: 'indigo',
  },
] as const;

function describeExportError(): string {
  return "Couldn't create the file. Free up some space and try again.";
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  return (
    <CollectionGate
      isModal
      title="Export"
      collectionId={route.params.collectionId}
    >
      {content => <ExportForm content={content} {...route.params} />}
    </CollectionGate>
  );
}

function ExportForm({
  content,
  containerId,
  itemIds,
}: TransferParams['Export'] & { content: CollectionContent }): ReactNode {
  const services = useServices();
  const task = useTask(describeExportError);
  const [selectedFormat, setSelectedFormat] = useState<FileFormat>('xlsx');
  const items = itemIds
    ? getItems(content, itemIds)
    : listItemsWithin(content, containerId);
  const sourceName =
    content.containers[containerId ?? '']?.name ?? content.collection.name;

  async function shareExport(context: TaskContext): Promise<void> {
    const checkpoint = createCheckpoint(context);
    await checkpoint(0);
    const orderedItems = itemIds
      ? items
      : sortItems(items, DEFAULT_SORT, content.fields);
    const bytes = await exportItems(
      content,
      orderedItems,
      selectedFormat,
      checkpoint,
    );
    const uri = await prepareSharedFileUri(
      services,
      sourceName,
      selectedFormat,
    );
    await services.files.writeBytes(uri, bytes);
    await checkpoint(1);
    await services.sharing.shareFile({
      uri,
      mimeType: MIME_TYPES[selectedFormat],
    });
  }

  if (items.length === 0) {
    return (
      <TaskScreen title="Export">
        <EmptyState
          icon="table-off"
          tint="gray"
          title="Nothing to export"
          message={`Add items to “${sourceName}” first.`}
        />
      </TaskScreen>
    );
  }
  return (
    <TaskScreen
      title="Export"
      error={task.error}
      footer={
        <ActionFooter
          title="Share or save"
          icon="export-variant"
          {...(task.isBusy && {
            message: 'Creating your file…',
            progress: task.progress,
          })}
          isBusy={task.isBusy}
          onPress={() => task.start(shareExport)}
        />
      }
    >
      <EmptyState
        icon="table-arrow-up"
        title={formatQuantity(items.length, 'item', services.locale)}
        message={`From “${sourceName}”, one to a row, with containers, tags and every field.`}
      />
      <Card
        title="Format"
        footer="Edit the file and import it again to update these items. Photos are in a backup, not in a spreadsheet."
      >
        {FORMATS.map(({ format, icon, tint, ...texts }) => (
          <OptionRow
            key={format}
            {...texts}
            leading={<IconTile icon={icon} tint={tint} size={36} />}
            isSelected={format === selectedFormat}
            disabled={task.isBusy}
            onPress={() => setSelectedFormat(format)}
          />
        ))}
      </Card>
    </TaskScreen>
  );
}
