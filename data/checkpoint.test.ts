import { createCheckpoint } from './checkpoint';

describe('createCheckpoint', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  it('reports progress once a time slice has passed', async () => {
    const onProgress = jest.fn();
    const checkpoint = createCheckpoint({
      signal: new AbortController().signal,
      onProgress,
    });

    await checkpoint(0);
    jest.advanceTimersByTime(1000);
    await checkpoint(0.5);

    expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
  });

  it('rejects after the signal aborts', async () => {
    const controller = new AbortController();
    const checkpoint = createCheckpoint({
      signal: controller.signal,
      onProgress: jest.fn(),
    });

    controller.abort();

    await expect(checkpoint(0)).rejects.toThrow('aborted');
  });
});
