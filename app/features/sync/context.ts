import type { AxiosInstance } from 'axios';

import type { Persistence } from '@app/redux/persistence';
import type { AppStore } from '@app/redux/store';
import type { Services } from '@app/services/types';
import type { RunTask } from '@data/tasks';

import type { QueueWriter } from './queue/QueueWriter';

export type SyncServices = Pick<
  Services,
  'appState' | 'clock' | 'crashReporter' | 'network' | 'transport'
>;

/** The dependencies of the sync functions. */
export interface SyncContext {
  client: AxiosInstance;
  persistence: Persistence;
  queueWriter: QueueWriter;
  runTask: RunTask;
  services: SyncServices;
  store: AppStore;
}

/** The context of one run of the sync loop. `signal` aborts when the loop stops. */
export interface PassContext extends SyncContext {
  signal: AbortSignal;
}
