import type { Route } from '@app/navigation/types';

import { AccountScreen } from './screens/AccountScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { PasswordScreen } from './screens/PasswordScreen';

export type AccountParams = {
  Account: undefined;
  Password: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes: Route[] = [
  { name: 'Account', component: AccountScreen, presentation: 'tab' },
  { name: 'Password', component: PasswordScreen, presentation: 'modal' },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    presentation: 'push',
  },
];
