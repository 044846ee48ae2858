import type { Route } from '@app/navigation/types';

import { BackupScreen } from './screens/BackupScreen';
import { ExportScreen } from './screens/ExportScreen';
import { ImportScreen } from './screens/ImportScreen';
import { RestoreScreen } from './screens/RestoreScreen';

export type TransferParams = {
  /** Without `collectionId`, the import creates a collection. */
  Import: { collectionId?: string };
  /** Exports `itemIds` if given, and otherwise everything within `containerId`. */
  Export: {
    collectionId: string;
    containerId: string | null;
    itemIds?: string[];
  };
  Backup: { collectionId: string };
  Restore: undefined;
};

export const transferRoutes: Route[] = [
  { name: 'Import', component: ImportScreen, presentation: 'modal' },
  { name: 'Export', component: ExportScreen, presentation: 'modal' },
  { name: 'Backup', component: BackupScreen, presentation: 'modal' },
  { name: 'Restore', component: RestoreScreen, presentation: 'modal' },
];
