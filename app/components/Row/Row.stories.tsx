import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import {
  ActionRow,
  Card,
  IconTile,
  OptionRow,
  RoleBadge,
  Row,
  ValueRow,
} from '@app/components';

export default { title: 'Row' } satisfies Meta;

const onPress = action('press');

export function Navigation(): ReactNode {
  return (
    <Card>
      <Row
        chevron
        title="Freezer"
        subtitle="42 items"
        leading={<IconTile icon="snowflake" tint="teal" />}
        trailing={<RoleBadge role="OWNER" />}
        onPress={onPress}
      />
      <Row chevron title="Duplicates" value="7" onPress={onPress} />
    </Card>
  );
}

export function Values(): ReactNode {
  return (
    <Card>
      <ValueRow label="Value" value="€1,234.50" />
      <ValueRow
        stacked
        label="Description"
        value="Bought at the spring fair."
      />
    </Card>
  );
}

export function Options(): ReactNode {
  return (
    <Card>
      <OptionRow title="Name" isSelected onPress={onPress} />
      <OptionRow title="Year" isSelected={false} onPress={onPress} />
    </Card>
  );
}

export function Actions(): ReactNode {
  return (
    <Card>
      <ActionRow
        icon="backup-restore"
        title="Restore a backup"
        onPress={onPress}
      />
      <ActionRow isDestructive title="Delete field" onPress={onPress} />
    </Card>
  );
}
