import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import { Button, EmptyState, ErrorState } from '@app/components';

export default { title: 'EmptyState' } satisfies Meta;

const onPress = action('press');

export function Empty(): ReactNode {
  return (
    <EmptyState
      icon="form-textbox"
      title="No fields yet"
      message="Add one for a year or a value."
    >
      <Button title="Add a field" onPress={onPress} />
    </EmptyState>
  );
}

export function Failed(): ReactNode {
  return (
    <ErrorState
      message="Check your connection and try again."
      onRetry={onPress}
    />
  );
}
