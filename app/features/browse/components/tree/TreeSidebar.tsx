import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ScreenFrame } from '@app/components';
import { createStylesHook } from '@app/theme';
import type { CollectionContent } from '@data/model';
import { hasRole } from '@data/roles';

import { useOpenContainer } from '../../hooks/useOpenContainer';
import { CollectionSearchButton } from '../CollectionSearchButton';
import { ContainerTree } from './ContainerTree';

interface TreeSidebarProps {
  content: CollectionContent;
  selectedId: string | null;
}

const SIDEBAR_WIDTH = 320;

/** The left side of the tablet's split view. */
export function TreeSidebar({
  content,
  selectedId,
}: TreeSidebarProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { collection } = content;
  const openContainer = useOpenContainer(collection.id);

  function openSettings(): void {
    navigation.navigate('CollectionSettings', { collectionId: collection.id });
  }

  return (
    <View testID="container-tree" style={styles.sidebar}>
      <ScreenFrame
        title={collection.name}
        titleMode="large"
        maxWidth={Infinity}
        actions={
          hasRole(collection.role, 'READ') && (
            <IconButton
              icon="cog-outline"
              label="Collection settings"
              size={24}
              onPress={openSettings}
            />
          )
        }
        style={styles.frame}
      >
        {({
          largeTitle,
          contentContainerStyle: { paddingHorizontal, paddingBottom },
        }) => (
          <View style={[styles.content, { paddingLeft: paddingHorizontal }]}>
            {largeTitle}
            <CollectionSearchButton collection={collection} />
            <ContainerTree
              content={content}
              selectedId={selectedId}
              onSelect={openContainer}
              contentContainerStyle={{ paddingBottom }}
            />
          </View>
        )}
      </ScreenFrame>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.separator,
  },
  frame: { backgroundColor: colors.surface },
  content: { flex: 1 },
}));
