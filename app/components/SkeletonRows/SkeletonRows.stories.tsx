import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { SkeletonRows } from '@app/components';

export default { title: 'SkeletonRows' } satisfies Meta;

export function Default(): ReactNode {
  return <SkeletonRows />;
}
