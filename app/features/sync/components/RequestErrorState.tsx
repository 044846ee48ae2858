import type { ReactNode } from 'react';

import { getErrorText } from '@app/api/errors';
import { ErrorState } from '@app/components';
import { useIsOnline } from '@app/features/sync/hooks';

interface RequestErrorStateProps {
  error: unknown;
  /** Says what needs a connection. */
  offlineMessage: string;
  onRetry: () => unknown;
}

/** The state of a screen whose server data did not load. */
export function RequestErrorState({
  error,
  offlineMessage,
  onRetry,
}: RequestErrorStateProps): ReactNode {
  return useIsOnline() ? (
    <ErrorState message={getErrorText(error)} onRetry={onRetry} />
  ) : (
    <ErrorState
      icon="cloud-off-outline"
      title="You're offline"
      message={offlineMessage}
      onRetry={onRetry}
    />
  );
}
