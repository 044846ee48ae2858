import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, InputRow } from '@app/components';

export default { title: 'InputRow' } satisfies Meta;

export function Layouts(): ReactNode {
  return (
    <Card>
      <InputRow label="Name" defaultValue="Bolognese sauce" />
      <InputRow label="Description" placeholder="Optional" multiline />
      <InputRow layout="inline" label="Portions" defaultValue="4" />
    </Card>
  );
}

export function Invalid(): ReactNode {
  return (
    <Card>
      <InputRow label="Name" error="Name is required." />
    </Card>
  );
}
