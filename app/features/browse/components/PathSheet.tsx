import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { CardCell, Icon, Row, Sheet } from '@app/components';
import type { Container } from '@data/model';

import { CONTAINER_ICON } from '../containerIcon';

interface PathSheetProps {
  path: readonly Container[];
  tint: string;
  onSelect: (containerId: string) => void;
  onClose: () => void;
}

/** Lists every level of a path that is too long for the breadcrumb. */
export function PathSheet({
  path,
  tint,
  onSelect,
  onClose,
}: PathSheetProps): ReactNode {
  return (
    <Sheet title="Full path" size="full" onClose={onClose}>
      <FlashList
        data={path}
        keyExtractor={container => container.id}
        renderItem={({ item: container, index }) => (
          <CardCell isFirst={index === 0} isLast={index === path.length - 1}>
            <Row
              title={container.name}
              value={`Level ${index + 1}`}
              leading={<Icon name={CONTAINER_ICON} tint={tint} />}
              onPress={() => {
                onClose();
                onSelect(container.id);
              }}
            />
          </CardCell>
        )}
      />
    </Sheet>
  );
}
