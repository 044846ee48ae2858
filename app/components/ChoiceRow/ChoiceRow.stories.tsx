import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';

import { Card, ChoiceRow } from '@app/components';

export default { title: 'ChoiceRow' } satisfies Meta;

const CHOICES = [
  { value: 'string', label: 'Text' },
  { value: 'number', label: 'Number' },
];

export function Default(): ReactNode {
  const [value, setValue] = useState('number');
  return (
    <Card>
      <ChoiceRow
        label="Type"
        choices={CHOICES}
        value={value}
        onChange={setValue}
      />
    </Card>
  );
}
