import type { Route } from '@app/navigation/types';

import type { ItemDraft } from './itemDraft';
import { ItemDetailScreen } from './screens/ItemDetailScreen';
import { ItemEditorScreen } from './screens/ItemEditorScreen';

export type ItemParams = {
  ItemDetail: { collectionId: string; itemId: string };
  ItemEditor: {
    collectionId: string;
    itemId?: string;
    containerId?: string | null;
    duplicatedItemId?: string;
    /** Present when the editor is restored after a process death or an expired session. */
    draft?: ItemDraft;
  };
};

export const itemRoutes: Route[] = [
  { name: 'ItemDetail', component: ItemDetailScreen, presentation: 'push' },
  { name: 'ItemEditor', component: ItemEditorScreen, presentation: 'modal' },
];
