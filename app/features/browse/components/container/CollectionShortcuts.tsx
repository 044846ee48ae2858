import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, type MenuAction } from '@app/components';
import type { StackNavigation } from '@app/navigation/types';
import { listDueDateFields } from '@data/dueDates';
import type { CollectionContent } from '@data/model';
import { hasRole } from '@data/roles';

import { ToolButton } from '../ToolButton';

interface CollectionShortcutsProps {
  /** Menus render outside the navigator, so the screen passes its own. */
  navigation: StackNavigation;
  content: CollectionContent;
  containerId: string | null;
  onClose: () => void;
}

/** Returns the screens of the collection that the user's role allows. */
function listDestinations(
  navigation: StackNavigation,
  { collection, fields }: CollectionContent,
  containerId: string | null,
): (MenuAction | false)[] {
  const params = { collectionId: collection.id };
  const containerParams = { ...params, containerId };
  const isMember = hasRole(collection.role, 'READ');
  const canEdit = hasRole(collection.role, 'WRITE');
  return [
    {
      title: 'All items',
      icon: 'format-list-text',
      onPress: () => navigation.navigate('AllItems', params),
    },
    {
      title: 'Summary',
      icon: 'chart-bar',
      onPress: () => navigation.navigate('Summary', containerParams),
    },
    listDueDateFields(fields).length > 0 && {
      title: 'Due',
      icon: 'calendar-clock-outline',
      onPress: () => navigation.navigate('DueItems', params),
    },
    {
      title: 'Tags',
      icon: 'tag-outline',
      onPress: () => navigation.navigate('Tags', params),
    },
    isMember && {
      title: 'Labels',
      icon: 'qrcode',
      onPress: () => navigation.navigate('Labels', containerParams),
    },
    canEdit && {
      title: 'Import',
      icon: 'tray-arrow-down',
      onPress: () => navigation.navigate('Import', params),
    },
    isMember && {
      title: 'Export',
      icon: 'tray-arrow-up',
      onPress: () => navigation.navigate('Export', containerParams),
    },
    canEdit && {
      title: 'Trash',
      icon: 'delete-restore',
      onPress: () => navigation.navigate('Trash', params),
    },
    isMember && {
      title: 'Activity',
      icon: 'history',
      onPress: () => navigation.navigate('Activity', params),
    },
    isMember && {
      title: 'Members',
      icon: 'account-multiple-outline',
      onPress: () => navigation.navigate('Members', params),
    },
    isMember && {
      title: 'Settings',
      icon: 'cog-outline',
      onPress: () => navigation.navigate('CollectionSettings', params),
    },
  ];
}

/** A grid of the collection's other screens, at the end of the container's menu. */
export function CollectionShortcuts({
  navigation,
  content,
  containerId,
  onClose,
}: CollectionShortcutsProps): ReactNode {
  const destinations = listDestinations(
    navigation,
    content,
    containerId,
  ).filter(destination => destination !== false);
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {destinations.map(destination => (
          <ToolButton
            key={destination.title}
            {...destination}
            onPress={() => {
              onClose();
              destination.onPress();
            }}
            style={styles.cell}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 16 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 6 },
  cell: { flexGrow: 0, flexBasis: '25%' },
});
