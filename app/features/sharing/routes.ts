import type { Route } from '@app/navigation/types';

import { ExploreScreen } from './screens/ExploreScreen';
import { InvitesScreen } from './screens/InvitesScreen';
import { MembersScreen } from './screens/MembersScreen';

export type SharingParams = {
  Explore: undefined;
  Invites: undefined;
  Members: { collectionId: string };
};

export const sharingRoutes: Route[] = [
  { name: 'Explore', component: ExploreScreen, presentation: 'tab' },
  { name: 'Invites', component: InvitesScreen, presentation: 'tab' },
  { name: 'Members', component: MembersScreen, presentation: 'push' },
];
