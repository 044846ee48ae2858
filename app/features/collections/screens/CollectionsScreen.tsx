import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionRow,
  Card,
  ErrorState,
  IconButton,
  Screen,
  SkeletonRows,
} from '@app/components';
import { NewReaderBanner } from '@app/features/sharing/components/NewReaderBanner';
import { OfflineBanner } from '@app/features/sync/components';
import {
  useCollectionListLoadState,
  useCollections,
  useIsOnline,
  useRefresh,
} from '@app/features/sync/hooks';
import type { ScreenProps } from '@app/navigation/types';
import type { Collection } from '@data/model';

import { CollectionRow } from '../components/CollectionRow';
import { FirstCollectionGuide } from '../components/FirstCollectionGuide';
import { NotSavedBanner } from '../components/NotSavedBanner';

export function CollectionsScreen({
  navigation,
}: ScreenProps<'Collections'>): ReactNode {
  const collections = useCollections();
  const { status } = useCollectionListLoadState();
  const isOnline = useIsOnline();
  const { isRefreshing, refresh } = useRefresh();
  const hasCollections = collections.length > 0;

  const openEditor = (templateId?: string): void =>
    navigation.navigate('CollectionEditor', { templateId });
  const openImport = (): void => navigation.navigate('Import', {});
  const openRestore = (): void => navigation.navigate('Restore');

  function renderSection(
    title: string,
    sectionCollections: Collection[],
  ): ReactNode {
    return (
      sectionCollections.length > 0 && (
        <Card title={title}>
          {sectionCollections.map(collection => (
            <CollectionRow key={collection.id} collection={collection} />
          ))}
        </Card>
      )
    );
  }

  function renderContent(): ReactNode {
    if (hasCollections) {
      return (
        <>
          {renderSection(
            'Yours',
            collections.filter(({ role }) => role === 'OWNER'),
          )}
          {renderSection(
            'Shared with you',
            collections.filter(({ role }) => role !== 'OWNER'),
          )}
          <Card>
            <ActionRow
              icon="table-arrow-down"
              title="Import a spreadsheet"
              onPress={openImport}
            />
            <ActionRow
              icon="backup-restore"
              title="Restore a backup"
              onPress={openRestore}
            />
          </Card>
        </>
      );
    }
    if (isOnline && status === 'loading') {
      return <SkeletonRows />;
    }
    if (isOnline && status === 'error') {
      return (
        <ErrorState
          title="Couldn't load your collections"
          message="Check your connection and try again."
          onRetry={() => void refresh()}
        />
      );
    }
    return (
      <FirstCollectionGuide
        isListLoaded={status === 'loaded'}
        onCreate={openEditor}
        onImport={openImport}
        onRestore={openRestore}
      />
    );
  }

  return (
    <Screen
      title="Collections"
      titleMode="large"
      refreshing={isRefreshing}
      onRefresh={() => void refresh()}
      actions={
        <>
          {hasCollections && (
            <IconButton
              icon="qrcode-scan"
              label="Scan a label"
              size={23}
              onPress={() => navigation.navigate('Scanner')}
            />
          )}
          <IconButton
            icon="plus"
            label="New collection"
            size={28}
            onPress={openEditor}
          />
        </>
      }
    >
      <View style={styles.titleSpacer} />
      <OfflineBanner />
      <NotSavedBanner />
      {collections.map(collection => (
        <NewReaderBanner key={collection.id} collection={collection} />
      ))}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ titleSpacer: { height: 4 } });
