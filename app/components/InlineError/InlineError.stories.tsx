import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, InlineError } from '@app/components';

export default { title: 'InlineError' } satisfies Meta;

export function Default(): ReactNode {
  return (
    <Card padded>
      <InlineError message="Name is required." />
    </Card>
  );
}
