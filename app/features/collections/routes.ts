import type { Route } from '@app/navigation/types';

export type CollectionParams = {
  Collections: undefined;
  CollectionEditor: { collectionId?: string; templateId?: string };
  CollectionSettings: { collectionId: string };
};

export const collectionRoutes: Route[] = [];
