import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { ScreenFrame, type ScreenOptions } from './ScreenFrame';

export interface ListScreenProps<Row> extends ScreenOptions {
  /** Scrolls with the list, under the large title. */
  header?: ReactNode;
  list: Omit<
    FlashListProps<Row>,
    'ListHeaderComponent' | 'contentContainerStyle'
  >;
  listRef?: Ref<FlashListRef<Row>>;
}

const UNANCHORED = { disabled: true };

/** A screen whose content is one virtualised list. */
export function ListScreen<Row>({
  header,
  list,
  listRef,
  ...options
}: ListScreenProps<Row>): ReactNode {
  return (
    <ScreenFrame {...options}>
      {({ largeTitle, contentContainerStyle, onScroll }) => (
        <FlashList
          ref={listRef}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          // Anchoring would scroll the list to follow a row when the order changes.
          maintainVisibleContentPosition={UNANCHORED}
          {...list}
          contentContainerStyle={contentContainerStyle}
          onScroll={event => {
            onScroll(event);
            list.onScroll?.(event);
          }}
          ListHeaderComponent={
            <>
              {largeTitle}
              {header}
            </>
          }
        />
      )}
    </ScreenFrame>
  );
}
