import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';

import { Card, Row, Stepper } from '@app/components';

export default { title: 'Stepper' } satisfies Meta;

export function Default(): ReactNode {
  const [value, setValue] = useState(2);
  return (
    <Card>
      <Row
        variant="form"
        title="Decimals"
        accessory={
          <Stepper
            label="Decimals"
            value={value}
            maximum={6}
            onStep={delta => setValue(value + delta)}
          />
        }
      />
    </Card>
  );
}
