import type { Route } from '@app/navigation/types';

import { LabelsScreen } from './screens/LabelsScreen';
import { ScannerScreen } from './screens/ScannerScreen';

export type LabelParams = {
  Labels: {
    collectionId: string;
    containerId: string | null;
    itemIds?: string[];
  };
  Scanner: undefined;
};

export const labelRoutes: Route[] = [
  { name: 'Labels', component: LabelsScreen, presentation: 'modal' },
  { name: 'Scanner', component: ScannerScreen, presentation: 'fullScreen' },
];
