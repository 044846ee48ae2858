import type { Route } from '@app/navigation/types';

import { ItemDetailScreen } from './screens/ItemDetailScreen';
import { ItemEditorScreen } from './screens/ItemEditorScreen';

export type ItemParams = {
  ItemDetail: { collectionId: string; itemId: string };
  ItemEditor: {
    collectionId: string;
    itemId?: string;
    containerId?: string | null;
    duplicatedItemId?: string;
  };
};

export const itemRoutes: Route[] = [
  { name: 'ItemDetail', component: ItemDetailScreen, presentation: 'push' },
  { name: 'ItemEditor', component: ItemEditorScreen, presentation: 'modal' },
];
