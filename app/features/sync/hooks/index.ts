export type { SaveOptions } from '../editCommands';
export type { SyncStatus } from '../selectors';
export type { LoadState } from '../state/syncStatus';
export type { ViewPreferences } from '../state/viewPreferences';
export * from './collections';
export * from './edits';
export * from './status';
export * from './useViewPreferences';
