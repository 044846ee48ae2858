import type { Route } from '@app/navigation/types';

export type HistoryParams = {
  Trash: { collectionId: string };
  Activity: { collectionId: string; itemId?: string };
};

export const historyRoutes: Route[] = [];
