import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  ActionFooter,
  Card,
  FormInputRow,
  Row,
  SkeletonRows,
  TaskScreen,
  useDialogs,
  useEditor,
} from '@app/components';
import {
  useGetCollectionContent,
  useSaveEdits,
} from '@app/features/sync/hooks';
import { useServices } from '@app/services';
import { createBlankCollection } from '@data/defaults';
import {
  draftCollectionCreate,
  draftCollectionUpdate,
} from '@data/edits/drafts';
import { generateId } from '@data/ids';
import type { CollectionContent } from '@data/model';
import { collectionSchema } from '@data/schemas/collection';
import { createEmptyContent } from '@data/shards';
import { answerQuestion } from '@data/spreadsheet/import/changeTarget';
import { proposeCollectionName } from '@data/spreadsheet/import/collectionName';
import { findBlocker } from '@data/spreadsheet/import/findBlocker';
import type { ImportPlan } from '@data/spreadsheet/import/planImport';

import { useImportPlan } from '../hooks/useImportPlan';
import {
  buildUndoMessage,
  describeChangedItems,
  describeOmissions,
} from '../importSummary';
import { getTransferErrorText } from '../transferErrors';
import { ColumnsCard } from './ColumnsCard';
import type { SpreadsheetFile } from './FileChooser';
import { PlanSummaryCard } from './PlanSummaryCard';
import { QuestionCard } from './QuestionCard';
import { SampleItemsCard } from './SampleItemsCard';
import { SourceCard } from './SourceCard';

const nameSchema = collectionSchema.pick({ name: true });

interface ImportEditorProps {
  file: SpreadsheetFile;
  /** Absent for an import that creates a collection. */
  destination?: CollectionContent;
  onChangeFile: () => void;
}

/** The second step of an import: check the proposal, change it, and confirm. */
export function ImportEditor({
  file,
  destination,
  onChangeFile,
}: ImportEditorProps): ReactNode {
  const navigation = useNavigation();
  const { haptics, locale } = useServices();
  const saveEdits = useSaveEdits();
  const getContent = useGetCollectionContent();
  // A snapshot, so that a sync does not restart the planning.
  const [content] = useState(
    () =>
      destination ?? createEmptyContent(createBlankCollection(generateId())),
  );
  const [saveProgress, setSaveProgress] = useState(0);
  const planner = useImportPlan(file.sheets, content);
  const form = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: {
      name: destination?.collection.name ?? proposeCollectionName(file.name),
    },
  });
  const isDirty = planner.isEdited || form.formState.isDirty;
  const editor = useEditor({ isDirty, describeError: getTransferErrorText });
  const { confirm } = useDialogs();

  async function changeFile(): Promise<void> {
    const isConfirmed =
      !isDirty ||
      (await confirm({
        title: 'Choose another file?',
        message: 'The choices you made for this one will be lost.',
        confirmTitle: 'Choose another',
      }));
    if (isConfirmed) {
      onChangeFile();
    }
  }

  async function saveImport(plan: ImportPlan, name: string): Promise<void> {
    const collectionId = content.collection.id;
    setSaveProgress(0);
    if (!destination) {
      // Undo needs the collection to exist first. A retry finds it already there.
      const created = getContent(collectionId)?.collection;
      await saveEdits(
        collectionId,
        created
          ? draftCollectionUpdate(created, { name })
          : draftCollectionCreate(collectionId, { name }),
      );
    }
    await saveEdits(collectionId, plan.drafts, {
      undoMessage: buildUndoMessage(plan, locale),
      onProgress: setSaveProgress,
    });
    haptics.playEffect('success');
    // Android's Back can close the screen during the save.
    if (!navigation.isFocused()) {
      return;
    }
    editor.close(
      destination
        ? undefined
        : () =>
            navigation.navigate('Container', {
              collectionId,
              containerId: null,
            }),
    );
  }

  const { analysis } = planner;
  const plan = planner.isPlanning ? undefined : analysis?.plan;
  const blocker =
    plan && analysis && findBlocker(plan, analysis.mappings, content, locale);
  const activity = editor.isBusy
    ? { message: 'Saving on this device…', progress: saveProgress }
    : planner.isPlanning && {
        message: 'Checking the rows…',
        progress: planner.progress,
      };
  const hasItemChanges = plan && plan.createdCount + plan.updatedCount > 0;

  return (
    <TaskScreen
      title="Import"
      error={planner.error ? getTransferErrorText(planner.error) : editor.error}
      isLocked={editor.isBusy}
      footer={
        <ActionFooter
          title={
            hasItemChanges
              ? `Import ${describeChangedItems(plan, locale)}`
              : 'Import'
          }
          message={blocker ?? (plan && describeOmissions(plan, locale))}
          {...activity}
          disabled={!plan || Boolean(blocker)}
          isBusy={editor.isBusy}
          onPress={() =>
            plan &&
            void editor.submit(
              form.handleSubmit(({ name }) => saveImport(plan, name)),
            )
          }
        />
      }
    >
      <SourceCard
        file={file}
        planner={planner}
        onChangeFile={() => void changeFile()}
      />
      <Card>
        {destination ? (
          <Row
            variant="form"
            title="Import into"
            value={destination.collection.name}
          />
        ) : (
          <FormInputRow
            control={form.control}
            name="name"
            label="Collection name"
            returnKeyType="done"
          />
        )}
      </Card>
      {!analysis && planner.isPlanning && <SkeletonRows />}
      {analysis && (
        <>
          {analysis.plan.questions.map(question => (
            <QuestionCard
              key={question.column.index}
              question={question}
              notationId={
                analysis.mappings.find(
                  ({ column }) => column === question.column,
                )?.notationId
              }
              onAnswer={notationId =>
                planner.setMappings(
                  analysis.table,
                  answerQuestion(
                    analysis.mappings,
                    question.column,
                    notationId,
                  ),
                )
              }
            />
          ))}
          <SampleItemsCard plan={analysis.plan} content={content} />
          <PlanSummaryCard plan={analysis.plan} />
          <ColumnsCard
            {...analysis}
            content={content}
            onChange={planner.setMappings}
          />
        </>
      )}
    </TaskScreen>
  );
}
