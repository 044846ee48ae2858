import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';

import { Card, DateRow } from '@app/components';

export default { title: 'DateRow' } satisfies Meta;

export function Default(): ReactNode {
  const [value, setValue] = useState('1794-10-15');
  return (
    <Card>
      <DateRow label="Struck on" value={value} onChangeText={setValue} />
    </Card>
  );
}
