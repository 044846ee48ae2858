import type { Route } from '@app/navigation/types';

import { AllItemsScreen } from './screens/AllItemsScreen';
import { ContainerEditorScreen } from './screens/ContainerEditorScreen';
import { ContainerOrderScreen } from './screens/ContainerOrderScreen';
import { ContainerScreen } from './screens/ContainerScreen';
import { SearchScreen } from './screens/SearchScreen';

export type BrowseParams = {
  Container: { collectionId: string; containerId: string | null };
  AllItems: { collectionId: string };
  Search: { collectionId: string; query?: string; tags?: string[] };
  /** Edits `containerId`, or without it adds containers to `parentId`. */
  ContainerEditor: {
    collectionId: string;
    containerId?: string;
    parentId?: string | null;
    focusedInput?: 'name' | 'note';
  };
  ContainerOrder: { collectionId: string; parentId: string | null };
};

export const browseRoutes: Route[] = [
  { name: 'Container', component: ContainerScreen, presentation: 'push' },
  { name: 'AllItems', component: AllItemsScreen, presentation: 'push' },
  { name: 'Search', component: SearchScreen, presentation: 'push' },
  {
    name: 'ContainerEditor',
    component: ContainerEditorScreen,
    presentation: 'modal',
  },
  {
    name: 'ContainerOrder',
    component: ContainerOrderScreen,
    presentation: 'modal',
  },
];
