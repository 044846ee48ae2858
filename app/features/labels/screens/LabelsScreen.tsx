import { type ReactNode, useMemo, useState } from 'react';

import {
  ActionFooter,
  Card,
  ChoiceRow,
  EmptyState,
  OptionRow,
  Row,
  Stepper,
  TaskScreen,
} from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import { useTask } from '@app/hooks/useTask';
import type { ScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services';
import { prepareSharedFileUri } from '@app/services/sharedFiles';
import { createCheckpoint, type TaskContext } from '@data/checkpoint';
import { LabelDocument } from '@data/labels/LabelDocument';
import { MAXIMUM_LABEL_COUNT } from '@data/labels/labels';
import {
  countLabelsPerPage,
  getDefaultPaper,
  LABEL_SHEETS,
  type LabelSize,
} from '@data/labels/sheets';
import type { CollectionContent } from '@data/model';
import { formatCount, formatQuantity } from '@data/numbers';

import { LabelPreview } from '../components/LabelPreview';
import { useTextRasterizer } from '../hooks/useTextRasterizer';
import { listLabelGroups } from '../labelGroups';
import type { LabelParams } from '../routes';

const PAPER_CHOICES = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const;

const SIZE_CHOICES = [
  { value: 'small', label: 'Small' },
  { value: 'large', label: 'Large' },
] as const;

function describeLabelError(): string {
  return "Couldn't create the labels. Free up some space and try again.";
}

export function LabelsScreen({ route }: ScreenProps<'Labels'>): ReactNode {
  return (
    <CollectionGate
      isModal
      title="Labels"
      collectionId={route.params.collectionId}
    >
      {content => <LabelsForm content={content} params={route.params} />}
    </CollectionGate>
  );
}

function LabelsForm({
  content,
  params,
}: {
  content: CollectionContent;
  params: LabelParams['Labels'];
}): ReactNode {
  const services = useServices();
  const { locale } = services;
  const task = useTask(describeLabelError);
  const [groupTitle, setGroupTitle] = useState<string>();
  const [paper, setPaper] = useState(() => getDefaultPaper(locale));
  const [size, setSize] = useState<LabelSize>('small');
  const [usedCount, setUsedCount] = useState(0);
  const sheet = LABEL_SHEETS[paper][size];
  const [offscreenView, rasterizeText] = useTextRasterizer(sheet);
  const groups = useMemo(
    () => listLabelGroups(content, params),
    [content, params],
  );
  const group = groups.find(({ title }) => title === groupTitle) ?? groups[0];
  const firstLabel = useMemo(() => group?.createLabels(1)[0], [group]);

  if (!group || !firstLabel) {
    return (
      <TaskScreen title="Labels">
        <EmptyState
          icon="qrcode"
          tint="gray"
          title="Nothing to label"
          message="Add containers or items first."
        />
      </TaskScreen>
    );
  }

  const { labelCount, createLabels } = group;
  const labelsPerPage = countLabelsPerPage(sheet);
  const skippedCount = Math.min(usedCount, labelsPerPage - 1);
  const pageCount = Math.ceil((skippedCount + labelCount) / labelsPerPage);
  const isOverLimit = labelCount > MAXIMUM_LABEL_COUNT;
  const summary = isOverLimit
    ? `One file holds up to ${formatCount(MAXIMUM_LABEL_COUNT, locale)} labels. Print one container at a time.`
    : `${formatQuantity(labelCount, 'label', locale)} on ${formatQuantity(pageCount, 'sheet', locale)}`;

  async function shareLabels(context: TaskContext): Promise<void> {
    const checkpoint = createCheckpoint(context);
    await checkpoint(0);
    const document = await LabelDocument.create(
      sheet,
      skippedCount,
      rasterizeText,
    );
    for (const [index, label] of createLabels(labelCount).entries()) {
      await document.addLabel(label);
      await checkpoint(index / labelCount);
    }
    const uri = await prepareSharedFileUri(
      services,
      `${content.collection.name} labels`,
      'pdf',
    );
    await services.files.writeBytes(uri, await document.save());
    await checkpoint(1);
    await services.sharing.shareFile({ uri, mimeType: 'application/pdf' });
  }

  return (
    <>
      <TaskScreen
        title="Labels"
        error={task.error}
        footer={
          <ActionFooter
            title="Print or share"
            icon="printer-outline"
            message={task.isBusy ? 'Creating your labels…' : summary}
            progress={task.isBusy ? task.progress : undefined}
            isBusy={task.isBusy}
            disabled={isOverLimit}
            onPress={() => task.start(shareLabels)}
          />
        }
      >
        <LabelPreview label={firstLabel} sheet={sheet} />
        <Card
          title="Labels for"
          footer="Scanning a label opens it in Stowbook, only for people who already have access."
        >
          {groups.map(option => (
            <OptionRow
              key={option.title}
              title={option.title}
              subtitle={formatQuantity(option.labelCount, 'label', locale)}
              isSelected={option === group}
              onPress={() => setGroupTitle(option.title)}
            />
          ))}
        </Card>
        <Card
          title="Sheet"
          footer={`${labelsPerPage} to a sheet, ${sheet.description}. Print at actual size.`}
        >
          <ChoiceRow
            label="Paper"
            choices={PAPER_CHOICES}
            value={paper}
            onChange={setPaper}
          />
          <ChoiceRow
            label="Size"
            choices={SIZE_CHOICES}
            value={size}
            onChange={setSize}
          />
          <Row
            variant="form"
            title="Skip used labels"
            accessory={
              <Stepper
                label="skipped labels"
                value={skippedCount}
                maximum={labelsPerPage - 1}
                onStep={delta => setUsedCount(skippedCount + delta)}
              />
            }
          />
        </Card>
      </TaskScreen>
      {offscreenView}
    </>
  );
}
