import type { ReactNode } from 'react';

import type { Role } from '@data/model';

import { Badge } from '../Badge';

export function RoleBadge({ role }: { role: Role }): ReactNode {
  return <Badge label={role} tone={role === 'OWNER' ? 'accent' : 'neutral'} />;
}
