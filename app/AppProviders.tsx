import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@app/components';
import type { AppRuntime } from '@app/redux/runtime';
import { RuntimeProvider } from '@app/redux/RuntimeProvider';
import { type Services, ServicesProvider } from '@app/services';
import { ThemeProvider } from '@app/theme';

interface AppProvidersProps {
  services: Services;
  runtime: AppRuntime;
  children: ReactNode;
}

/** Every context that a screen needs, apart from the navigator. */
export function AppProviders({
  services,
  runtime,
  children,
}: AppProvidersProps): ReactNode {
  return (
    <ServicesProvider services={services}>
      <RuntimeProvider runtime={runtime}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <DialogProvider>{children}</DialogProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </RuntimeProvider>
    </ServicesProvider>
  );
}
