import type { Route } from '@app/navigation/types';

export type LabelParams = {
  Labels: {
    collectionId: string;
    containerId: string | null;
    itemIds?: string[];
  };
  Scanner: undefined;
};

export const labelRoutes: Route[] = [];
