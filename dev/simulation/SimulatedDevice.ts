import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import axios, { AxiosError } from 'axios';

import type { QueueChunk, Replica } from '@app/features/sync/types';
import type { RootState } from '@app/redux/rootReducer';
import type { AppRuntime } from '@app/redux/runtime';
import { createAppRuntime } from '@app/redux/runtime';
import type { KeyValueStorage, Services } from '@app/services/types';
import { runAtOnce, type RunTask } from '@data/tasks';
import { createFakeServices } from '@dev/fakes';
import { createFakeNetwork } from '@dev/fakes/network';
import { createNetworkError } from '@dev/fakes/transport';
import type { Account } from '@dev/seed/accounts';
import { storeSession } from '@dev/testing/storeSession';

import type { Ledger } from './Ledger';
import type { DeviceRequest, ServerResponse } from './ServerGateway';

/** An asynchronous call of the app that stays open until the scheduler ends it. */
export type Task = { fail(): void } & (
  | { kind: 'storage'; name: 'read' | 'write'; complete(): Promise<void> }
  | {
      kind: 'request';
      request: DeviceRequest;
      deliverResponse(response: ServerResponse): void;
    }
  | { kind: 'response' | 'yield'; complete(): void }
);

/** What a kill destroys. A killed process keeps its own, which the scheduler never serves again. */
interface Process {
  runtime: AppRuntime;
  tasks: Task[];
  timers: Set<() => void>;
  setOnline(isOnline: boolean): void;
}

function createScheduledStorage(
  storage: KeyValueStorage,
  tasks: Task[],
): KeyValueStorage {
  function scheduleCall<Result>(
    name: 'read' | 'write',
    call: () => Promise<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      tasks.push({
        kind: 'storage',
        name,
        complete: async () => resolve(await call()),
        fail: () => reject(new Error(`Injected failure in ${name}`)),
      });
    });
  }
  return {
    getMany: keys => scheduleCall('read', () => storage.getMany(keys)),
    getAllKeys: () => scheduleCall('read', () => storage.getAllKeys()),
    setMany: entries => scheduleCall('write', () => storage.setMany(entries)),
    removeMany: keys => scheduleCall('write', () => storage.removeMany(keys)),
  };
}

/** Yields before every task, however small, so that other events interleave wherever a large one would let them. */
function createScheduledRunner(tasks: Task[]): RunTask {
  return async task => {
    await new Promise<void>(resolve =>
      tasks.push({ kind: 'yield', complete: resolve, fail: resolve }),
    );
    return runAtOnce(task);
  };
}

function scheduleRequest(
  userId: string,
  config: InternalAxiosRequestConfig,
  tasks: Task[],
): Promise<AxiosResponse> {
  const request = {
    userId,
    method: (config.method ?? 'get').toUpperCase(),
    path: axios.getUri({ url: config.url, params: config.params }),
    authorization: String(config.headers.get('Authorization')),
    body: config.data as string | undefined,
  };
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(createNetworkError(config));
    function deliverResponse({ status, body }: ServerResponse): void {
      const response = {
        status,
        statusText: '',
        headers: {},
        data: body,
        config,
      };
      const complete = (): void =>
        status < 300
          ? resolve(response)
          : reject(
              new AxiosError(
                `Status ${status}`,
                undefined,
                config,
                {},
                response,
              ),
            );
      tasks.push({ kind: 'response', complete, fail });
    }
    tasks.push({ kind: 'request', request, deliverResponse, fail });
  });
}

/** The app's real runtime, on services whose every storage call, request, timer and yield waits for the scheduler. */
export class SimulatedDevice {
  clockErrorMs = 0;
  isOnline = true;

  private readonly services = createFakeServices();
  private readonly inspectedObjects = new WeakSet<QueueChunk | Replica>();
  private process!: Process;

  private constructor(
    readonly name: string,
    readonly account: Account,
    private readonly ledger: Ledger,
  ) {}

  static async launch(
    name: string,
    account: Account,
    ledger: Ledger,
  ): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(name, account, ledger);
    await storeSession(device.services, account.session);
    device.restart();
    return device;
  }

  get runtime(): AppRuntime {
    return this.process.runtime;
  }

  get state(): RootState {
    return this.runtime.store.getState();
  }

  get tasks(): Task[] {
    return this.process.tasks;
  }

  /** The errors that the app sent to its crash reporter. */
  get reportedErrors(): Error[] {
    return this.services.crashReporter.reports.map(
      ({ error }) => error as Error,
    );
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.process.setOnline(isOnline);
  }

  /** Runs the retries and the poll, whatever their delays. */
  fireTimers(): void {
    const { timers } = this.process;
    const callbacks = [...timers];
    timers.clear();
    callbacks.forEach(callback => callback());
  }

  /** Abandons the running process with its open calls, and starts another on the same storage. */
  restart(): void {
    const tasks: Task[] = [];
    const timers = new Set<() => void>();
    const network = createFakeNetwork(this.isOnline);
    const services: Services = {
      ...this.services,
      network,
      keyValueStorage: createScheduledStorage(
        this.services.keyValueStorage,
        tasks,
      ),
      transport: {
        ...this.services.transport,
        httpAdapter: config => scheduleRequest(this.account.id, config, tasks),
      },
      clock: {
        now: () => Date.now() + this.clockErrorMs,
        setTimeout(callback) {
          timers.add(callback);
          return () => timers.delete(callback);
        },
      },
    };
    const runtime = createAppRuntime(services, createScheduledRunner(tasks));
    this.process = { runtime, tasks, timers, setOnline: network.setOnline };
    void runtime.start();
  }

  /** Passes the queued edits and replicas that are new since the last call to the ledger. */
  inspectState(): void {
    const { editQueue, replicas } = this.state;
    for (const chunk of editQueue.chunks.filter(value =>
      this.markInspected(value),
    )) {
      chunk.edits.forEach(edit =>
        this.ledger.recordQueuedEdit(this.name, chunk.collectionId, edit),
      );
    }
    for (const replica of Object.values(replicas).filter(value =>
      this.markInspected(value),
    )) {
      this.ledger.checkReplica(this.name, replica);
    }
  }

  /** Returns whether `value` is new. */
  private markInspected(value: QueueChunk | Replica): boolean {
    const isNew = !this.inspectedObjects.has(value);
    this.inspectedObjects.add(value);
    return isNew;
  }
}
