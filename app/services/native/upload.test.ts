import type { AxiosProgressEvent } from 'axios';
import axios from 'axios';

import { IDLE_TIMEOUT_MS, uploadFile } from './upload';

const OPTIONS = {
  url: 'https://host/items/1/photos',
  fields: { publicId: 'photo-id' },
  file: {
    partName: 'file',
    uri: 'file:///documents/a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  },
};

const post = jest.spyOn(axios, 'post');

function startPendingUpload(signal?: AbortSignal) {
  post.mockReturnValue(new Promise(() => {}));
  void uploadFile({ ...OPTIONS, signal });
  const [, form, config] = post.mock.lastCall!;
  return { form: form as FormData, config: config! };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the text parts precede the file', () => {
  const { form } = startPendingUpload();

  expect([...form.keys()]).toEqual(['publicId', 'file']);
});

test('an error status is a response and not a failure', () => {
  const { config } = startPendingUpload();

  expect(config.validateStatus?.(413)).toBe(true);
});

test('an idle upload is aborted', () => {
  const { config } = startPendingUpload();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  expect(config.signal?.aborted).toBe(true);
});

test('progress restarts the idle timeout', () => {
  const { config } = startPendingUpload();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  config.onUploadProgress?.({ loaded: 1 } as AxiosProgressEvent);
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(config.signal?.aborted).toBe(false);
});

test("the caller's signal aborts the request", () => {
  const controller = new AbortController();
  const { config } = startPendingUpload(controller.signal);

  controller.abort();

  expect(config.signal?.aborted).toBe(true);
});
