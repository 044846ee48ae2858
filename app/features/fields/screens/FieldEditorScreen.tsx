import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getErrorText } from '@app/api/errors';
import {
  ActionRow,
  Card,
  EditorScreen,
  FormInputRow,
  FormSwitchRow,
  Icon,
  PickerRow,
  Row,
  useDialogs,
  useEditor,
} from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import { useSaveEdits } from '@app/features/sync/hooks';
import type { ScreenProps } from '@app/navigation/types';
import { useRestorableForm } from '@app/navigation/useRestorableForm';
import { useServices } from '@app/services';
import { useIsLargeText } from '@app/theme';
import { createBlankField } from '@data/defaults';
import {
  draftFieldCreate,
  draftFieldDelete,
  draftFieldUpdate,
} from '@data/edits/drafts';
import { getNextFieldOrder } from '@data/fields';
import { generateId } from '@data/ids';
import type { CollectionContent, FieldType } from '@data/model';
import { formatQuantity } from '@data/numbers';
import { type FieldForm, fieldSchema } from '@data/schemas/field';
import { listItems } from '@data/shards';

import { FieldPreview } from '../components/FieldPreview';
import { FormatCard } from '../components/FormatCard';
import { FIELD_TYPES } from '../fieldTypes';

const TYPE_CHOICES = (['string', 'number', 'date'] as const).map(value => ({
  value,
  label: FIELD_TYPES[value].label,
}));

export function FieldEditorScreen({
  route,
}: ScreenProps<'FieldEditor'>): ReactNode {
  const { collectionId, fieldId } = route.params;
  return (
    <CollectionGate
      isModal
      collectionId={collectionId}
      title="Field"
      minimumRole="ADMIN"
    >
      {content => <FieldEditor content={content} fieldId={fieldId} />}
    </CollectionGate>
  );
}

function FieldEditor({
  content,
  fieldId,
}: {
  content: CollectionContent;
  fieldId?: string;
}): ReactNode {
  const { locale } = useServices();
  const saveEdits = useSaveEdits();
  const { confirm } = useDialogs();
  const [openedField] = useState(
    fieldId === undefined ? undefined : content.fields[fieldId],
  );
  const fieldForm = useForm<FieldForm>({
    resolver: zodResolver(fieldSchema),
    defaultValues: openedField ?? createBlankField(''),
  });
  useRestorableForm(fieldForm);
  const { control, formState, handleSubmit, resetField, setValue } = fieldForm;
  const type = useWatch({ control, name: 'type' });
  const editor = useEditor({
    isDirty: formState.isDirty,
    describeError: getErrorText,
  });
  // With large text, the preview and the keyboard would leave no room for the form.
  const isPreviewPinned = !useIsLargeText();
  const collectionId = content.collection.id;

  function changeType(nextType: FieldType): void {
    // An invalid pattern would block saving from an input that is no longer shown.
    resetField('format.datePattern');
    setValue('type', nextType, { shouldDirty: true });
  }

  async function saveField(form: FieldForm): Promise<void> {
    const drafts = openedField
      ? draftFieldUpdate(openedField, form)
      : draftFieldCreate(generateId(), {
          ...form,
          order: getNextFieldOrder(content.fields),
        });
    await saveEdits(collectionId, drafts);
    editor.close();
  }

  async function deleteField(id: string, label: string): Promise<void> {
    const itemCount = listItems(content).filter(
      item => id in item.values,
    ).length;
    const isConfirmed = await confirm({
      title: `Delete “${label}”?`,
      message:
        itemCount === 0
          ? 'No item has a value for this field.'
          : `This removes its value from ${formatQuantity(itemCount, 'item', locale)}, and can't be undone.`,
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await editor.submit(async () => {
        await saveEdits(collectionId, draftFieldDelete(id));
        editor.close();
      });
    }
  }

  const preview = (
    <FieldPreview control={control} collection={content.collection} />
  );
  return (
    <EditorScreen
      title={openedField ? 'Edit field' : 'New field'}
      editor={editor}
      pinnedHeader={isPreviewPinned && preview}
      onSave={handleSubmit(saveField)}
    >
      {!isPreviewPinned && preview}
      <Card
        footer={openedField ? undefined : "The type can't be changed later."}
      >
        <FormInputRow
          control={control}
          name="label"
          label="Label"
          placeholder="Such as Year, Value or Use by"
          autoFocus={!openedField}
          returnKeyType="done"
        />
        {openedField ? (
          <Row
            variant="form"
            title="Type"
            value={FIELD_TYPES[type].label}
            trailing={<Icon name="lock-outline" size={18} />}
          />
        ) : (
          <PickerRow
            label="Type"
            choices={TYPE_CHOICES}
            value={type}
            onChange={changeType}
          />
        )}
      </Card>
      <Card>
        <FormSwitchRow control={control} name="mandatory" label="Mandatory" />
        <FormSwitchRow
          control={control}
          name="showInList"
          label="Show in list"
        />
        <FormSwitchRow control={control} name="searchable" label="Searchable" />
      </Card>
      <FormatCard control={control} type={type} />
      <Card title="More options">
        {type === 'number' && (
          <>
            <FormSwitchRow
              control={control}
              name="isCount"
              label="Count"
              subtitle="Adds minus and plus buttons"
            />
            <FormSwitchRow
              control={control}
              name="showTotal"
              label="Total"
              subtitle="Adds up the values in each container"
            />
          </>
        )}
        {type === 'date' && (
          <FormSwitchRow
            control={control}
            name="isDueDate"
            label="Due date"
            subtitle="Marks items that are overdue or due soon"
          />
        )}
        <FormSwitchRow
          control={control}
          name="membersOnly"
          label="Members only"
          subtitle="Hidden from others if the collection is public"
        />
      </Card>
      {openedField && (
        <Card>
          <ActionRow
            isDestructive
            title="Delete field"
            onPress={() => void deleteField(openedField.id, openedField.label)}
          />
        </Card>
      )}
    </EditorScreen>
  );
}
