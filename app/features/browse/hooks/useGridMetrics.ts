import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useIsTablet } from '@app/hooks/useIsTablet';

export const GRID_GAP = 10;

const MINIMUM_PHONE_TILE_SIZE = 104;
const MINIMUM_TABLET_TILE_SIZE = 140;
const MINIMUM_COLUMN_COUNT = 2;
/** A phone's content width, used until the first layout. */
const INITIAL_WIDTH = 358;

export interface GridMetrics {
  columnCount: number;
  tileSize: number;
  /** For a view that is as wide as the grid. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useGridMetrics(): GridMetrics {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const minimumTileSize = useIsTablet()
    ? MINIMUM_TABLET_TILE_SIZE
    : MINIMUM_PHONE_TILE_SIZE;
  const columnCount = Math.max(
    MINIMUM_COLUMN_COUNT,
    Math.floor((width + GRID_GAP) / (minimumTileSize + GRID_GAP)),
  );
  return {
    columnCount,
    tileSize: (width + GRID_GAP) / columnCount - GRID_GAP,
    // A screen that is hidden reports a width of 0.
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width),
  };
}
