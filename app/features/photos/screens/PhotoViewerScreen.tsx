import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
} from 'react-native-zoom-toolkit';

import { IconButton, Text } from '@app/components';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { PhotoUnavailable } from '@app/features/photos/components/PhotoUnavailable';
import { useCollectionContent } from '@app/features/sync/hooks';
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
      {hasControls && (
        <View
          style={[
            styles.bar,
            styles.topBar,
            {
              paddingTop: insets.top,
              paddingLeft: insets.left + 6,
              paddingRight: insets.right + 6 + metrics.touchTarget,
            },
          ]}
        >
          <IconButton
            icon="close"
            label="Close"
            color="text"
            onPress={onClose}
          />
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={1}
            style={styles.title}
          >
            {name}
          </Text>
        </View>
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
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  topBar: { top: 0 },
  bottomBar: { bottom: 0, justifyContent: 'center', gap: metrics.margin },
  title: { flex: 1 },
}));
