import { StorageError } from '@app/storage/StorageError';

import { createApiError, getErrorText } from './errors';

test.each([
  ['no response', createApiError(undefined, undefined), /^Can't reach server/],
  ["a proxy's page", createApiError(502, '<html>'), /^Can't reach server/],
  [
    'a known code',
    createApiError(403, { code: 'forbidden', message: 'role READ' }),
    /^You don't have permission/,
  ],
  [
    'an unknown code',
    createApiError(418, { code: 'new_code', message: 'x' }),
    /^Something went wrong/,
  ],
  [
    'a field error',
    createApiError(400, {
      code: 'validation_failed',
      message: 'x',
      fieldErrors: { email: 'Enter an email.' },
    }),
    /^Enter an email/,
  ],
  [
    'a failed write',
    new StorageError('setMany failed'),
    /^Couldn't save on this device/,
  ],
  ['a library error', new TypeError('x is undefined'), /^Something went wrong/],
])("puts %s into the user's words", (_, error, expectedText) => {
  expect(getErrorText(error)).toMatch(expectedText);
});
