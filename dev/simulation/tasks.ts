/** Ends a device's open calls, with or without a fault. */
import type { Ledger } from './Ledger';
import type { Random, Weighted } from './Random';
import type { ServerGateway } from './ServerGateway';
import type { SimulatedDevice, Task } from './SimulatedDevice';

type RequestTask = Extract<Task, { kind: 'request' }>;
type RequestFate = 'delivered' | 'lost' | 'late' | 'repeated' | 'intercepted';

/** A start makes about 20 reads for each collection, and most starts should succeed. */
const FAILURE_PROBABILITIES = { read: 0.008, write: 0.025, response: 0.08 };

const REQUEST_FATES: Weighted<RequestFate>[] = [
  [85, 'delivered'],
  [3, 'lost'],
  [5, 'late'],
  [5, 'repeated'],
  [2, 'intercepted'],
];

export interface TaskEnvironment {
  gateway: ServerGateway;
  ledger: Ledger;
  /** Absent when no fault is to be injected. */
  faults?: Random;
}

async function endRequest(
  device: SimulatedDevice,
  task: RequestTask,
  { gateway, ledger, faults }: TaskEnvironment,
): Promise<void> {
  if (!device.isOnline) {
    task.fail();
    return;
  }
  const { request } = task;
  const fate = faults?.pickWeighted(REQUEST_FATES) ?? 'delivered';
  ledger.recordEvent(
    device.name,
    `request ${fate}`,
    `${request.method} ${request.path}`,
  );
  if (fate === 'late' || fate === 'repeated') {
    gateway.delayedRequests.push(request);
  }
  if (fate === 'late' || fate === 'lost') {
    task.fail();
  } else if (fate === 'intercepted') {
    const status = faults?.pickElement([200, 403, 404, 502]) ?? 200;
    task.deliverResponse({ status, body: '<html>Sign in to Wi-Fi</html>' });
  } else {
    task.deliverResponse(await gateway.sendRequest(request));
  }
}

export async function endTask(
  device: SimulatedDevice,
  task: Task,
  environment: TaskEnvironment,
): Promise<void> {
  device.tasks.splice(device.tasks.indexOf(task), 1);
  if (task.kind === 'request') {
    await endRequest(device, task, environment);
    return;
  }
  if (task.kind === 'yield') {
    task.complete();
    return;
  }
  const { ledger, faults } = environment;
  const name = task.kind === 'storage' ? task.name : 'response';
  if (faults?.drawBoolean(FAILURE_PROBABILITIES[name])) {
    ledger.recordEvent(device.name, `${name} failed`);
    task.fail();
  } else {
    ledger.recordEvent(device.name, `${name} completed`);
    await task.complete();
  }
}
