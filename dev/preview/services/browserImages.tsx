import type { ReactElement } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import type {
  CachedImageProps,
  Files,
  Images,
  RemoteImageSource,
} from '@app/services/types';

import { readBlob } from './browserFiles';

const CACHE_URI = 'file:///images';

/** An `<img>` cannot send headers, so images are downloaded to `files`. */
export function createBrowserImages(files: Files): Images {
  async function loadImage(source: RemoteImageSource): Promise<Blob> {
    if (source.uri.startsWith('file:')) {
      return readBlob(files, source.uri);
    }
    const destinationUri = `${CACHE_URI}/${encodeURIComponent(source.uri)}`;
    return readBlob(files, destinationUri).catch(async () => {
      const { uri: url, headers } = source;
      await files.downloadFile({ url, headers, destinationUri });
      return readBlob(files, destinationUri);
    });
  }

  function CachedImage({
    source,
    resizeMode = 'cover',
    style,
    accessibilityLabel = '',
    onLoad,
    onError,
  }: CachedImageProps): ReactElement {
    const [objectUrl, setObjectUrl] = useState<string>();
    const loadSource = useEffectEvent(() => loadImage(source));
    const reportError = useEffectEvent(() => onError?.());

    useEffect(() => {
      let isCurrent = true;
      loadSource().then(
        blob => isCurrent && setObjectUrl(URL.createObjectURL(blob)),
        () => isCurrent && reportError(),
      );
      return () => {
        isCurrent = false;
        setObjectUrl(undefined);
      };
    }, [source.uri]);

    return (
      <View style={[{ overflow: 'hidden' }, style]}>
        {objectUrl && (
          <img
            src={objectUrl}
            alt={accessibilityLabel}
            data-uri={source.uri}
            draggable={false}
            onLoad={onLoad}
            onError={onError}
            style={{
              position: 'absolute',
              width: '100%',
              height: '100%',
              objectFit: resizeMode,
            }}
          />
        )}
      </View>
    );
  }

  return {
    CachedImage,
    preloadImages(sources) {
      void Promise.allSettled(sources.map(loadImage));
    },
    clearCache: () => files.deleteFile(CACHE_URI),
  };
}
