import type { ReactNode } from 'react';

import { type IconName, IconTile, Row } from '@app/components';

interface FeatureRowProps {
  icon: IconName;
  tint: string;
  title: string;
  subtitle?: string;
  value?: string;
}

/** A row of information with a coloured tile. */
export function FeatureRow({
  icon,
  tint,
  ...rowProps
}: FeatureRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      leading={<IconTile icon={icon} tint={tint} size={36} />}
    />
  );
}
