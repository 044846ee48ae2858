import { useNavigation } from '@react-navigation/native';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Touchable } from '@app/components';
import { FailedPhotoList } from '@app/features/photos/components/FailedPhotoList';
import { PageDots } from '@app/features/photos/components/PageDots';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { PhotoLabel } from '@app/features/photos/components/PhotoLabel';
import { PhotoUnavailable } from '@app/features/photos/components/PhotoUnavailable';
import { UploadStatus } from '@app/features/photos/components/UploadStatus';
import { metrics } from '@app/theme';
import type { Item } from '@data/model';

export interface PhotoCarouselProps {
  collectionId: string;
  item: Pick<Item, 'id' | 'photos'>;
}

const ASPECT_RATIO = 10 / 7;
/** Keeps the item's name in view on a phone in landscape. */
const MAX_WINDOW_HEIGHT_SHARE = 0.6;

/** An item's photos as pages. Tapping one opens the viewer. */
export function PhotoCarousel({
  collectionId,
  item: { id: itemId, photos },
}: PhotoCarouselProps): ReactNode {
  const navigation = useNavigation();
  const scrollView = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  const pageHeight = Math.min(pageWidth / ASPECT_RATIO, maxHeight);
  // Filling a flatter frame would crop too much of a photo.
  const canCrop = pageHeight < maxHeight;
  const activeIndex = Math.min(scrolledIndex, photos.length - 1);

  const alignActivePage = useEffectEvent((width: number) =>
    scrollView.current?.scrollTo({ x: activeIndex * width, animated: false }),
  );
  // Rotation changes the page width, but not the scroll offset.
  useEffect(() => alignActivePage(pageWidth), [pageWidth]);

  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <View
        style={[
          styles.frame,
          !canCrop && { aspectRatio: pageWidth / pageHeight },
        ]}
        onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
      >
        <ScrollView
          ref={scrollView}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent: { contentOffset } }) =>
            setScrolledIndex(Math.round(contentOffset.x / (pageWidth || 1)))
          }
        >
          {photos.map(({ publicId, width, height }, index) => (
            <View key={publicId}>
              <Touchable
                aria-label={`Photo ${index + 1} of ${photos.length}`}
                accessibilityHint="Opens the photo full screen"
                onPress={() =>
                  navigation.navigate('PhotoViewer', {
                    collectionId,
                    itemId,
                    initialIndex: index,
                  })
                }
              >
                <PhotoImage
                  publicId={publicId}
                  size="original"
                  resizeMode={canCrop && width > height ? 'cover' : 'contain'}
                  fallback={<PhotoUnavailable />}
                  style={{ width: pageWidth, height: pageHeight }}
                />
              </Touchable>
              <View style={styles.status}>
                <UploadStatus publicId={publicId} />
              </View>
            </View>
          ))}
        </ScrollView>
        {photos.length > 1 && (
          <PhotoLabel style={styles.dots}>
            <PageDots count={photos.length} activeIndex={activeIndex} />
          </PhotoLabel>
        )}
      </View>
      <FailedPhotoList itemId={itemId} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: ASPECT_RATIO,
    marginHorizontal: metrics.margin,
    marginBottom: 12,
    overflow: 'hidden',
    borderRadius: metrics.cardRadius,
  },
  status: { position: 'absolute', top: 8, left: 8, pointerEvents: 'none' },
  dots: { position: 'absolute', bottom: 6, alignSelf: 'center' },
});
