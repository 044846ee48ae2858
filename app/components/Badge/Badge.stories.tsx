import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Badge, Card, ChipGroup } from '@app/components';

export default { title: 'Badge' } satisfies Meta;

export function Tones(): ReactNode {
  return (
    <Card padded>
      <ChipGroup>
        <Badge label="Read" />
        <Badge label="Owner" tone="accent" />
        <Badge label="Incomplete" tone="warning" />
        <Badge label="1 day overdue" tone="destructive" />
      </ChipGroup>
    </Card>
  );
}
