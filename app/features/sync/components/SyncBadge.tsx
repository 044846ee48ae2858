import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName, TextColor } from '@app/components';
import { BAR_FONT_SCALE_LIMIT, Icon, Text, Touchable } from '@app/components';
import { useServices } from '@app/services';
import { metrics } from '@app/theme';
import { formatCount, formatQuantity } from '@data/numbers';

import type { SyncStatus } from '../hooks';
import {
  useIsOnline,
  useRefresh,
  useShowNotice,
  useSyncStatus,
} from '../hooks';

interface SyncBadgeProps {
  /** Without it, the status covers all collections. */
  collectionId?: string;
}

const APPEARANCES: Record<
  SyncStatus['state'],
  { icon: IconName; color: TextColor }
> = {
  synced: { icon: 'cloud-check-outline', color: 'secondaryText' },
  downloading: { icon: 'cloud-download-outline', color: 'secondaryText' },
  pending: { icon: 'cloud-upload-outline', color: 'warning' },
  offline: { icon: 'cloud-off-outline', color: 'secondaryText' },
  notSaved: { icon: 'cloud-alert-outline', color: 'destructive' },
};

function getLabel(status: SyncStatus, locale: string): string {
  return {
    synced: 'Synced',
    downloading: 'Downloading',
    pending: `${formatCount(status.pendingCount, locale)} pending`,
    offline: 'Offline',
    notSaved: `${formatCount(status.notSavedCount, locale)} not saved`,
  }[status.state];
}

function explainStatus(
  { state, pendingCount }: SyncStatus,
  isOnline: boolean,
  locale: string,
): string {
  if (state === 'downloading') {
    return 'Downloading to this device, for use offline.';
  }
  if (pendingCount === 0) {
    return isOnline
      ? 'All your changes are saved.'
      : "You're offline. You can keep making changes.";
  }
  const changes = formatQuantity(pendingCount, 'change', locale);
  return isOnline
    ? `Sending ${changes}.`
    : `${changes} saved on this device will sync when you're back online.`;
}

/** The sync state as a glyph, for a row that is itself a button. */
export function SyncIcon({ collectionId }: SyncBadgeProps): ReactNode {
  const { locale } = useServices();
  const status = useSyncStatus(collectionId);
  const { icon, color } = APPEARANCES[status.state];
  return (
    <View accessible role="img" aria-label={getLabel(status, locale)}>
      <Icon name={icon} color={color} size={19} />
    </View>
  );
}

/** A bar button that shows the sync state. It opens "Not saved" when that lists something, and otherwise syncs. */
export function SyncBadge({ collectionId }: SyncBadgeProps): ReactNode {
  const navigation = useNavigation();
  const { locale } = useServices();
  const status = useSyncStatus(collectionId);
  const isOnline = useIsOnline();
  const { refresh } = useRefresh();
  const showNotice = useShowNotice();
  const { icon, color } = APPEARANCES[status.state];
  const label = getLabel(status, locale);

  function handlePress(): void {
    if (status.notSavedCount > 0) {
      navigation.navigate('NotSaved');
    } else {
      showNotice(explainStatus(status, isOnline, locale));
      void refresh();
    }
  }

  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      onPress={handlePress}
      style={styles.badge}
    >
      <Icon name={icon} color={color} size={21} />
      {status.state !== 'synced' && (
        <Text
          variant="subtitle"
          color={color}
          weight="500"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          tabular
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minWidth: metrics.touchTarget,
    minHeight: metrics.touchTarget,
    paddingHorizontal: 6,
    borderRadius: metrics.touchTarget / 2,
  },
});
