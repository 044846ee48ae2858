import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import { Banner } from '@app/components';

export default { title: 'Banner' } satisfies Meta;

const onPress = action('press');

export function Neutral(): ReactNode {
  return (
    <Banner
      icon="cloud-off-outline"
      message="You're offline. Changes will sync later."
    />
  );
}

export function WithAction(): ReactNode {
  return (
    <Banner
      icon="cloud-alert-outline"
      tone="destructive"
      message="2 changes not saved."
      action={{ title: 'Review', onPress }}
      onDismiss={onPress}
    />
  );
}
