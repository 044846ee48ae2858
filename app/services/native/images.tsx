import type { ImageStyle } from '@d11/react-native-fast-image';
import FastImage from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';

import type { CachedImageProps, Images } from '../types';

/** The default cache mode, `immutable`, never revalidates a cached URI. */
function CachedImage({
  resizeMode = 'cover',
  style,
  ...props
}: CachedImageProps): ReactElement {
  return (
    <FastImage
      {...props}
      resizeMode={resizeMode}
      style={style as StyleProp<ImageStyle>}
      accessible={props.accessibilityLabel !== undefined}
      accessibilityRole="image"
    />
  );
}

export const images: Images = {
  CachedImage,
  preloadImages: sources => FastImage.preload(sources),
  async clearCache() {
    await FastImage.clearMemoryCache();
    await FastImage.clearDiskCache();
  },
};
