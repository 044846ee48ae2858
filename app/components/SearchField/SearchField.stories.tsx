import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';
import { action } from 'storybook/actions';

import { SearchButton, SearchField } from '@app/components';

export default { title: 'SearchField' } satisfies Meta;

const onPress = action('press');

export function Input(): ReactNode {
  const [value, setValue] = useState('marianne');
  return (
    <SearchField
      placeholder="Search Coins"
      value={value}
      onChangeText={setValue}
    />
  );
}

export function Link(): ReactNode {
  return (
    <SearchButton
      placeholder="Search Coins"
      onPress={onPress}
      onScan={onPress}
    />
  );
}
