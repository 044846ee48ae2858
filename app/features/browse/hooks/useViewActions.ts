import type { MenuAction } from '@app/components';
import { useViewPreferences } from '@app/features/sync/hooks';
import type { Collection } from '@data/model';
import { hasRole } from '@data/roles';

import type { Selection } from './useSelection';

type IconAction = MenuAction & Required<Pick<MenuAction, 'icon'>>;

export interface ViewActions {
  /** `false` when the action does not apply. */
  selectAction: IconAction | false;
  layoutAction: IconAction | false;
}

/** The menu entries that every item list has. */
export function useViewActions(
  collection: Collection,
  selection: Selection,
  hasItems: boolean,
): ViewActions {
  const [{ layout }, updatePreferences] = useViewPreferences(collection.id);
  const isGrid = layout === 'grid';
  return {
    selectAction: hasItems &&
      hasRole(collection.role, 'WRITE') && {
        title: 'Select items',
        icon: 'check-circle-outline',
        onPress: () => selection.actions.selectItems([]),
      },
    layoutAction: hasItems && {
      title: isGrid ? 'Show as list' : 'Show as grid',
      icon: isGrid ? 'format-list-bulleted' : 'view-grid-outline',
      onPress: () => updatePreferences({ layout: isGrid ? 'list' : 'grid' }),
    },
  };
}
