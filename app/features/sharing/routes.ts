import type { Route } from '@app/navigation/types';

export type SharingParams = {
  Explore: undefined;
  Invites: undefined;
  Members: { collectionId: string };
};

export const sharingRoutes: Route[] = [];
