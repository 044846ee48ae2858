import type { Clock } from '@app/services/types';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff: each delay is a random value between half of its limit and the limit. */
export class RetryTimer {
  private readonly clock: Clock;
  private readonly onRetry: () => void;
  private attemptCount = 0;
  private cancelTimer: (() => void) | undefined;

  constructor(clock: Clock, onRetry: () => void) {
    this.clock = clock;
    this.onRetry = onRetry;
  }

  schedule(): void {
    const limit = Math.min(
      FIRST_DELAY_MS * 2 ** this.attemptCount,
      MAX_DELAY_MS,
    );
    this.attemptCount += 1;
    this.cancelTimer?.();
    this.cancelTimer = this.clock.setTimeout(
      this.onRetry,
      (limit * (1 + Math.random())) / 2,
    );
  }

  reset(): void {
    this.cancelTimer?.();
    this.attemptCount = 0;
  }
}
