import { useWindowDimensions } from 'react-native';

import { metrics } from '@app/theme';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= metrics.tabletWidth;
}
