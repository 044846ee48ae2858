import type { ReactNode } from 'react';

import type { Schemas } from '@app/api/types';
import { Button, IconTile, Row, Text } from '@app/components';
import { CONTAINER_ICON } from '@app/features/browse/containerIcon';
import { useToday } from '@app/hooks/useToday';
import { useServices } from '@app/services';

import {
  countRemainingDays,
  describeOrigin,
  describeRemainingDays,
} from '../describeTrash';

const WARNING_DAY_COUNT = 3;

interface TrashRowProps {
  entry: Schemas['TrashEntry'];
  /** The collection's colour name. */
  tint: string;
  /** Omit it for a user who cannot edit. */
  onRestore?: () => void;
}

export function TrashRow({ entry, tint, onRestore }: TrashRowProps): ReactNode {
  const { locale } = useServices();
  const remainingDayCount = countRemainingDays(entry, useToday());
  return (
    <Row
      leading={
        entry.type === 'container' ? (
          <IconTile icon={CONTAINER_ICON} tint={tint} size={36} />
        ) : (
          <IconTile icon="cube-outline" size={36} />
        )
      }
      title={entry.name}
      subtitle={describeOrigin(entry, locale) || undefined}
      accessory={
        onRestore && (
          <Button
            title="Restore"
            aria-label={`Restore ${entry.name}`}
            variant="secondary"
            size="small"
            onPress={onRestore}
          />
        )
      }
    >
      <Text variant="subtitle" color="secondaryText" numberOfLines={2}>
        <Text
          variant="subtitle"
          color={
            remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'secondaryText'
          }
        >
          {describeRemainingDays(remainingDayCount, locale)}
        </Text>
        {entry.deletedByDisplayName && ` · By ${entry.deletedByDisplayName}`}
      </Text>
    </Row>
  );
}
