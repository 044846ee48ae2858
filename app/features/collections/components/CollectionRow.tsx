import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoleBadge, Row, Text, type TextColor } from '@app/components';
import { CoverTile } from '@app/features/photos/components';
import { getCoverPhotoIds } from '@app/features/photos/covers';
import { SyncIcon } from '@app/features/sync/components';
import { useSyncStatus } from '@app/features/sync/hooks';
import { useIsNarrowPhone } from '@app/hooks/useIsNarrowPhone';
import { useToday } from '@app/hooks/useToday';
import { useServices } from '@app/services';
import { useIsLargeText } from '@app/theme';
import { resolveIcon } from '@data/appearance';
import { type DueItem, listDueItems } from '@data/dueDates';
import type { Collection } from '@data/model';
import { formatCount, formatQuantity } from '@data/numbers';

import { useDisplayedContent } from '../hooks/useDisplayedContent';

interface Warning {
  count: number;
  label: string;
  color: TextColor;
}

function listWarnings(
  dueItems: readonly DueItem[],
  pendingCount: number,
): Warning[] {
  const overdueCount = dueItems.filter(
    ({ status }) => status === 'overdue',
  ).length;
  const warnings: Warning[] = [
    { count: overdueCount, label: 'overdue', color: 'destructive' },
    {
      count: dueItems.length - overdueCount,
      label: 'due soon',
      color: 'warning',
    },
    { count: pendingCount, label: 'pending', color: 'warning' },
  ];
  return warnings.filter(({ count }) => count > 0);
}

function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Continues the subtitle. One warning fits beside the item count; several get a line of their own. */
function WarningTexts({ warnings }: { warnings: Warning[] }): ReactNode {
  const { locale } = useServices();
  return warnings.map(({ count, label, color }, index) => (
    <Fragment key={label}>
      {index === 0 && warnings.length > 1 ? '\n' : ' · '}
      <Text variant="subtitle" color={color}>
        {preventWrapping(`${formatCount(count, locale)} ${label}`)}
      </Text>
    </Fragment>
  ));
}

export const CollectionRow = memo(function CollectionRow({
  collection,
}: {
  collection: Collection;
}): ReactNode {
  const navigation = useNavigation();
  const { locale } = useServices();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const isNarrowPhone = useIsNarrowPhone();
  const content = useDisplayedContent(collection.id);
  const { pendingCount } = useSyncStatus(collection.id);
  const dueItems = useMemo(
    () => (content ? listDueItems(content, today) : []),
    [content, today],
  );
  const isNarrow = isLargeText || isNarrowPhone;
  const badges = (
    <View style={styles.badges}>
      {collection.role && <RoleBadge role={collection.role} />}
      <SyncIcon collectionId={collection.id} />
    </View>
  );

  return (
    <Row
      chevron
      title={collection.name}
      leading={
        <CoverTile
          photoIds={getCoverPhotoIds(content, null)}
          icon={resolveIcon(collection.icon)}
          tint={collection.color}
        />
      }
      subtitle={
        <>
          {formatQuantity(collection.itemCount, 'item', locale)}
          {collection.isPublic && ' · Public'}
          <WarningTexts warnings={listWarnings(dueItems, pendingCount)} />
        </>
      }
      trailing={!isNarrow && badges}
      onPress={() =>
        navigation.navigate('Container', {
          collectionId: collection.id,
          containerId: null,
        })
      }
    >
      {isNarrow && badges}
    </Row>
  );
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
