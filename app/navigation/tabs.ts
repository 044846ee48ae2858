/** The root stack's route that holds the tab navigator. Modals sit above it. */
export const TABS_ROUTE_NAME = 'Tabs';

/** Each tab holds a stack whose first screen is `rootName`. */
export const TABS = [
  {
    name: 'CollectionsTab',
    rootName: 'Collections',
    icon: 'archive-outline',
    focusedIcon: 'archive',
  },
  {
    name: 'ExploreTab',
    rootName: 'Explore',
    icon: 'compass-outline',
    focusedIcon: 'compass',
  },
  {
    name: 'InvitesTab',
    rootName: 'Invites',
    icon: 'email-outline',
    focusedIcon: 'email',
  },
  {
    name: 'AccountTab',
    rootName: 'Account',
    icon: 'account-circle-outline',
    focusedIcon: 'account-circle',
  },
] as const;

export type Tab = (typeof TABS)[number];

export const COLLECTIONS_TAB = TABS[0];
