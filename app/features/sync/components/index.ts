export { OfflineBanner } from './OfflineBanner';
export { PullProgress } from './PullProgress';
export { StorageErrorScreen } from './StorageErrorScreen';
export { SyncBadge, SyncIcon } from './SyncBadge';
export { SyncSnackbar } from './SyncSnackbar';
