import type { ReactNode } from 'react';

import { CoverTile } from '@app/features/photos/components/CoverTile';
import type { Item } from '@data/model';

export interface ItemThumbnailProps {
  item: Pick<Item, 'photos'>;
  size?: number;
}

/** An item's first photo, or a glyph when it has none. */
export function ItemThumbnail({ item, size }: ItemThumbnailProps): ReactNode {
  const photoIds = item.photos.slice(0, 1).map(photo => photo.publicId);
  return <CoverTile photoIds={photoIds} icon="cube-outline" size={size} />;
}
