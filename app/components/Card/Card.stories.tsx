import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, CardCell, Row } from '@app/components';

export default { title: 'Card' } satisfies Meta;

export function WithFooter(): ReactNode {
  return (
    <Card title="Visibility" footer="Only members can see this collection.">
      <Row title="Private" />
    </Card>
  );
}

export function WithError(): ReactNode {
  return (
    <Card error="Can't reach server.">
      <Row title="Private" />
    </Card>
  );
}

export function Cells(): ReactNode {
  return (
    <>
      <CardCell isFirst isLast={false}>
        <Row title="Box 1" />
      </CardCell>
      <CardCell isFirst={false} isLast>
        <Row title="Box 2" />
      </CardCell>
    </>
  );
}
