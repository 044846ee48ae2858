import type { Route } from '@app/navigation/types';

import { ActivityScreen } from './screens/ActivityScreen';
import { TrashScreen } from './screens/TrashScreen';

export type HistoryParams = {
  Trash: { collectionId: string };
  Activity: { collectionId: string; itemId?: string };
};

export const historyRoutes: Route[] = [
  { name: 'Trash', component: TrashScreen, presentation: 'push' },
  { name: 'Activity', component: ActivityScreen, presentation: 'push' },
];
