import type { NetInfoState } from '@react-native-community/netinfo';
import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the reachability probe is disabled', () => {
  createNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  const [emit] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  emit({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
