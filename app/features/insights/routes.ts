import type { Route } from '@app/navigation/types';

import { DueItemsScreen } from './screens/DueItemsScreen';
import { SummaryScreen } from './screens/SummaryScreen';
import { TagsScreen } from './screens/TagsScreen';

export type InsightParams = {
  Summary: { collectionId: string; containerId: string | null };
  DueItems: { collectionId: string };
  Tags: { collectionId: string };
};

export const insightRoutes: Route[] = [
  { name: 'Summary', component: SummaryScreen, presentation: 'push' },
  { name: 'DueItems', component: DueItemsScreen, presentation: 'push' },
  { name: 'Tags', component: TagsScreen, presentation: 'push' },
];
