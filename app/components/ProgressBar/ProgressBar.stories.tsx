import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, ProgressBar } from '@app/components';

export default { title: 'ProgressBar' } satisfies Meta;

export function Default(): ReactNode {
  return (
    <Card padded>
      <ProgressBar label="Importing" progress={0.4} />
    </Card>
  );
}
