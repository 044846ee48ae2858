import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import { MoreButton, Screen, SkeletonRows } from '@app/components';

export default { title: 'Screen' } satisfies Meta;

const onPress = action('press');

export function LargeTitle(): ReactNode {
  return (
    <Screen
      title="Collections"
      titleMode="large"
      actions={<MoreButton onPress={onPress} />}
    >
      <SkeletonRows rowCount={20} />
    </Screen>
  );
}
