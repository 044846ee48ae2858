import type { Route } from '@app/navigation/types';

import type { ItemDraft } from './hooks/useRestorableDraft';
import { ItemDetailScreen } from './screens/ItemDetailScreen';
import { ItemEditorScreen } from './screens/ItemEditorScreen';

export type ItemParams = {
  ItemDetail: { collectionId: string; itemId: string };
  ItemEditor: {
    collectionId: string;
    itemId?: string;
    containerId?: string | null;
    duplicatedItemId?: string;
    /** Set by the editor itself, so that it survives a process death. */
    draft?: ItemDraft;
  };
};

export const itemRoutes: Route[] = [
  { name: 'ItemDetail', component: ItemDetailScreen, presentation: 'push' },
  { name: 'ItemEditor', component: ItemEditorScreen, presentation: 'modal' },
];
