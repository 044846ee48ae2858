import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
} from 'react-native-zoom-toolkit';

import { getErrorText } from '@app/api/errors';
import {
  Banner,
  BAR_FONT_SCALE_LIMIT,
  IconButton,
  Text,
} from '@app/components';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { PhotoUnavailable } from '@app/features/photos/components/PhotoUnavailable';
import { useSharePhoto } from '@app/features/photos/hooks/useSharePhoto';
import { useCollectionContent } from '@app/features/sync/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import type { ScreenProps } from '@app/navigation/types';
import { createStylesHook, DarkThemeScope, metrics } from '@app/theme';
import type { Item } from '@data/model';
import { getItem } from '@data/shards';

const MAX_ZOOM = 4;

interface PhotoViewerProps {
  item: Item;
  initialIndex: number;
  onClose(): void;
}

interface TopBarProps {
  itemName: string;
  publicId: string;
  onClose(): void;
}

function TopBar({ itemName, publicId, onClose }: TopBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sharePhoto = useSharePhoto();
  const { submit, isBusy, error } = useSubmission(getErrorText);
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left + 6,
    paddingRight: insets.right + 6,
  };
  return (
    <View style={styles.top}>
      <View style={[styles.bar, padding]}>
        <IconButton icon="close" label="Close" color="text" onPress={onClose} />
        <Text
          role="heading"
          variant="headline"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {itemName}
        </Text>
        <IconButton
          icon="export-variant"
          label="Share photo"
          color="text"
          size={24}
          disabled={isBusy}
          onPress={() => void submit(() => sharePhoto(publicId, itemName))}
        />
      </View>
      {error !== undefined && (
        <Banner icon="alert-circle" tone="destructive" message={error} />
      )}
    </View>
  );
}

function PhotoViewer({
  item: { name, photos },
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const gallery = useRef<GalleryRefType>(null);
  const [shownIndex, setShownIndex] = useState(initialIndex);
  const [hasControls, setHasControls] = useState(true);
  const index = Math.min(shownIndex, photos.length - 1);
  const shownPhoto = photos[index];

  function showPhoto(nextIndex: number): void {
    gallery.current?.setIndex(nextIndex);
    setShownIndex(nextIndex);
  }

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Gallery
        // The gallery keeps its index when another member removes a photo.
        key={photos.length}
        ref={gallery}
        data={[...photos]}
        initialIndex={index}
        maxScale={MAX_ZOOM}
        gap={metrics.margin}
        tapOnEdgeToItem={false}
        keyExtractor={photo => photo.publicId}
        onIndexChange={setShownIndex}
        onTap={() => setHasControls(current => !current)}
        onSwipe={direction => direction === 'down' && onClose()}
        renderItem={({ publicId, width, height }, photoIndex) => (
          <PhotoImage
            publicId={publicId}
            size="original"
            resizeMode="contain"
            label={`Photo ${photoIndex + 1} of ${name}`}
            fallback={<PhotoUnavailable />}
            style={fitContainer(width / height, windowSize)}
          />
        )}
      />
      {hasControls && shownPhoto && (
        <TopBar
          itemName={name}
          publicId={shownPhoto.publicId}
          onClose={onClose}
        />
      )}
      {hasControls && photos.length > 1 && (
        <View
          style={[
            styles.bar,
            styles.bottomBar,
            { paddingBottom: insets.bottom },
          ]}
        >
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            color="text"
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <Text variant="callout" tabular aria-live="polite">
            {index + 1} of {photos.length}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next photo"
            color="text"
            disabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

/** Full screen: pinch or double-tap to zoom, swipe to page, and swipe down to close. */
export function PhotoViewerScreen({
  navigation,
  route: { params },
}: ScreenProps<'PhotoViewer'>): ReactNode {
  const content = useCollectionContent(params.collectionId);
  const item = content && getItem(content, params.itemId);
  const hasPhotos = item !== undefined && item.photos.length > 0;
  const hasLostPhotos = content !== undefined && !hasPhotos;

  useEffect(() => {
    if (hasLostPhotos) {
      navigation.goBack();
    }
  }, [hasLostPhotos, navigation]);

  return (
    hasPhotos && (
      <DarkThemeScope>
        <PhotoViewer
          item={item}
          initialIndex={params.initialIndex}
          onClose={() => navigation.goBack()}
        />
      </DarkThemeScope>
    )
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  top: { position: 'absolute', top: 0, left: 0, right: 0, gap: 8 },
  bottomBar: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    gap: metrics.margin,
  },
  title: { flex: 1 },
}));
