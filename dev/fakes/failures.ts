/** Makes chosen methods of a fake throw. */
export class Failures<Method extends string> {
  private readonly remainingCounts = new Map<Method, number>();

  failNext(method: Method, callCount = 1): void {
    this.remainingCounts.set(method, callCount);
  }

  failAlways(method: Method): void {
    this.failNext(method, Infinity);
  }

  reset(): void {
    this.remainingCounts.clear();
  }

  throwIfFailing(method: Method): void {
    const remainingCount = this.remainingCounts.get(method) ?? 0;
    if (remainingCount > 0) {
      this.remainingCounts.set(method, remainingCount - 1);
      throw new Error(`Injected failure in ${method}`);
    }
  }
}
