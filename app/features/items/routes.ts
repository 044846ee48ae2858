import type { Route } from '@app/navigation/types';

export type ItemParams = {
  ItemDetail: { collectionId: string; itemId: string };
  ItemEditor: {
    collectionId: string;
    itemId?: string;
    containerId?: string | null;
    duplicatedItemId?: string;
  };
};

export const itemRoutes: Route[] = [];
