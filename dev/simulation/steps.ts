/** One step of a run: a device's call ends, its user acts, or its environment changes. */
import { undoLatestAction } from '@app/features/sync/editCommands';
import {
  selectCollectionContent,
  selectCollections,
} from '@app/features/sync/selectors';
import { generateId } from '@data/ids';
import { hasRole } from '@data/roles';

import type { Weighted } from './Random';
import type { SimulatedDevice, Task } from './SimulatedDevice';
import { endTask } from './tasks';
import type { ActionInput, UserAction } from './userActions';
import { draftNewCollection, USER_ACTIONS } from './userActions';
import type { World } from './World';
import { ignoreStorageError } from './World';

type Step = (world: World, device: SimulatedDevice) => void | Promise<void>;

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
/** How often a device with an open call gets to finish one before anything else happens to it. */
const TASK_PROBABILITY = 0.72;
/** The moments between two writes are short, and a kill there is the hardest to survive. */
const KILL_BEFORE_WRITE_PROBABILITY = 0.1;
const SHARED_COLLECTION_PROBABILITY = 0.85;

export function startUserAction(
  world: World,
  device: SimulatedDevice,
  createAction: (input: ActionInput) => UserAction | undefined,
): void {
  const { random } = world;
  const collectionId = random.drawBoolean(SHARED_COLLECTION_PROBABILITY)
    ? world.sharedCollectionId
    : random.pickElement(selectCollections(device.state))?.id;
  const content = selectCollectionContent(device.state, collectionId ?? '');
  if (content && hasRole(content.collection.role, 'WRITE')) {
    const action = createAction({ content, random, name: world.createName() });
    if (action) {
      world.startSave(device, content.collection.id, action);
    }
  }
}

const editCollection: Step = (world, device) =>
  startUserAction(world, device, world.random.pickWeighted(USER_ACTIONS));

const createCollection: Step = (world, device) => {
  if (device.state.session.status === 'signedIn') {
    const id = generateId();
    const drafts = draftNewCollection(id, world.createName());
    world.startSave(device, id, { drafts });
  }
};

const undoAction: Step = ({ ledger }, device) => {
  if (device.state.undo) {
    ledger.recordEvent(device.name, 'undo');
    undoLatestAction(device.runtime).catch(ignoreStorageError);
  }
};

const changeNetwork: Step = ({ ledger, random }, device) => {
  device.setOnline(random.drawBoolean(0.7));
  ledger.recordEvent(device.name, device.isOnline ? 'online' : 'offline');
};

const changeClock: Step = ({ ledger, random }, device) => {
  device.clockErrorMs = random.pickElement([
    0,
    HOUR_MS,
    -HOUR_MS,
    YEAR_MS,
    -YEAR_MS,
  ]);
  ledger.recordEvent(device.name, 'clock changed', String(device.clockErrorMs));
};

function isWrite(task: Task): boolean {
  return task.kind === 'storage' && task.name === 'write';
}

const killApp: Step = ({ gateway, ledger }, device) => {
  ledger.recordEvent(
    device.name,
    device.tasks.some(isWrite) ? 'killed before a write' : 'killed',
  );
  for (const task of device.tasks) {
    if (task.kind === 'request' && device.isOnline) {
      gateway.delayedRequests.push(task.request);
    }
  }
  device.restart();
};

const notifyDevice: Step = ({ sharedCollectionId }, device) =>
  device.runtime.syncLoop.requestPull(sharedCollectionId);

const fireTimers: Step = (_, device) => device.fireTimers();

const deliverDelayedRequest: Step = async ({ gateway, ledger, random }) => {
  const { delayedRequests } = gateway;
  const request = random.pickElement(delayedRequests);
  if (request) {
    delayedRequests.splice(delayedRequests.indexOf(request), 1);
    ledger.recordEvent('network', 'delayed request delivered', request.path);
    await gateway.sendRequest(request);
  }
};

const changeRole: Step = async (world, { account }) => {
  if (account !== world.accounts.owner) {
    const roles = ['ADMIN', 'WRITE', 'WRITE', 'READ', null] as const;
    await world.setRole(account, world.random.pickElement(roles));
  }
};

const STEPS: Weighted<Step>[] = [
  [50, editCollection],
  [1, createCollection],
  [5, undoAction],
  [8, changeNetwork],
  [4, changeClock],
  [5, killApp],
  [8, notifyDevice],
  [8, fireTimers],
  [5, deliverDelayedRequest],
  [3, changeRole],
];

export async function runStep(
  world: World,
  device: SimulatedDevice,
): Promise<void> {
  const { gateway, ledger, random } = world;
  const task = random.pickElement(device.tasks);
  if (
    task &&
    isWrite(task) &&
    random.drawBoolean(KILL_BEFORE_WRITE_PROBABILITY)
  ) {
    await killApp(world, device);
  } else if (task && random.drawBoolean(TASK_PROBABILITY)) {
    await endTask(device, task, { gateway, ledger, faults: random });
  } else if (device.state.session.status === 'storageError' && !task) {
    ledger.recordEvent(device.name, 'unreadable storage retried');
    void device.runtime.session.restoreSession();
  } else {
    await random.pickWeighted(STEPS)(world, device);
  }
  await world.settle(device);
}
