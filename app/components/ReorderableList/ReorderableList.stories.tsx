import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';

import { ReorderableList } from '@app/components';

export default { title: 'ReorderableList' } satisfies Meta;

export function Default(): ReactNode {
  const [value, setValue] = useState(
    ['Value', 'Year', 'Grade'].map(id => ({ id })),
  );
  return (
    <ReorderableList
      entries={value}
      describeEntry={({ id }) => ({ title: id })}
      onReorder={setValue}
    />
  );
}
