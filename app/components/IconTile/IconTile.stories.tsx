import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, IconTile, Row } from '@app/components';
import { COLLECTION_COLORS } from '@data/appearance';

export default { title: 'IconTile' } satisfies Meta;

export function Tints(): ReactNode {
  return (
    <Card>
      {COLLECTION_COLORS.map(tint => (
        <Row
          key={tint}
          title={tint}
          leading={<IconTile icon="archive" tint={tint} />}
        />
      ))}
    </Card>
  );
}
