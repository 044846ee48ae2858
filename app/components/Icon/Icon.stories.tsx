import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, ChipGroup, Icon } from '@app/components';

export default { title: 'Icon' } satisfies Meta;

export function Colors(): ReactNode {
  return (
    <Card padded>
      <ChipGroup>
        <Icon name="magnify" />
        <Icon name="plus" color="accent" />
        <Icon name="snowflake" tint="teal" />
      </ChipGroup>
    </Card>
  );
}
