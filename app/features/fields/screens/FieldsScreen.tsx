import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import {
  Button,
  CardFooter,
  EmptyState,
  IconButton,
  IconTile,
  ReorderableList,
  ScreenFrame,
} from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import { useSaveEdits, useShowNotice } from '@app/features/sync/hooks';
import type { ScreenProps } from '@app/navigation/types';
import { draftFieldOrder } from '@data/edits/bulkDrafts';
import { listFields } from '@data/fields';
import { LIMITS } from '@data/limits';
import type { CollectionContent, Field } from '@data/model';

import { FIELD_TYPES } from '../fieldTypes';

export function FieldsScreen({
  navigation,
  route,
}: ScreenProps<'Fields'>): ReactNode {
  const { collectionId } = route.params;
  return (
    <CollectionGate
      collectionId={collectionId}
      title="Fields"
      minimumRole="ADMIN"
    >
      {content => (
        <FieldList
          content={content}
          onOpenEditor={fieldId =>
            navigation.navigate('FieldEditor', { collectionId, fieldId })
          }
        />
      )}
    </CollectionGate>
  );
}

function describeOptions(field: Field): string {
  return [
    FIELD_TYPES[field.type].label,
    field.mandatory && 'Mandatory',
    field.showInList && 'In list',
    field.isCount && 'Count',
    field.showTotal && 'Total',
    field.isDueDate && 'Due date',
    field.membersOnly && 'Members only',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface FieldListProps {
  content: CollectionContent;
  onOpenEditor: (fieldId?: string) => void;
}

function FieldList({ content, onOpenEditor }: FieldListProps): ReactNode {
  const saveEdits = useSaveEdits();
  const showNotice = useShowNotice();
  const fields = listFields(content.fields);
  const isFull = fields.length >= LIMITS.fieldsPerCollection;
  const footerText = isFull
    ? `A collection can have up to ${LIMITS.fieldsPerCollection} fields.`
    : 'Every item also has a name and a description. Hold and drag a field to change the order.';

  async function saveOrder(reorderedFields: Field[]): Promise<void> {
    try {
      await saveEdits(content.collection.id, draftFieldOrder(reorderedFields));
    } catch (error) {
      showNotice(getErrorText(error));
    }
  }

  return (
    <ScreenFrame
      title="Fields"
      titleMode="large"
      actions={
        <IconButton
          icon="plus"
          label="Add field"
          size={28}
          disabled={isFull}
          onPress={onOpenEditor}
        />
      }
    >
      {scrollBinding => (
        <ReorderableList
          scrollBinding={scrollBinding}
          entries={fields}
          describeEntry={field => ({
            title: field.label,
            subtitle: describeOptions(field),
            leading: (
              <IconTile
                icon={FIELD_TYPES[field.type].icon}
                tint={FIELD_TYPES[field.type].tint}
                size={36}
              />
            ),
            onPress: () => onOpenEditor(field.id),
          })}
          onReorder={saveOrder}
          footer={<CardFooter>{footerText}</CardFooter>}
          emptyState={
            <EmptyState
              icon="form-textbox"
              title="No fields yet"
              message="Every item has a name and a description. Add a field for anything else, such as a year, a value or a use-by date."
            >
              <Button title="Add a field" onPress={onOpenEditor} />
            </EmptyState>
          }
        />
      )}
    </ScreenFrame>
  );
}
