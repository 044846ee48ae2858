import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Row, Text } from '@app/components';
import { CoverTile } from '@app/features/photos/components';
import { getCoverPhotoIds } from '@app/features/photos/covers';
import { useServices } from '@app/services';
import { countItemsWithin } from '@data/itemIndex';
import type { CollectionContent, Container } from '@data/model';
import { formatCount, formatQuantity } from '@data/numbers';

import { CONTAINER_ICON } from '../../containerIcon';
import { HighlightedText } from '../HighlightedText';

interface ContainerRowProps {
  content: CollectionContent;
  container: Container;
  /** The parent's path, for a list that spans containers. */
  path?: string;
  terms?: readonly string[];
  onPress: (container: Container) => void;
  onLongPress?: (container: Container) => void;
}

interface SummaryRowProps extends Omit<ContainerRowProps, 'content'> {
  tint: string;
  itemCount: number;
  photoIds: readonly string[];
}

function arePropsEqual(left: SummaryRowProps, right: SummaryRowProps): boolean {
  return (
    shallowEqual(left.photoIds, right.photoIds) &&
    shallowEqual({ ...left, photoIds: null }, { ...right, photoIds: null })
  );
}

const SummaryRow = memo(function SummaryRow({
  container,
  path,
  terms,
  tint,
  itemCount,
  photoIds,
  onPress,
  onLongPress,
}: SummaryRowProps): ReactNode {
  const { locale } = useServices();
  const itemCountText = formatQuantity(itemCount, 'item', locale);
  return (
    <Row
      aria-label={[container.name, path, itemCountText]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={container.note}
      testID="container-row"
      title={<HighlightedText text={container.name} terms={terms} />}
      subtitle={path}
      value={formatCount(itemCount, locale)}
      leading={
        <CoverTile
          photoIds={photoIds}
          icon={CONTAINER_ICON}
          tint={tint}
          size={36}
        />
      }
      chevron
      onPress={() => onPress(container)}
      onLongPress={onLongPress && (() => onLongPress(container))}
    >
      {container.note !== '' && (
        <Text
          variant="subtitle"
          color="secondaryText"
          numberOfLines={terms ? 2 : 1}
        >
          <HighlightedText text={container.note} terms={terms} />
        </Text>
      )}
    </Row>
  );
}, arePropsEqual);

/** A container with its cover and item count. The row re-renders only when what it shows changes. */
export function ContainerRow({
  content,
  ...rowProps
}: ContainerRowProps): ReactNode {
  const containerId = rowProps.container.id;
  return (
    <SummaryRow
      {...rowProps}
      tint={content.collection.color}
      itemCount={countItemsWithin(content, containerId)}
      photoIds={getCoverPhotoIds(content, containerId)}
    />
  );
}
