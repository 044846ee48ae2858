import { useWindowDimensions } from 'react-native';

/** Below this window width, a control beside a row's name would leave it one word a line. */
const MINIMUM_WIDE_ROW_WIDTH = 360;

export function useIsNarrowPhone(): boolean {
  return useWindowDimensions().width < MINIMUM_WIDE_ROW_WIDTH;
}
