import { inspect } from 'node:util';

import { StorageError } from '@app/storage/StorageError';
import { createFakeCrashReporter } from '@dev/fakes/system';

import { reportFailure } from './reportFailure';

test.each([
  [
    'the message of a library error',
    new SyntaxError('Unexpected token in "Secret"'),
  ],
  [
    'the cause of a storage error',
    new StorageError('Reading failed', new Error('Secret')),
  ],
  ['a thrown object', { name: 'Secret' }],
])('omits %s', (_, error) => {
  const crashReporter = createFakeCrashReporter();

  reportFailure(crashReporter, 'storage', error);

  expect(crashReporter.reports).toHaveLength(1);
  expect(inspect(crashReporter.reports, { depth: null })).not.toContain(
    'Secret',
  );
});
