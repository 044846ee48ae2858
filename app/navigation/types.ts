import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountParams } from '@app/features/account/routes';
import type { AuthParams } from '@app/features/auth/routes';
import type { BrowseParams } from '@app/features/browse/routes';
import type { CollectionParams } from '@app/features/collections/routes';
import type { FieldParams } from '@app/features/fields/routes';
import type { HistoryParams } from '@app/features/history/routes';
import type { InsightParams } from '@app/features/insights/routes';
import type { ItemParams } from '@app/features/items/routes';
import type { LabelParams } from '@app/features/labels/routes';
import type { PhotoParams } from '@app/features/photos/routes';
import type { SharingParams } from '@app/features/sharing/routes';
import type { SyncParams } from '@app/features/sync/routes';
import type { TransferParams } from '@app/features/transfer/routes';

/** The parameters of every screen, by route name. */
export type RouteParams = AccountParams &
  AuthParams &
  BrowseParams &
  CollectionParams &
  FieldParams &
  HistoryParams &
  InsightParams &
  ItemParams &
  LabelParams &
  PhotoParams &
  SharingParams &
  SyncParams &
  TransferParams;

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

/** For `useNavigation` in a component that needs `push`, `pop` or `popTo`. */
export type StackNavigation = NativeStackNavigationProp<RouteParams>;

export type RootNavigationRef = NavigationContainerRefWithCurrent<RouteParams>;

/**
 * Where the navigator mounts a screen: at the root of a tab, in the current
 * tab's stack, above the tabs, in the stack shown while signed out, or alone
 * while the signed-in user has no display name.
 */
export type Presentation =
  'tab' | 'push' | 'modal' | 'fullScreen' | 'signedOut' | 'nameRequired';

/** One screen that a feature contributes to the navigator. */
export type Route = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    presentation: Presentation;
  };
}[RouteName];

/** A route name with the parameters that it takes. */
export type Destination = {
  [Name in RouteName]: { name: Name; params: RouteParams[Name] };
}[RouteName];

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RouteParams {}
  }
}
