import type { Route } from '@app/navigation/types';

import { ChooseNameScreen } from './screens/ChooseNameScreen';
import { SignInCodeScreen } from './screens/SignInCodeScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export type AuthParams = {
  SignIn: undefined;
  SignInCode: { email: string };
  SignUp: { email: string };
  ChooseName: undefined;
};

export const authRoutes: Route[] = [
  { name: 'SignIn', component: SignInScreen, presentation: 'signedOut' },
  {
    name: 'SignInCode',
    component: SignInCodeScreen,
    presentation: 'signedOut',
  },
  { name: 'SignUp', component: SignUpScreen, presentation: 'signedOut' },
  {
    name: 'ChooseName',
    component: ChooseNameScreen,
    presentation: 'nameRequired',
  },
];
