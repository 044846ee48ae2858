import { TurboModuleRegistry } from 'react-native';

import { resolveServerUrl } from './serverUrl';

function setBundleUrl(scriptURL: string) {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });
}

afterEach(() => jest.restoreAllMocks());

test('a configured URL loses its trailing slash', () => {
  expect(resolveServerUrl({ serverUrl: 'https://api.example.com/' })).toBe(
    'https://api.example.com',
  );
});

test.each([
  ['a simulator', 'localhost'],
  ['an emulator', '10.0.2.2'],
  ['a phone', '192.168.1.20'],
])('a debug build on %s uses the host of Metro', (_device, host) => {
  setBundleUrl(`http://${host}:8081/index.bundle?platform=ios`);

  expect(resolveServerUrl({})).toBe(`http://${host}:8080`);
});

test('a debug build uses the configured port', () => {
  setBundleUrl('http://localhost:8081/index.bundle');

  expect(resolveServerUrl({ devServerPort: '9000' })).toBe(
    'http://localhost:9000',
  );
});
