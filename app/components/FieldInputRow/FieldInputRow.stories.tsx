import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';

import { Card, FieldInputRow } from '@app/components';

export default { title: 'FieldInputRow' } satisfies Meta;

export function MandatoryNumber(): ReactNode {
  const [value, setValue] = useState('');
  return (
    <Card>
      <FieldInputRow
        field={{
          label: 'Value',
          type: 'number',
          mandatory: true,
          isCount: false,
        }}
        value={value}
        onChangeText={setValue}
      />
    </Card>
  );
}
