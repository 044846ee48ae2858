import { loadOptions } from '@babel/core';

import { PROJECT_DIRECTORY } from '@dev/paths';

import { checkReleaseSettings } from '../../buildSettings';

test.each([undefined, '', 'https://', 'http://api.example.com'])(
  'a release refuses the server URL %j',
  serverUrl => {
    expect(() =>
      checkReleaseSettings({ STOWBOOK_SERVER_URL: serverUrl }),
    ).toThrow('STOWBOOK_SERVER_URL');
  },
);

test('a release accepts an HTTPS server URL', () => {
  expect(() =>
    checkReleaseSettings({ STOWBOOK_SERVER_URL: 'https://api.example.com' }),
  ).not.toThrow();
});

test("Metro's release build checks the settings", () => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    STOWBOOK_SERVER_URL: '',
  });

  expect(() =>
    loadOptions({
      cwd: PROJECT_DIRECTORY,
      filename: 'index.js',
      envName: 'production',
      caller: { name: 'metro' },
    }),
  ).toThrow('STOWBOOK_SERVER_URL');
});
