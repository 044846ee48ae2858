import type { Route } from '@app/navigation/types';

import { CollectionEditorScreen } from './screens/CollectionEditorScreen';
import { CollectionSettingsScreen } from './screens/CollectionSettingsScreen';
import { CollectionsScreen } from './screens/CollectionsScreen';

export type CollectionParams = {
  Collections: undefined;
  CollectionEditor: { collectionId?: string; templateId?: string };
  CollectionSettings: { collectionId: string };
};

export const collectionRoutes: Route[] = [
  { name: 'Collections', component: CollectionsScreen, presentation: 'tab' },
  {
    name: 'CollectionEditor',
    component: CollectionEditorScreen,
    presentation: 'modal',
  },
  {
    name: 'CollectionSettings',
    component: CollectionSettingsScreen,
    presentation: 'push',
  },
];
