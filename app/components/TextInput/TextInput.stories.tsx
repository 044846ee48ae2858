import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, TextInput } from '@app/components';

export default { title: 'TextInput' } satisfies Meta;

export function Default(): ReactNode {
  return (
    <Card padded>
      <TextInput aria-label="Name" placeholder="Required" />
    </Card>
  );
}
