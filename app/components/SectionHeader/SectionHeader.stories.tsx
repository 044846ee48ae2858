import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import { Button, SectionHeader } from '@app/components';

export default { title: 'SectionHeader' } satisfies Meta;

const onPress = action('press');

export function Small(): ReactNode {
  return <SectionHeader title="Shared with you" />;
}

export function Large(): ReactNode {
  return (
    <SectionHeader title="Items" size="large">
      <Button
        title="Value"
        icon="arrow-down"
        size="small"
        variant="secondary"
        onPress={onPress}
      />
      <Button title="Add item" icon="plus" size="small" onPress={onPress} />
    </SectionHeader>
  );
}
