import {
  createCheckpoint,
  everyInChunks,
  forEachInChunks,
  skipCheckpoint,
} from './checkpoint';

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

describe('forEachInChunks', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('starts a new chunk only after a slow element', async () => {
    const checkpoint = jest.fn(skipCheckpoint);
    const durations = [0, 1000, 0, 0];

    await forEachInChunks(durations, checkpoint, duration =>
      jest.advanceTimersByTime(duration),
    );

    expect(checkpoint.mock.calls).toEqual([[0], [0.5]]);
  });
});

describe('everyInChunks', () => {
  it('stops at the first element that fails', async () => {
    const isPositive = jest.fn(value => value > 0);

    const result = await everyInChunks([1, -1, 2], skipCheckpoint, isPositive);

    expect(result).toBe(false);
    expect(isPositive).toHaveBeenCalledTimes(2);
  });
});
