import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';

import { Card, SwitchRow } from '@app/components';

export default { title: 'SwitchRow' } satisfies Meta;

export function Default(): ReactNode {
  const [value, setValue] = useState(true);
  return (
    <Card>
      <SwitchRow
        label="Count"
        subtitle="Adds minus and plus buttons"
        value={value}
        onChange={setValue}
      />
    </Card>
  );
}
