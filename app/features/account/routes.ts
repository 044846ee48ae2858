import type { Route } from '@app/navigation/types';

export type AccountParams = {
  Account: undefined;
};

export const accountRoutes: Route[] = [];
