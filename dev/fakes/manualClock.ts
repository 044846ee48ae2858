import type { Clock } from '@app/services/types';

interface Timer {
  dueTime: number;
  callback(): void;
}

interface ManualClock extends Clock {
  /** Moves time forward and runs the timers that become due, in order. */
  advanceTime(durationMs: number): void;
}

export function createManualClock(startTime = Date.now()): ManualClock {
  const timers = new Set<Timer>();
  let currentTime = startTime;

  function findNextTimer(endTime: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }

  return {
    now: () => currentTime,
    setTimeout(callback, delayMs) {
      const timer = { dueTime: currentTime + delayMs, callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advanceTime(durationMs) {
      const endTime = currentTime + durationMs;
      let timer = findNextTimer(endTime);
      while (timer) {
        timers.delete(timer);
        currentTime = timer.dueTime;
        timer.callback();
        timer = findNextTimer(endTime);
      }
      currentTime = endTime;
    },
  };
}
