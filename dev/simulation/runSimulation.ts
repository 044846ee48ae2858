import { draftRestore } from '@data/edits/drafts';
import type { Account } from '@dev/seed/accounts';
import { pushDrafts } from '@dev/seed/serverActions';

import {
  checkCausality,
  checkConvergence,
  checkCounts,
  checkEditOutcomes,
  checkNoUnexpectedErrors,
  checkServerTree,
} from './checks';
import type { Ledger } from './Ledger';
import type { Accounts } from './members';
import { listOwnedCollectionIds } from './members';
import type { Rows } from './rows';
import { fetchServerRows } from './rows';
import { SimulatedDevice } from './SimulatedDevice';
import { runStep, startUserAction } from './steps';
import { draftNewCollection, importItems } from './userActions';
import { World } from './World';

const STEP_COUNT = 1000;
/** An import makes its run several times slower. */
const IMPORT_PROBABILITY = 0.01;

/** The first device creates the shared collection offline. The third belongs to the owner or to another member. */
async function setUp(world: World): Promise<void> {
  const { accounts, ledger, random, sharedCollectionId: id } = world;
  const { owner, members } = accounts;
  const users = [owner, members[0], random.pickElement([owner, members[1]])];
  for (const [index, account] of users.entries()) {
    const name = `device ${index + 1} (${account.displayName})`;
    world.devices.push(await SimulatedDevice.launch(name, account, ledger));
  }

  const [firstDevice, ...otherDevices] = world.devices as [
    SimulatedDevice,
    ...SimulatedDevice[],
  ];
  firstDevice.setOnline(false);
  await world.drain(firstDevice);
  world.startSave(firstDevice, id, {
    drafts: draftNewCollection(id, world.createName()),
  });
  await world.drain(firstDevice);
  firstDevice.setOnline(true);
  await world.drain(firstDevice);
  for (const device of otherDevices) {
    if (device.account !== owner) {
      await world.setRole(device.account, 'WRITE');
    }
    await world.drain(device);
  }
}

async function runSteps(world: World): Promise<void> {
  const { devices, random } = world;
  const importStep = random.drawBoolean(IMPORT_PROBABILITY)
    ? STEP_COUNT / 2
    : undefined;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = random.pickElement(devices) as SimulatedDevice;
    if (step === importStep) {
      world.ledger.recordEvent(device.name, 'import');
      startUserAction(world, device, importItems);
    }
    await runStep(world, device);
  }
}

async function checkDevices(
  world: World,
  rowsById: Map<string, Rows>,
): Promise<void> {
  for (const device of world.devices) {
    const readableRows = [...rowsById].filter(
      ([id]) => world.gateway.getRole(device.account.id, id) !== null,
    );
    checkConvergence(device, Object.fromEntries(readableRows));
    device.setOnline(false);
    device.restart();
    await world.drain(device);
    checkConvergence(device, Object.fromEntries(readableRows));
    checkEditOutcomes(device, world.ledger);
    checkNoUnexpectedErrors(device);
  }
}

/** Restores every deleted row first, so that the edits of deleted items are checked too. */
async function checkHistory(
  { ledger }: World,
  owner: Account,
  collectionId: string,
): Promise<void> {
  const restores = ledger
    .listAppliedEntries(collectionId)
    .flatMap(({ draft: { entityType, entityId, operation } }) =>
      operation === 'create' &&
      (entityType === 'item' || entityType === 'container')
        ? draftRestore(entityType, entityId)
        : [],
    );
  await pushDrafts(owner, collectionId, restores);
  const rows = await fetchServerRows(owner, collectionId);
  checkServerTree(rows);
  checkCounts(rows, ledger, collectionId);
  checkCausality(rows, ledger, collectionId);
}

/** Plays the history that `seed` chooses, and throws when an invariant does not hold. */
export async function runSimulation(
  serverUrl: string,
  accounts: Accounts,
  seed: number,
  ledger: Ledger,
): Promise<void> {
  const world = new World(serverUrl, seed, accounts, ledger);
  await setUp(world);
  await runSteps(world);
  await world.syncAllDevices();
  for (const request of world.gateway.delayedRequests) {
    await world.gateway.sendRequest(request);
  }

  const rowsById = new Map<string, Rows>();
  for (const user of new Set(world.devices.map(device => device.account))) {
    for (const id of await listOwnedCollectionIds(user)) {
      const rows = await fetchServerRows(user, id);
      checkServerTree(rows);
      rowsById.set(id, rows);
      await checkHistory(world, user, id);
      // The next run reuses the accounts.
      await user.api.DELETE('/collections/{id}', { params: { path: { id } } });
    }
  }
  await checkDevices(world, rowsById);
}
