import type { ReactNode } from 'react';

import { type IconName, IconTile, Row } from '@app/components';

interface FileRowProps {
  name: string;
  icon: IconName;
  tint: string;
  disabled?: boolean;
  onPress: () => void;
}

/** The chosen file. A press replaces it. */
export function FileRow({
  name,
  icon,
  tint,
  ...rowProps
}: FileRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      title={name}
      subtitle="Choose another file"
      leading={<IconTile icon={icon} tint={tint} size={36} />}
      chevron
    />
  );
}
