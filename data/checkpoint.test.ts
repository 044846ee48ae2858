import {
  createCheckpoint,
  everyInChunks,
  forEachInChunks,
  skipCheckpoint,
} from './checkpoint';

describe('createCheckpoint', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('reports progress at intervals, not at each yield', async () => {
    const onProgress = jest.fn();
    const checkpoint = createCheckpoint({
      signal: new AbortController().signal,
      onProgress,
    });

    for (const [fraction, delay] of [
      [0, 40],
      [0.25, 1000],
      [0.5, 0],
    ]) {
      const pendingYield = checkpoint(fraction);
      await jest.advanceTimersByTimeAsync(delay);
      await pendingYield;
    }

    expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
  });

  it('rejects after the signal aborts', async () => {
    const controller = new AbortController();
    const checkpoint = createCheckpoint({
      signal: controller.signal,
      onProgress: jest.fn(),
    });

    controller.abort();

    await Promise.all([
      expect(checkpoint(0)).rejects.toThrow('aborted'),
      jest.runAllTimersAsync(),
    ]);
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
