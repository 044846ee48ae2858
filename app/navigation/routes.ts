import { accountRoutes } from '@app/features/account/routes';
import { authRoutes } from '@app/features/auth/routes';
import { browseRoutes } from '@app/features/browse/routes';
import { collectionRoutes } from '@app/features/collections/routes';
import { fieldRoutes } from '@app/features/fields/routes';
import { historyRoutes } from '@app/features/history/routes';
import { insightRoutes } from '@app/features/insights/routes';
import { itemRoutes } from '@app/features/items/routes';
import { labelRoutes } from '@app/features/labels/routes';
import { photoRoutes } from '@app/features/photos/routes';
import { sharingRoutes } from '@app/features/sharing/routes';
import { syncRoutes } from '@app/features/sync/routes';
import { transferRoutes } from '@app/features/transfer/routes';
import type { Presentation, Route } from '@app/navigation/types';

export const routes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...browseRoutes,
  ...collectionRoutes,
  ...fieldRoutes,
  ...historyRoutes,
  ...insightRoutes,
  ...itemRoutes,
  ...labelRoutes,
  ...photoRoutes,
  ...sharingRoutes,
  ...syncRoutes,
  ...transferRoutes,
];

export function listRoutes(presentation: Presentation): Route[] {
  return routes.filter(route => route.presentation === presentation);
}

export function findRoute(name: string): Route | undefined {
  return routes.find(route => route.name === name);
}
