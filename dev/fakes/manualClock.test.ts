import { createManualClock } from './manualClock';

test('timers run in order, each at its due time', () => {
  const clock = createManualClock(0);
  const runTimes: number[] = [];
  [30, 10, 99].forEach(delayMs =>
    clock.setTimeout(() => runTimes.push(clock.now()), delayMs),
  );

  clock.advanceTime(50);

  expect(runTimes).toEqual([10, 30]);
});

test('a cancelled timer does not run', () => {
  const clock = createManualClock();
  const callback = jest.fn();

  clock.setTimeout(callback, 10)();
  clock.advanceTime(10);

  expect(callback).not.toHaveBeenCalled();
});
