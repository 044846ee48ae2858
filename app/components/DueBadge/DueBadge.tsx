import type { ReactNode } from 'react';

import { describeDueState, type DueState } from '@data/dueDates';

import { Badge } from '../Badge';

export function DueBadge({ state }: { state: DueState }): ReactNode {
  return (
    <Badge
      label={describeDueState(state)}
      tone={state.status === 'overdue' ? 'destructive' : 'warning'}
    />
  );
}
