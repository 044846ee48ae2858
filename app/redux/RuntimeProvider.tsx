import type { PropsWithChildren, ReactElement } from 'react';
import { createContext, useContext, useEffect } from 'react';
import { Provider } from 'react-redux';

import type { AppRuntime } from './runtime';

const RuntimeContext = createContext<AppRuntime | null>(null);

/** Provides the runtime and its store, and runs it while mounted. A runtime that is already started stays as it is. */
export function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>): ReactElement {
  useEffect(() => {
    void runtime.start();
    return () => void runtime.stop();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext>
  );
}

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeProvider ancestor');
  }
  return runtime;
}
