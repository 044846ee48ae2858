import type { Route } from '@app/navigation/types';

export type SyncParams = {
  NotSaved: undefined;
};

export const syncRoutes: Route[] = [];
