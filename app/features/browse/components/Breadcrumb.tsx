import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@app/components';
import { metrics } from '@app/theme';
import type { CollectionContent, Container } from '@data/model';
import { abbreviatePath } from '@data/paths';
import { getPath } from '@data/tree';

import { useOpenContainer } from '../hooks/useOpenContainer';
import { PathSheet } from './PathSheet';

export interface BreadcrumbProps {
  content: CollectionContent;
  containerId: string | null;
  /** Whether `containerId` is on screen already, so that its name is not a link. */
  isCurrent?: boolean;
}

interface Segment {
  name: string;
  label?: string;
  onPress?: () => void;
}

const HIT_SLOP = { top: 8, bottom: 8, left: 6, right: 6 };

/** The path from the collection to a container. The middle of a long path opens in a sheet. */
export function Breadcrumb({
  content,
  containerId,
  isCurrent = false,
}: BreadcrumbProps): ReactNode {
  const openContainer = useOpenContainer(content.collection.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const path = getPath(content.containers, containerId);
  const { leading, hidden, trailing } = abbreviatePath(path);

  // A path this long wraps, and its last name would repeat the title on a line of its own.
  const shownTrailing =
    isCurrent && hidden.length > 0 ? trailing.slice(0, -1) : trailing;

  const createSegment = ({ id, name }: Container): Segment => ({
    name,
    onPress:
      isCurrent && id === containerId ? undefined : () => openContainer(id),
  });
  const ellipsis: Segment = {
    name: '…',
    label: `Show ${hidden.length} more levels`,
    onPress: () => setIsSheetOpen(true),
  };
  const segments: Segment[] = [
    { name: content.collection.name, onPress: () => openContainer(null) },
    ...leading.map(createSegment),
    ...(hidden.length > 0 ? [ellipsis] : []),
    ...shownTrailing.map(createSegment),
  ];

  return (
    <View role="navigation" aria-label="Path" style={styles.breadcrumb}>
      {segments.map(({ name, label, onPress }, index) => {
        const text = (
          <Text
            variant="callout"
            color={onPress ? 'accent' : 'secondaryText'}
            numberOfLines={1}
          >
            {name}
          </Text>
        );
        return (
          <View key={index} style={styles.segment}>
            {onPress ? (
              <Touchable
                role="link"
                aria-label={label}
                hitSlop={HIT_SLOP}
                onPress={onPress}
                style={styles.name}
              >
                {text}
              </Touchable>
            ) : (
              <View style={styles.name}>{text}</View>
            )}
            {index < segments.length - 1 && (
              <Icon name="chevron-right" size={16} />
            )}
          </View>
        );
      })}
      {isSheetOpen && (
        <PathSheet
          path={path}
          tint={content.collection.color}
          onSelect={openContainer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumb: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 3,
    marginHorizontal: metrics.margin,
    marginTop: -4,
    marginBottom: 6,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
  },
  name: { flexShrink: 1, justifyContent: 'center', minHeight: 28 },
});
