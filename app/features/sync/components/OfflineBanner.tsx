import type { ReactNode } from 'react';

import { Banner } from '@app/components';
import { useAppSelector } from '@app/redux/hooks';

import { useIsOnline, useRefresh } from '../hooks';

/** Renders nothing while the device is online. */
export function OfflineBanner(): ReactNode {
  const isOnline = useIsOnline();
  const hasNetwork = useAppSelector(state => state.syncStatus.hasNetwork);
  const { isRefreshing, refresh } = useRefresh();
  if (isOnline) {
    return null;
  }
  return hasNetwork ? (
    <Banner
      icon="cloud-off-outline"
      message="Can't reach server. Changes will sync later."
      action={{ title: 'Retry', isBusy: isRefreshing, onPress: refresh }}
    />
  ) : (
    <Banner
      icon="cloud-off-outline"
      message="You're offline. Changes will sync later."
    />
  );
}
