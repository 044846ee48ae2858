import type { ReactNode } from 'react';

import { type IconName, IconTile, Row, Text } from '@app/components';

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
      leading={<IconTile icon={icon} tint={tint} size={36} />}
      chevron
    >
      <Text variant="subtitle" color="accent">
        Choose another file
      </Text>
    </Row>
  );
}
