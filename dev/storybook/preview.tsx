import '../preview/fonts.css';
import '../preview/page.css';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Preview } from '@storybook/react-native-web-vite';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '@app/AppProviders';
import { createAppRuntime } from '@app/redux/runtime';
import { metrics, useTheme } from '@app/theme';
import { createFakeServices } from '@dev/fakes';
import { BrowserDatePicker } from '@dev/preview/services/BrowserDatePicker';

const Stack = createNativeStackNavigator();
const services = { ...createFakeServices(), DatePicker: BrowserDatePicker };
const runtime = createAppRuntime(services);

/** Screen components read the route and the navigator. */
function StoryNavigator({ Story }: { Story: ComponentType }): ReactElement {
  return (
    <NavigationContainer theme={useTheme().navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: { paddingTop: metrics.margin },
        }}
      >
        <Stack.Screen name="Story">{() => <Story />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const preview: Preview = {
  parameters: { layout: 'fullscreen' },
  decorators: [
    Story => (
      <div style={{ display: 'flex', height: '100vh' }}>
        <AppProviders services={services} runtime={runtime}>
          <StoryNavigator Story={Story} />
        </AppProviders>
      </div>
    ),
  ],
};

export default preview;
