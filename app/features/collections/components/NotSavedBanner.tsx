import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@app/components';
import { useSyncStatus } from '@app/features/sync/hooks';
import { useServices } from '@app/services';
import { formatQuantity } from '@data/numbers';

/** Counts the changes that the server has refused, in all collections. */
export function NotSavedBanner(): ReactNode {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { notSavedCount } = useSyncStatus();
  return (
    notSavedCount > 0 && (
      <Banner
        icon="cloud-alert-outline"
        tone="destructive"
        message={`${formatQuantity(notSavedCount, 'change', locale)} not saved.`}
        action={{
          title: 'Review',
          onPress: () => navigation.navigate('NotSaved'),
        }}
      />
    )
  );
}
