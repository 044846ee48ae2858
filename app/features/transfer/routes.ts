import type { Route } from '@app/navigation/types';

export type TransferParams = {
  Import: { collectionId?: string };
  Export: {
    collectionId: string;
    containerId: string | null;
    itemIds?: string[];
  };
  Backup: { collectionId: string };
  Restore: undefined;
};

export const transferRoutes: Route[] = [];
