import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import { Snackbar } from '@app/components';

export default { title: 'Snackbar' } satisfies Meta;

const onPress = action('press');

export function WithUndo(): ReactNode {
  return (
    <Snackbar
      message="Deleted 3 items"
      action={{ title: 'Undo', onPress }}
      onDismiss={onPress}
    />
  );
}
