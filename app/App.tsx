import { type ReactNode, useState } from 'react';

import { AppProviders } from '@app/AppProviders';
import { AppNavigator } from '@app/navigation/AppNavigator';
import { ErrorBoundary } from '@app/navigation/ErrorBoundary';
import { createAppRuntime } from '@app/redux/runtime';
import type { Services } from '@app/services';

export function App({ services }: { services: Services }): ReactNode {
  const [runtime] = useState(() => createAppRuntime(services));
  return (
    <AppProviders services={services} runtime={runtime}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        <AppNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
