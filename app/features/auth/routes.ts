import type { Route } from '@app/navigation/types';

export type AuthParams = {
  SignIn: undefined;
};

export const authRoutes: Route[] = [];
