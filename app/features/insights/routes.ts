import type { Route } from '@app/navigation/types';

export type InsightParams = {
  Summary: { collectionId: string; containerId: string | null };
  DueItems: { collectionId: string };
  Tags: { collectionId: string };
};

export const insightRoutes: Route[] = [];
