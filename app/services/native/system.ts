import { AppState as NativeAppState, Linking } from 'react-native';

import type { AppState, Links, SystemSettings } from '../types';

export const appState: AppState = {
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', state => {
      // iOS is `inactive` behind a system dialog, with the app still visible.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export const links: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

export const systemSettings: SystemSettings = {
  openSettings: () => Linking.openSettings(),
};
