import type { Route } from '@app/navigation/types';

import { FieldEditorScreen } from './screens/FieldEditorScreen';
import { FieldsScreen } from './screens/FieldsScreen';

export type FieldParams = {
  Fields: { collectionId: string };
  FieldEditor: { collectionId: string; fieldId?: string };
};

export const fieldRoutes: Route[] = [
  { name: 'Fields', component: FieldsScreen, presentation: 'push' },
  { name: 'FieldEditor', component: FieldEditorScreen, presentation: 'modal' },
];
