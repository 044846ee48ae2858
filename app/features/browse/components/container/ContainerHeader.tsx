import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, SectionHeader, Text } from '@app/components';
import { useIsTablet } from '@app/hooks/useIsTablet';
import { metrics } from '@app/theme';
import type { CollectionContent } from '@data/model';
import { hasRole } from '@data/roles';
import { listChildren } from '@data/tree';

import { Breadcrumb } from '../Breadcrumb';
import { CollectionSearchButton } from '../CollectionSearchButton';

interface ContainerHeaderProps {
  content: CollectionContent;
  containerId: string | null;
}

/** Everything between a container's title and its first child. */
export function ContainerHeader({
  content,
  containerId,
}: ContainerHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { collection, containers } = content;
  const canEdit = hasRole(collection.role, 'WRITE');
  const hasChildren = listChildren(containers, containerId).length > 0;
  const note =
    containerId === null
      ? collection.description
      : containers[containerId]?.note;

  function openEditor(): void {
    navigation.navigate('ContainerEditor', {
      collectionId: collection.id,
      parentId: containerId,
    });
  }

  const addButton = canEdit && (
    <Button
      title="Add container"
      icon="plus"
      variant="secondary"
      size="small"
      onPress={openEditor}
    />
  );

  return (
    <>
      {containerId !== null && (
        <Breadcrumb content={content} containerId={containerId} isCurrent />
      )}
      {note ? (
        <Text
          selectable
          variant="callout"
          color="secondaryText"
          style={styles.note}
        >
          {note}
        </Text>
      ) : null}
      {!isTablet && <CollectionSearchButton collection={collection} />}
      {collection.role === null && (
        <Banner
          icon="earth"
          message={`Shared publicly by ${collection.ownerDisplayName}`}
        />
      )}
      {hasChildren && (
        <SectionHeader title="Containers" size="large">
          {addButton}
        </SectionHeader>
      )}
      {!hasChildren && canEdit && (
        <View style={styles.emptySection}>
          <Text variant="callout" color="secondaryText">
            No containers
          </Text>
          {addButton}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: metrics.margin, marginBottom: 10, lineHeight: 21 },
  emptySection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginHorizontal: metrics.margin,
    marginBottom: 16,
    paddingLeft: 4,
  },
});
