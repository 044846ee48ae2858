import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { ActionFooter } from '@app/components';

export default { title: 'ActionFooter' } satisfies Meta;

export function Disabled(): ReactNode {
  return (
    <ActionFooter
      title="Download backup"
      message="You're offline. A backup needs a connection."
      disabled
      onPress={() => {}}
    />
  );
}

export function Running(): ReactNode {
  return (
    <ActionFooter
      title="Share or save"
      message="Creating your file…"
      progress={0.4}
      isBusy
      onPress={() => {}}
    />
  );
}
