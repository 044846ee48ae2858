import type { ReactNode } from 'react';

import { Banner } from '@app/components';

/** A failed request that concerns no single input. Renders nothing without a `message`. */
export function RetryBanner({
  message,
  onRetry,
}: {
  message: string | undefined;
  onRetry: () => void;
}): ReactNode {
  return (
    message !== undefined && (
      <Banner
        icon="alert-circle"
        tone="destructive"
        message={message}
        action={{ title: 'Retry', onPress: onRetry }}
      />
    )
  );
}
