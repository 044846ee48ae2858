import type { Route } from '@app/navigation/types';

export type BrowseParams = {
  Container: { collectionId: string; containerId: string | null };
  AllItems: { collectionId: string };
  Search: { collectionId: string; query?: string; tags?: string[] };
};

export const browseRoutes: Route[] = [];
