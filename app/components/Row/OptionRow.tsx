import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { Row, type RowProps } from './Row';

export interface OptionRowProps extends RowProps {
  isSelected: boolean;
}

/** One option of a list, with a check mark when selected. Pass `role="checkbox"` for multiple choice. */
export function OptionRow({
  isSelected,
  ...rowProps
}: OptionRowProps): ReactNode {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" color="accent" />}
      {...rowProps}
    />
  );
}
