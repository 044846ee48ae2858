import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import { Button, ButtonStack, IconButton } from '@app/components';

export default { title: 'Button' } satisfies Meta;

const onPress = action('press');

export function Large(): ReactNode {
  return (
    <ButtonStack>
      <Button title="New collection" onPress={onPress} />
      <Button
        title="Import a spreadsheet"
        variant="secondary"
        onPress={onPress}
      />
      <Button title="Not now" variant="plain" onPress={onPress} />
      <Button title="Delete" variant="destructive" onPress={onPress} />
      <Button title="Signing in" isBusy onPress={onPress} />
      <Button title="Export" disabled onPress={onPress} />
    </ButtonStack>
  );
}

export function Glyph(): ReactNode {
  return <IconButton icon="plus" label="Add" onPress={onPress} />;
}
