import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';

import { Card, InputRow, SuggestionRow } from '@app/components';

export default { title: 'SuggestionRow' } satisfies Meta;

export function Default(): ReactNode {
  const [value, setValue] = useState('be');
  return (
    <Card>
      <InputRow label="Tag" value={value} onChangeText={setValue} />
      <SuggestionRow suggestions={['beef', 'berries']} onSelect={setValue} />
    </Card>
  );
}
