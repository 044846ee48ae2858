import { AppState } from 'react-native';

import { appState } from './system';

test.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
] as const)('the state %s reports %j', (state, expectedCalls) => {
  const listener = jest.fn();
  appState.subscribe(listener);

  const [, emit] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  emit(state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
