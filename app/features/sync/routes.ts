import type { Route } from '@app/navigation/types';

import { NotSavedScreen } from './screens/NotSavedScreen';

export type SyncParams = {
  NotSaved: undefined;
};

export const syncRoutes: Route[] = [
  { name: 'NotSaved', component: NotSavedScreen, presentation: 'modal' },
];
