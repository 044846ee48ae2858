import type { Unsubscribe } from '@app/services/types';

import type { SyncContext } from '../context';
import { selectEditedContent, selectIsOnline } from '../selectors';
import { loadStateCleared, networkChanged } from '../state/syncStatus';
import { RetryTimer } from './RetryTimer';
import { runPass } from './runPass';

const POLL_INTERVAL_MS = 60_000;

/** Decides when to run a pass, and runs one at a time. */
export class SyncLoop {
  private readonly context: SyncContext;
  private readonly retryTimer: RetryTimer;
  private readonly watcherCounts = new Map<string, number>();
  private readonly passListeners = new Set<() => void>();
  private readonly watchListeners = new Set<() => void>();
  /** Present while the loop is started. */
  private abortController: AbortController | undefined;
  private subscriptions: Unsubscribe[] = [];
  private cancelPoll: (() => void) | undefined;
  private activeRun: Promise<void> | undefined;
  private isPassRequested = false;
  private isFullPassRequested = false;
  private requestedIds = new Set<string>();

  constructor(context: SyncContext) {
    this.context = context;
    this.retryTimer = new RetryTimer(context.services.clock, () =>
      this.requestFullSync(),
    );
  }

  start(): void {
    const { services, store } = this.context;
    this.abortController = new AbortController();
    this.subscriptions = [
      services.network.subscribe(hasNetwork => {
        const hadNetwork = store.getState().syncStatus.hasNetwork;
        store.dispatch(networkChanged(hasNetwork));
        if (hasNetwork && !hadNetwork) {
          void this.refresh();
        }
      }),
      services.appState.subscribe(isForeground => {
        this.cancelPoll?.();
        if (isForeground) {
          this.schedulePoll();
          void this.refresh();
        }
      }),
    ];
    this.schedulePoll();
    void this.refresh();
  }

  /** Aborts the current request. Resolves once the loop can dispatch nothing more. */
  async stop(): Promise<void> {
    this.abortController?.abort();
    this.abortController = undefined;
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.cancelPoll?.();
    this.retryTimer.reset();
    await this.activeRun;
  }

  /** Syncs everything at once, whatever the backoff. Resolves when the attempt ends. */
  refresh(): Promise<void> {
    this.retryTimer.reset();
    this.requestFullSync();
    return this.waitUntilIdle();
  }

  requestFullSync(): void {
    this.isFullPassRequested = true;
    this.requestPass();
  }

  requestPull(collectionId: string): void {
    this.requestedIds.add(collectionId);
    this.requestPass();
  }

  /** While the server is unreachable, the scheduled retry sends the new edits. */
  requestPush(): void {
    if (
      this.context.store.getState().syncStatus.isServerReachable ||
      this.activeRun
    ) {
      this.requestPass();
    }
  }

  /** Resolves once no pass is running or requested. A scheduled retry does not count. */
  async waitUntilIdle(): Promise<void> {
    await this.activeRun;
  }

  /** Keeps a collection loaded and up to date, also a public one, until the result is called. */
  watchCollection(collectionId: string): Unsubscribe {
    const { store } = this.context;
    const watcherCount = this.watcherCounts.get(collectionId) ?? 0;
    this.watcherCounts.set(collectionId, watcherCount + 1);
    if (watcherCount === 0) {
      const content = selectEditedContent(store.getState(), collectionId);
      if (!content?.collection.role) {
        this.requestPull(collectionId);
      }
      this.watchListeners.forEach(listener => listener());
    }
    return () => this.unwatchCollection(collectionId);
  }

  getWatchedIds(): string[] {
    return [...this.watcherCounts.keys()];
  }

  /** Calls `listener` when the result of `getWatchedIds` changes. */
  subscribeToWatchedIds(listener: () => void): Unsubscribe {
    this.watchListeners.add(listener);
    return () => this.watchListeners.delete(listener);
  }

  /** Calls `listener` after each pass that leaves the device online. */
  subscribeToPasses(listener: () => void): Unsubscribe {
    this.passListeners.add(listener);
    return () => this.passListeners.delete(listener);
  }

  private unwatchCollection(collectionId: string): void {
    const watcherCount = this.watcherCounts.get(collectionId) ?? 0;
    if (watcherCount > 1) {
      this.watcherCounts.set(collectionId, watcherCount - 1);
      return;
    }
    this.watcherCounts.delete(collectionId);
    this.context.store.dispatch(loadStateCleared(collectionId));
    this.watchListeners.forEach(listener => listener());
  }

  private schedulePoll(): void {
    this.cancelPoll = this.context.services.clock.setTimeout(() => {
      this.schedulePoll();
      this.requestFullSync();
    }, POLL_INTERVAL_MS);
  }

  private requestPass(): void {
    this.isPassRequested = true;
    if (this.abortController) {
      this.activeRun ??= this.runRequestedPasses(this.abortController.signal);
    }
  }

  private async runRequestedPasses(signal: AbortSignal): Promise<void> {
    // Requests made in the same tick share one pass.
    await Promise.resolve();
    try {
      while (this.isPassRequested && !signal.aborted) {
        await this.runRequestedPass(signal);
      }
    } finally {
      this.activeRun = undefined;
    }
  }

  private async runRequestedPass(signal: AbortSignal): Promise<void> {
    const scope = {
      isFull: this.isFullPassRequested,
      requestedIds: this.requestedIds,
      watchedIds: this.getWatchedIds(),
    };
    this.isPassRequested = false;
    this.isFullPassRequested = false;
    this.requestedIds = new Set();

    const hasSucceeded = await runPass({ ...this.context, signal }, scope);
    if (signal.aborted) {
      return;
    }
    if (hasSucceeded) {
      this.retryTimer.reset();
    } else {
      // The next pass, whatever triggers it, repeats the work that failed.
      this.isFullPassRequested = true;
      this.retryTimer.schedule();
    }
    if (selectIsOnline(this.context.store.getState())) {
      this.passListeners.forEach(listener => listener());
    }
  }
}
