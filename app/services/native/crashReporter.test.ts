import type { ErrorEvent } from '@sentry/react-native';
import { captureException, init } from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';
const STACKTRACE = { frames: [{ function: 'pushCollection', lineno: 12 }] };
const SYNC_FAILURE: ErrorEvent = {
  type: undefined,
  tags: { area: 'sync' },
  message: 'Marianne',
  user: { email: 'ana@example.com' },
  request: { headers: { Authorization: 'Bearer secret-token' } },
  breadcrumbs: [{ category: 'xhr', data: { url: '/explore?q=Marianne' } }],
  extra: { edit: { name: 'Marianne' } },
  contexts: {
    AxiosError: { data: 'Marianne' },
    device: { model: 'Pixel 9', name: 'Phone of ana@example.com' },
  },
  exception: {
    values: [
      { type: 'TypeError', value: 'Bad name Marianne', stacktrace: STACKTRACE },
    ],
  },
};

function getSentEvent(event: ErrorEvent) {
  createCrashReporter(DSN);
  const [options] = jest.mocked(init).mock.lastCall!;
  return options.beforeSend?.(event, {});
}

beforeEach(() => jest.clearAllMocks());

test('Sentry is not used without a DSN', () => {
  createCrashReporter(undefined).captureError(new Error('failure'));

  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

test('an error is captured with its tags', () => {
  const error = new Error('failure');

  createCrashReporter(DSN).captureError(error, { area: 'sync' });

  expect(captureException).toHaveBeenCalledWith(error, {
    tags: { area: 'sync' },
  });
});

test('an event holds no item text, email or token', () => {
  expect(JSON.stringify(getSentEvent(SYNC_FAILURE))).not.toMatch(
    /Marianne|ana@example\.com|secret-token/,
  );
});

test('an event keeps the error type, the stack, the tags and the model', () => {
  expect(getSentEvent(SYNC_FAILURE)).toMatchObject({
    tags: { area: 'sync' },
    contexts: { device: { model: 'Pixel 9' } },
    exception: { values: [{ type: 'TypeError', stacktrace: STACKTRACE }] },
  });
});

test('native crash reports get no breadcrumbs', () => {
  createCrashReporter(DSN);

  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0 }),
  );
});
