import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import {
  BackButton,
  Bar,
  BarButton,
  CloseButton,
  MoreButton,
} from '@app/components';

export default { title: 'Bar' } satisfies Meta;

const onPress = action('press');

export function Pushed(): ReactNode {
  return (
    <Bar
      title="1990s"
      leading={<BackButton title="France" onPress={onPress} />}
      actions={<MoreButton onPress={onPress} />}
    />
  );
}

export function Modal(): ReactNode {
  return (
    <Bar
      title="New item"
      leading={<CloseButton title="Cancel" onPress={onPress} />}
      actions={<BarButton isPrimary title="Save" onPress={onPress} />}
    />
  );
}
