import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { Item } from '@data/model';

export interface SelectionActions {
  /** Enters selection mode with exactly `items` selected. */
  selectItems: (items: readonly Item[]) => void;
  toggleItem: (item: Item) => void;
  endSelection: () => void;
}

export interface Selection {
  /** `undefined` outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Stable between renders. */
  actions: SelectionActions;
}

/** In selection mode, Back ends the selection and stays on the screen. */
export function useSelection(): Selection {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const actions = useMemo(
    (): SelectionActions => ({
      selectItems: items => setSelectedIds(new Set(items.map(({ id }) => id))),
      toggleItem: ({ id }) =>
        setSelectedIds(current => {
          const next = new Set(current);
          if (!next.delete(id)) {
            next.add(id);
          }
          return next;
        }),
      endSelection: () => setSelectedIds(undefined),
    }),
    [],
  );
  usePreventRemove(selectedIds !== undefined, ({ data: { action } }) => {
    // A covered screen must not block an action that pops past it.
    if (navigation.isFocused()) {
      actions.endSelection();
    } else {
      navigation.dispatch(action);
    }
  });
  return { selectedIds, actions };
}
