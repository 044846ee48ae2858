export type { SaveOptions } from '../editCommands';
export type { SyncStatus } from '../selectors';
export type { LoadState } from '../state/syncStatus';
export * from './collections';
export * from './edits';
export * from './status';
export * from './useViewPreferences';
