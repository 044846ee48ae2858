import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { useIsTablet } from '@app/hooks/useIsTablet';
import { metrics, useIsLargeText } from '@app/theme';

export const GRID_GAP = 10;

const MINIMUM_PHONE_TILE_SIZE = 104;
const MINIMUM_TABLET_TILE_SIZE = 140;
const LARGE_TEXT_TILE_SCALE = 1.5;
const MINIMUM_COLUMN_COUNT = 2;

export interface GridMetrics {
  columnCount: number;
  tileSize: number;
  /** For a view that is as wide as the grid. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useGridMetrics(): GridMetrics {
  const windowWidth = useWindowDimensions().width;
  // This is exact on a phone, whose first layout then needs no second render.
  const [width, setWidth] = useState(windowWidth - 2 * metrics.margin);
  const minimumTileSize =
    (useIsTablet() ? MINIMUM_TABLET_TILE_SIZE : MINIMUM_PHONE_TILE_SIZE) *
    (useIsLargeText() ? LARGE_TEXT_TILE_SCALE : 1);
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
