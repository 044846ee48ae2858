import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';

import { Card, PickerRow } from '@app/components';

export default { title: 'PickerRow' } satisfies Meta;

const CHOICES = [
  { value: 'string', label: 'Text' },
  { value: 'number', label: 'Number' },
];

export function Default(): ReactNode {
  const [value, setValue] = useState('number');
  return (
    <Card>
      <PickerRow
        label="Type"
        choices={CHOICES}
        value={value}
        onChange={setValue}
      />
    </Card>
  );
}
