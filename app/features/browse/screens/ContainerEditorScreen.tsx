import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import {
  Card,
  EditorScreen,
  FormInputRow,
  FormSwitchRow,
  useEditor,
} from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import { useSaveEdits } from '@app/features/sync/hooks';
import type { RouteParams, ScreenProps } from '@app/navigation/types';
import { useRestorableForm } from '@app/navigation/useRestorableForm';
import { useServices } from '@app/services';
import { draftContainersCreate } from '@data/edits/bulkDrafts';
import { draftContainerCreate, draftContainerUpdate } from '@data/edits/drafts';
import { generateId } from '@data/ids';
import type { CollectionContent } from '@data/model';
import { formatQuantity } from '@data/numbers';
import { formatPath } from '@data/paths';
import {
  containerSeriesSchema,
  listSeriesNames,
} from '@data/schemas/container';
import {
  type ContainerEditorForm,
  containerEditorSchema,
  type ValidContainerEditorForm,
} from '@data/schemas/containerEditor';
import { getNextSortIndex } from '@data/tree';

type FormControl = Control<
  ContainerEditorForm,
  unknown,
  ValidContainerEditorForm
>;

interface ContainerFormProps {
  title: string;
  content: CollectionContent;
  params: RouteParams['ContainerEditor'];
}

function describeSeries(form: Partial<ContainerEditorForm>): string {
  const series = containerSeriesSchema.safeParse(form).data;
  if (!form.isSeries || !series) {
    return 'Add many at once, such as “Box 1” to “Box 40”.';
  }
  const names = listSeriesNames(series);
  return names.length === 1
    ? `Adds “${names[0]}”.`
    : `Adds ${names.length} containers, “${names[0]}” to “${names[names.length - 1]}”.`;
}

function SeriesCard({ control }: { control: FormControl }): ReactNode {
  const form = useWatch({ control });
  const numberProps = {
    control,
    layout: 'inline',
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
  } as const;
  return (
    <Card footer={describeSeries(form)}>
      <FormSwitchRow
        control={control}
        name="isSeries"
        label="Numbered series"
      />
      {form.isSeries && (
        <>
          <FormInputRow {...numberProps} name="first" label="From" />
          <FormInputRow {...numberProps} name="last" label="To" />
        </>
      )}
    </Card>
  );
}

function ContainerForm({
  title,
  content,
  params,
}: ContainerFormProps): ReactNode {
  const { collectionId, containerId, focusedInput = 'name' } = params;
  const { locale } = useServices();
  const saveEdits = useSaveEdits();
  // The container as it was when the editor opened, so that only the user's own changes are sent.
  const [container] = useState(() => content.containers[containerId ?? '']);
  const parentId = container?.parentId ?? params.parentId ?? null;
  const containerForm = useForm<
    ContainerEditorForm,
    unknown,
    ValidContainerEditorForm
  >({
    resolver: zodResolver(containerEditorSchema),
    defaultValues: {
      name: container?.name ?? '',
      note: container?.note ?? '',
      isSeries: false,
      first: '1',
      last: '10',
    },
  });
  useRestorableForm(containerForm);
  const { control, formState, handleSubmit } = containerForm;
  const isSeries = useWatch({ control, name: 'isSeries' });
  const editor = useEditor({ isDirty: formState.isDirty });

  const saveForm = handleSubmit(async form => {
    const { name, note } = form;
    if (container) {
      await saveEdits(
        collectionId,
        draftContainerUpdate(container, { name, note }),
      );
    } else if (form.isSeries) {
      const drafts = draftContainersCreate(
        content.containers,
        parentId,
        listSeriesNames(form),
      );
      const undoMessage = `Added ${formatQuantity(drafts.length, 'container', locale)}`;
      await saveEdits(collectionId, drafts, { undoMessage });
    } else {
      const sortIndex = getNextSortIndex(content.containers, parentId);
      await saveEdits(
        collectionId,
        draftContainerCreate(generateId(), { name, note, parentId, sortIndex }),
      );
    }
    editor.close();
  });

  return (
    <EditorScreen title={title} editor={editor} onSave={saveForm}>
      <Card footer={`In ${formatPath(content, parentId)}`}>
        <FormInputRow
          control={control}
          name="name"
          label="Name"
          placeholder={isSeries ? 'Box' : 'A shelf, drawer, box or album'}
          autoFocus={focusedInput === 'name'}
          returnKeyType="done"
          onSubmitEditing={
            isSeries ? undefined : () => void editor.submit(saveForm)
          }
        />
        {!isSeries && (
          <FormInputRow
            control={control}
            name="note"
            label="Note"
            placeholder="Optional"
            autoFocus={focusedInput === 'note'}
            multiline
          />
        )}
      </Card>
      {!container && <SeriesCard control={control} />}
    </EditorScreen>
  );
}

export function ContainerEditorScreen({
  route: { params },
}: ScreenProps<'ContainerEditor'>): ReactNode {
  const title = params.containerId ? 'Edit container' : 'New container';
  return (
    <CollectionGate
      collectionId={params.collectionId}
      title={title}
      minimumRole="WRITE"
      isModal
    >
      {content => (
        <ContainerForm title={title} content={content} params={params} />
      )}
    </CollectionGate>
  );
}
