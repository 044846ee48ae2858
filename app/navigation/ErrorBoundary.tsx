import { Component, type ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@app/components';
import type { CrashReporter } from '@app/services';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Reports a rendering error and offers to remount the screens. The store and its edit queue keep running. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.captureError(error, { source: 'render' });
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  return (
    <Screen title="">
      <EmptyState
        icon="alert-circle-outline"
        tint="gray"
        title="Something went wrong"
        message="Stowbook couldn't show that screen. Everything you saved is safe."
      >
        <Button title="Start again" onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}
