import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { useServices } from '@app/services';

import { useDialogs } from '../Dialogs';
import type { ScrollBinding } from '../Screen';
import { ReorderableRow, type RowContent } from './ReorderableRow';

export interface ReorderableListProps<Entry> {
  entries: readonly Entry[];
  describeEntry: (entry: Entry) => RowContent;
  /** The list shows the new order until this settles, and then `entries` again. It must not reject. */
  onReorder: (entries: Entry[]) => Promise<unknown> | void;
  /** From the enclosing `ScreenFrame`. */
  scrollBinding?: ScrollBinding;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

/** Above 0, the list's pan gesture leaves scrolling and the back swipe alone. */
const DRAG_ACTIVATION_DISTANCE = 10;

/** A scrolling card whose rows move by dragging, or through the menu of their handle. */
export function ReorderableList<Entry extends { id: string }>({
  entries,
  describeEntry,
  onReorder,
  scrollBinding,
  footer,
  emptyState,
}: ReorderableListProps<Entry>): ReactNode {
  const { haptics } = useServices();
  const { showMenu } = useDialogs();
  const [unsavedEntries, setUnsavedEntries] = useState<Entry[]>();
  const shownEntries = useMemo(
    () => unsavedEntries ?? [...entries],
    [unsavedEntries, entries],
  );
  const lastIndex = shownEntries.length - 1;

  async function moveEntry(fromIndex: number, toIndex: number): Promise<void> {
    if (fromIndex === toIndex) {
      return;
    }
    const reordered = [...shownEntries];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    setUnsavedEntries(reordered);
    await onReorder(reordered);
    setUnsavedEntries(undefined);
  }

  function showMoveMenu(title: string, index: number): void {
    const moves = [
      { title: 'Move to top', icon: 'arrow-collapse-up', toIndex: 0 },
      { title: 'Move up', icon: 'arrow-up', toIndex: Math.max(index - 1, 0) },
      {
        title: 'Move down',
        icon: 'arrow-down',
        toIndex: Math.min(index + 1, lastIndex),
      },
      {
        title: 'Move to bottom',
        icon: 'arrow-collapse-down',
        toIndex: lastIndex,
      },
    ] as const;
    showMenu({
      title,
      actions: moves.map(({ toIndex, ...move }) => ({
        ...move,
        disabled: toIndex === index,
        onPress: () => void moveEntry(index, toIndex),
      })),
    });
  }

  function renderEntry({
    item: entry,
    drag,
    isActive,
  }: RenderItemParams<Entry>): ReactNode {
    const index = shownEntries.indexOf(entry);
    const content = describeEntry(entry);
    return (
      <ReorderableRow
        content={content}
        isFirst={index === 0}
        isLast={index === lastIndex}
        isDragged={isActive}
        onDragStart={drag}
        onHandlePress={() => showMoveMenu(content.title, index)}
      />
    );
  }

  return (
    <DraggableFlatList
      data={shownEntries}
      keyExtractor={entry => entry.id}
      renderItem={renderEntry}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={scrollBinding?.contentContainerStyle}
      onScrollOffsetChange={scrollBinding?.onScrollOffsetChange}
      onDragBegin={() => haptics.playEffect('impact')}
      onPlaceholderIndexChange={() => haptics.playEffect('selection')}
      onDragEnd={({ from, to }) => void moveEntry(from, to)}
      ListHeaderComponent={<>{scrollBinding?.largeTitle}</>}
      ListFooterComponent={shownEntries.length > 0 ? footer : undefined}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
