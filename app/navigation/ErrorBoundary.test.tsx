import { screen } from '@testing-library/react-native';

import { Text } from '@app/components';
import { ErrorBoundary } from '@app/navigation/ErrorBoundary';
import { pressControl } from '@dev/testing/interactions';
import { renderComponent } from '@dev/testing/render';

const error = new Error('render failed');

async function renderFailingScreen() {
  const fault = { isActive: true };
  const crashReporter = { captureError: jest.fn() };
  function FailingScreen() {
    if (fault.isActive) {
      throw error;
    }
    return <Text>Recovered</Text>;
  }
  await renderComponent(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return { fault, crashReporter };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a rendering error is reported', async () => {
  const { crashReporter } = await renderFailingScreen();

  expect(crashReporter.captureError).toHaveBeenCalledWith(error, {
    source: 'render',
  });
});

test('"Start again" mounts the screens again', async () => {
  const { fault } = await renderFailingScreen();
  fault.isActive = false;

  await pressControl('Start again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
