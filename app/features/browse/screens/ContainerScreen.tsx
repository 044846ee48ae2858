import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Screen } from '@app/components';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import { useIsTablet } from '@app/hooks/useIsTablet';
import type { ScreenProps } from '@app/navigation/types';

import { ContainerPane } from '../components/container/ContainerPane';
import { TreeSidebar } from '../components/tree/TreeSidebar';

/** The selected container is a route parameter, so it survives a rotation between the two layouts. */
export function ContainerScreen({
  navigation,
  route,
}: ScreenProps<'Container'>): ReactNode {
  const { collectionId, containerId } = route.params;
  const isTablet = useIsTablet();

  return (
    <CollectionGate collectionId={collectionId}>
      {content => (
        <View style={styles.split}>
          {isTablet && (
            <TreeSidebar content={content} selectedId={containerId} />
          )}
          {containerId === null || content.containers[containerId] ? (
            <ContainerPane
              key={containerId}
              content={content}
              containerId={containerId}
            />
          ) : (
            <Screen title="" leading={isTablet ? null : undefined}>
              <EmptyState
                icon="package-variant-remove"
                tint="gray"
                title="Container not found"
                message="It was deleted, or it hasn't reached this device yet."
              >
                <Button
                  title={`Open ${content.collection.name}`}
                  variant="secondary"
                  onPress={() => navigation.setParams({ containerId: null })}
                />
              </EmptyState>
            </Screen>
          )}
        </View>
      )}
    </CollectionGate>
  );
}

const styles = StyleSheet.create({ split: { flex: 1, flexDirection: 'row' } });
