import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';

interface BackTarget {
  title: string;
  goBack: () => void;
}

/** The navigator draws no headers, so it does not know the titles of mounted screens. */
const titlesByRouteKey = new Map<string, string>();

/** Records this screen's `title`, and returns the previous screen in its stack, if any. */
export function useBackTarget(title: string): BackTarget | undefined {
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;

  useEffect(() => {
    if (routeKey === undefined) {
      return undefined;
    }
    titlesByRouteKey.set(routeKey, title);
    return () => {
      titlesByRouteKey.delete(routeKey);
    };
  }, [routeKey, title]);

  const state = navigation?.getState();
  if (!navigation || state?.type !== 'stack') {
    return undefined;
  }
  const routeIndex = state.routes.findIndex(route => route.key === routeKey);
  const previousRoute = state.routes[routeIndex - 1];
  return (
    previousRoute && {
      title: titlesByRouteKey.get(previousRoute.key) || 'Back',
      goBack: () => navigation.goBack(),
    }
  );
}
