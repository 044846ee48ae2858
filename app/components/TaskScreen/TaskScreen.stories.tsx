import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { ActionFooter, EmptyState, TaskScreen } from '@app/components';

export default { title: 'TaskScreen' } satisfies Meta;

export function Failed(): ReactNode {
  return (
    <TaskScreen
      title="Export"
      error="Couldn't create the file. Free up some space and try again."
      footer={<ActionFooter title="Share or save" onPress={() => {}} />}
    >
      <EmptyState icon="table-arrow-up" title="13 items" />
    </TaskScreen>
  );
}
