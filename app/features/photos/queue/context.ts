import type { SyncContext } from '@app/features/sync/context';
import type { SyncLoop } from '@app/features/sync/loop/SyncLoop';
import type { Services } from '@app/services/types';

/** The dependencies of the photo queue. */
export interface PhotoContext extends SyncContext {
  services: SyncContext['services'] & Pick<Services, 'files' | 'images'>;
  syncLoop: SyncLoop;
  getAuthHeaders(): Record<string, string>;
}
