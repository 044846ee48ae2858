import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorText } from '@app/api/errors';
import {
  ActionFooter,
  Banner,
  Card,
  EditorScreen,
  FormInputRow,
  useEditor,
} from '@app/components';
import { PhotoStrip } from '@app/features/photos/components';
import { usePhotoDraft } from '@app/features/photos/hooks/usePhotoDraft';
import { useServices } from '@app/services';
import { draftItemCreate } from '@data/edits/drafts';
import { draftItemFormUpdate } from '@data/edits/itemFormDrafts';
import { listFields } from '@data/fields';
import type { CollectionContent, Item } from '@data/model';
import {
  createItemForm,
  createItemSchema,
  type ValidItemForm,
} from '@data/schemas/item';

import { useFormDraft } from '../hooks/useFormDraft';
import type { ItemDraft } from '../itemDraft';
import { DeleteItemCard } from './DeleteItemCard';
import { FieldValuesCard } from './FieldValuesCard';
import { LocationCard } from './LocationCard';
import { TagsCard } from './TagsCard';

interface ItemEditorProps {
  content: CollectionContent;
  /** The stored item as it was when the editor opened, or a new item's ID and initial values. */
  item: Item;
  isNew: boolean;
  restoredDraft?: ItemDraft;
  /** The name of the item that "Save and add another" just saved. */
  previousItemName?: string;
  /** Must be stable. It receives `undefined` while there is nothing to lose. */
  onDraftChange: (draft: ItemDraft | undefined) => void;
  onAddAnother: (savedForm: ValidItemForm) => void;
}

export function ItemEditor({
  content,
  item,
  isNew,
  restoredDraft,
  previousItemName,
  onDraftChange,
  onAddAnother,
}: ItemEditorProps): ReactNode {
  const { haptics, locale } = useServices();
  const { collection, fields } = content;
  const schema = useMemo(
    () => createItemSchema(fields, locale),
    [fields, locale],
  );
  const itemForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: createItemForm(item, fields, locale),
  });
  const { control, formState, handleSubmit, setFocus } = itemForm;
  const photos = usePhotoDraft(item.photos, restoredDraft);
  useFormDraft({
    itemForm,
    item,
    photoDraft: photos,
    restoredDraft,
    onDraftChange,
  });
  const editor = useEditor({
    isDirty: formState.isDirty || photos.isDirty,
    describeError: getErrorText,
  });
  const firstField = listFields(fields)[0];
  const focusField = useCallback(
    (fieldId: string) => setFocus(`values.${fieldId}`),
    [setFocus],
  );

  async function storeItem(form: ValidItemForm): Promise<void> {
    const drafts = isNew
      ? draftItemCreate(item.id, form)
      : draftItemFormUpdate(item, form, fields);
    await photos.save(collection.id, item.id, drafts);
  }

  const saveAndClose = handleSubmit(async form => {
    await storeItem(form);
    editor.close();
  });

  const saveAndAddAnother = handleSubmit(async form => {
    await storeItem(form);
    haptics.playEffect('success');
    editor.close(() => onAddAnother(form));
  });

  return (
    <EditorScreen
      title={isNew ? 'New item' : 'Edit item'}
      editor={editor}
      footer={
        isNew && (
          <ActionFooter
            title="Save and add another"
            variant="secondary"
            onPress={() => void editor.submit(saveAndAddAnother)}
          />
        )
      }
      onSave={saveAndClose}
    >
      {previousItemName !== undefined && (
        <Banner
          icon="check-circle"
          tone="accent"
          message={`Saved “${previousItemName}”.`}
        />
      )}
      <Card>
        <FormInputRow
          control={control}
          name="name"
          label="Name"
          placeholder="Required"
          autoFocus={isNew}
          returnKeyType="next"
          onSubmitEditing={() =>
            setFocus(firstField ? `values.${firstField.id}` : 'description')
          }
        />
        <FormInputRow
          control={control}
          name="description"
          label="Description"
          placeholder="Optional"
          multiline
        />
      </Card>
      <PhotoStrip draft={photos} />
      <FieldValuesCard
        control={control}
        content={content}
        onFocusField={focusField}
      />
      <TagsCard control={control} content={content} />
      <LocationCard control={control} content={content} />
      {!isNew && (
        <DeleteItemCard
          collectionId={collection.id}
          item={item}
          editor={editor}
        />
      )}
    </EditorScreen>
  );
}
