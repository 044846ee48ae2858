import type { ReactNode } from 'react';

import { Icon } from '@app/components';

export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactNode {
  return isSelected ? (
    <Icon name="check-circle" size={24} color="accent" />
  ) : (
    <Icon name="circle-outline" size={24} />
  );
}
