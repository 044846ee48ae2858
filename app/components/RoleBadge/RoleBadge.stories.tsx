import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, ChipGroup, RoleBadge } from '@app/components';

export default { title: 'RoleBadge' } satisfies Meta;

export function Roles(): ReactNode {
  return (
    <Card padded>
      <ChipGroup>
        <RoleBadge role="OWNER" />
        <RoleBadge role="ADMIN" />
        <RoleBadge role="WRITE" />
        <RoleBadge role="READ" />
      </ChipGroup>
    </Card>
  );
}
