import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, Text } from '@app/components';
import { typography } from '@app/theme';

export default { title: 'Text' } satisfies Meta;

const VARIANTS = Object.keys(typography) as (keyof typeof typography)[];

export function Variants(): ReactNode {
  return (
    <Card padded>
      {VARIANTS.map(variant => (
        <Text key={variant} variant={variant}>
          {variant}
        </Text>
      ))}
    </Card>
  );
}
