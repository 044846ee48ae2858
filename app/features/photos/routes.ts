import type { Route } from '@app/navigation/types';

export type PhotoParams = {
  PhotoViewer: { collectionId: string; itemId: string; initialIndex: number };
};

export const photoRoutes: Route[] = [];
