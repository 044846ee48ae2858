import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';

import { Card, ChipGroup, DueBadge } from '@app/components';
import { createBlankField } from '@data/defaults';

export default { title: 'DueBadge' } satisfies Meta;

const USE_BY = { field: createBlankField('useBy'), date: '2024-03-25' };

export function States(): ReactNode {
  return (
    <Card padded>
      <ChipGroup>
        <DueBadge
          state={{ ...USE_BY, status: 'overdue', remainingDayCount: -3 }}
        />
        <DueBadge
          state={{ ...USE_BY, status: 'dueSoon', remainingDayCount: 2 }}
        />
      </ChipGroup>
    </Card>
  );
}
