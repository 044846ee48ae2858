import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '@app/api/errors';
import {
  Card,
  EditorScreen,
  FormInputRow,
  IconTile,
  useEditor,
} from '@app/components';
import { useSaveEdits } from '@app/features/sync/hooks';
import type { ScreenProps } from '@app/navigation/types';
import { useRestorableForm } from '@app/navigation/useRestorableForm';
import { DEFAULT_COLOR, DEFAULT_ICON, resolveIcon } from '@data/appearance';
import {
  draftCollectionCreate,
  draftCollectionUpdate,
} from '@data/edits/drafts';
import { generateId } from '@data/ids';
import type { Collection } from '@data/model';
import {
  type CollectionForm,
  collectionSchema,
} from '@data/schemas/collection';
import {
  type CollectionTemplate,
  draftTemplateFields,
  findTemplate,
} from '@data/templates';

import { AppearancePicker } from '../components/AppearancePicker';
import { CollectionGate } from '../components/CollectionGate';
import { TemplatePicker } from '../components/TemplatePicker';

export function CollectionEditorScreen({
  navigation,
  route,
}: ScreenProps<'CollectionEditor'>): ReactNode {
  const { collectionId, templateId } = route.params;
  if (collectionId === undefined) {
    return (
      <CollectionEditor
        template={findTemplate(templateId)}
        onTemplateChange={template =>
          navigation.setParams({ templateId: template?.id })
        }
      />
    );
  }
  return (
    <CollectionGate
      isModal
      collectionId={collectionId}
      title="Edit collection"
      minimumRole="ADMIN"
    >
      {content => <CollectionEditor collection={content.collection} />}
    </CollectionGate>
  );
}

function createForm(source: Partial<CollectionForm> = {}): CollectionForm {
  const {
    name = '',
    description = '',
    icon = DEFAULT_ICON,
    color = DEFAULT_COLOR,
  } = source;
  return { name, description, icon, color };
}

interface CollectionEditorProps {
  collection?: Collection;
  template?: CollectionTemplate;
  onTemplateChange?: (template: CollectionTemplate | undefined) => void;
}

function CollectionEditor({
  collection,
  template,
  onTemplateChange,
}: CollectionEditorProps): ReactNode {
  const saveEdits = useSaveEdits();
  const [openedCollection] = useState(collection);
  const [initialTemplate] = useState(template);
  const collectionForm = useForm({
    resolver: zodResolver(collectionSchema),
    defaultValues: createForm(collection ?? initialTemplate),
  });
  useRestorableForm(collectionForm);
  const { control, formState, getValues, handleSubmit, setFocus, setValue } =
    collectionForm;
  const [icon, color] = useWatch({ control, name: ['icon', 'color'] });
  const { isDirty, isSubmitted } = formState;
  const editor = useEditor({ isDirty, describeError: getErrorText });

  function changeValue(name: keyof CollectionForm, value: string): void {
    setValue(name, value, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  function applyTemplate(nextTemplate: CollectionTemplate | undefined): void {
    const templateForm = createForm(nextTemplate);
    const hasTypedName = !['', template?.name].includes(getValues('name'));
    if (!hasTypedName) {
      changeValue('name', templateForm.name);
    }
    changeValue('icon', templateForm.icon);
    changeValue('color', templateForm.color);
    onTemplateChange?.(nextTemplate);
  }

  async function saveCollection(form: CollectionForm): Promise<void> {
    if (openedCollection) {
      await saveEdits(
        openedCollection.id,
        draftCollectionUpdate(openedCollection, form),
      );
    } else {
      const collectionId = generateId();
      await saveEdits(collectionId, [
        ...draftCollectionCreate(collectionId, form),
        ...(template ? draftTemplateFields(template) : []),
      ]);
    }
    editor.close();
  }

  return (
    <EditorScreen
      title={collection ? 'Edit collection' : 'New collection'}
      editor={editor}
      onSave={handleSubmit(saveCollection)}
    >
      <View style={styles.preview}>
        <IconTile icon={resolveIcon(icon)} tint={color} size={76} />
      </View>
      <Card>
        <FormInputRow
          control={control}
          name="name"
          label="Name"
          placeholder="What do you collect or keep?"
          autoFocus={!collection && !initialTemplate}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('description')}
        />
        <FormInputRow
          control={control}
          name="description"
          label="Description"
          placeholder="Optional"
          multiline
        />
      </Card>
      {!collection && (
        <TemplatePicker template={template} onChange={applyTemplate} />
      )}
      <AppearancePicker
        icon={icon}
        color={color}
        onIconChange={name => changeValue('icon', name)}
        onColorChange={name => changeValue('color', name)}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', marginTop: 4, marginBottom: 20 },
});
