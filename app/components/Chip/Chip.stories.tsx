import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import { Card, Chip, ChipGroup } from '@app/components';

export default { title: 'Chip' } satisfies Meta;

const onPress = action('press');

export function States(): ReactNode {
  return (
    <Card padded>
      <ChipGroup>
        <Chip label="Filter" icon="filter-variant" onPress={onPress} />
        <Chip label="rare" isSelected={false} onPress={onPress} />
        <Chip label="france" isSelected onPress={onPress} />
        <Chip label="homemade" onRemove={onPress} />
      </ChipGroup>
    </Card>
  );
}
