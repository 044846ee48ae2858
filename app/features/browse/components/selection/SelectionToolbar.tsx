import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, useDialogs } from '@app/components';
import { FIELD_TYPES } from '@app/features/fields/fieldTypes';
import { useSheet } from '@app/hooks/useSheet';
import { useServices } from '@app/services';
import { createStylesHook, metrics } from '@app/theme';
import { listFields } from '@data/fields';
import type { CollectionContent, Item } from '@data/model';
import { formatCount } from '@data/numbers';

import { useBulkSave } from '../../hooks/useBulkSave';
import type { ItemActions } from '../../hooks/useItemActions';
import { ToolButton } from '../ToolButton';
import type { BulkSheetProps } from './bulkSheetProps';
import { BulkTagSheet } from './BulkTagSheet';
import { BulkValueSheet } from './BulkValueSheet';

interface SelectionToolbarProps {
  content: CollectionContent;
  items: readonly Item[];
  itemActions: ItemActions;
  /** Called once a change to the selected items is stored. */
  onFinished: () => void;
}

/** The actions on the selected items. Each is one batch of edits, with one Undo. */
export function SelectionToolbar({
  content,
  items,
  itemActions,
  onFinished,
}: SelectionToolbarProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { locale } = useServices();
  const { showMenu } = useDialogs();
  const collectionId = content.collection.id;
  const [sheet, openSheet] = useSheet();
  const [progressPanel, saveBulk] = useBulkSave(collectionId);
  const fields = listFields(content.fields);
  const isEmpty = items.length === 0;

  function finishIfSaved(isSaved: boolean): void {
    if (isSaved) {
      onFinished();
    }
  }

  function getSheetProps(close: () => void): BulkSheetProps {
    return {
      content,
      items,
      onClose: close,
      onSave: (drafts, undoMessage) => {
        close();
        void saveBulk(drafts, undoMessage).then(finishIfSaved);
      },
    };
  }

  function chooseField(): void {
    showMenu({
      title: 'Set which field?',
      actions: fields.map(field => ({
        title: field.label,
        icon: FIELD_TYPES[field.type].icon,
        onPress: () =>
          openSheet(close => (
            <BulkValueSheet {...getSheetProps(close)} field={field} />
          )),
      })),
    });
  }

  function openLabels(): void {
    const itemIds = items.map(item => item.id);
    navigation.navigate('Labels', { collectionId, containerId: null, itemIds });
  }

  return (
    <View style={styles.toolbar}>
      <Text
        aria-live="polite"
        variant="subtitle"
        weight="600"
        align="center"
        tabular
      >
        {isEmpty
          ? 'Tap items to select them'
          : `${formatCount(items.length, locale)} selected`}
      </Text>
      <View role="toolbar" style={styles.buttons}>
        <ToolButton
          title="Move"
          icon="folder-move-outline"
          disabled={isEmpty}
          onPress={() => itemActions.moveItems(items, onFinished)}
        />
        <ToolButton
          title="Tag"
          icon="tag-outline"
          disabled={isEmpty}
          onPress={() =>
            openSheet(close => <BulkTagSheet {...getSheetProps(close)} />)
          }
        />
        {fields.length > 0 && (
          <ToolButton
            title="Set field"
            icon="form-textbox"
            disabled={isEmpty}
            onPress={chooseField}
          />
        )}
        <ToolButton
          title="Labels"
          icon="qrcode"
          disabled={isEmpty}
          onPress={openLabels}
        />
        <ToolButton
          title="Delete"
          icon="trash-can-outline"
          isDestructive
          disabled={isEmpty}
          onPress={() =>
            void itemActions.deleteItems(items).then(finishIfSaved)
          }
        />
      </View>
      {sheet}
      {progressPanel}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  toolbar: {
    marginHorizontal: metrics.margin,
    marginVertical: 8,
    paddingTop: 10,
    borderRadius: 14,
    backgroundColor: colors.raisedSurface,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.14)',
  },
  buttons: { flexDirection: 'row' },
}));
