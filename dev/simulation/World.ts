import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import { saveEdits } from '@app/features/sync/editCommands';
import {
  selectCollectionContent,
  selectCollections,
} from '@app/features/sync/selectors';
import { StorageError } from '@app/storage/StorageError';
import { generateId } from '@data/ids';
import type { Account } from '@dev/seed/accounts';

import { checkNoCycle } from './checks';
import type { Ledger } from './Ledger';
import type { Accounts, MemberRole } from './members';
import { changeMembership } from './members';
import { Random } from './Random';
import { ServerGateway } from './ServerGateway';
import type { SimulatedDevice } from './SimulatedDevice';
import { endTask } from './tasks';
import type { UserAction } from './userActions';

const MAX_DRAIN_TASK_COUNT = 5000;

/** Swallows only the failure that the simulation injects. */
export function ignoreStorageError(error: unknown): void {
  if (!(error instanceof StorageError)) {
    throw error;
  }
}

/** The devices, the network and the shared collection of one run. */
export class World {
  readonly sharedCollectionId = generateId();
  readonly devices: SimulatedDevice[] = [];
  readonly gateway: ServerGateway;
  readonly random: Random;
  private nameCount = 0;

  constructor(
    serverUrl: string,
    seed: number,
    readonly accounts: Accounts,
    readonly ledger: Ledger,
  ) {
    this.gateway = new ServerGateway(serverUrl, ledger);
    this.random = new Random(seed);
  }

  createName(): string {
    this.nameCount += 1;
    return `name ${this.nameCount}`;
  }

  async setRole(member: Account, role: MemberRole | null): Promise<void> {
    const { gateway, sharedCollectionId: id } = this;
    const isMember = gateway.getRole(member.id, id) !== null;
    await changeMembership(this.accounts.owner, member, id, { isMember, role });
    gateway.setRole(member.id, id, role);
    this.ledger.recordEvent(
      'server',
      'role changed',
      `${member.displayName} ${role}`,
    );
  }

  /** Starts a save. Its outcome reaches the ledger when the scheduler ends its writes. */
  startSave(
    device: SimulatedDevice,
    collectionId: string,
    { drafts, isUndoable, replacedName }: UserAction,
  ): void {
    const { ledger } = this;
    const [firstDraft] = drafts;
    if (firstDraft && replacedName !== undefined) {
      ledger.replacedNames.set(firstDraft, replacedName);
    }
    ledger.recordEvent(
      device.name,
      'save',
      JSON.stringify(firstDraft)?.slice(0, 300),
    );
    const undoMessage = isUndoable ? 'Changed' : undefined;
    saveEdits(device.runtime, collectionId, drafts, { undoMessage }).then(
      () => drafts.forEach(draft => ledger.saveOutcomes.set(draft, 'saved')),
      (error: unknown) => {
        ignoreStorageError(error);
        drafts.forEach(draft => ledger.saveOutcomes.set(draft, 'failed'));
      },
    );
  }

  /** Lets the device run until it waits for the scheduler again, and checks what it then shows. */
  async settle(device: SimulatedDevice): Promise<void> {
    await setImmediate();
    // redux-persist would do this on a real timer, which would make the order of tasks vary.
    device.runtime.persistence.stageState();
    await setImmediate();
    device.inspectState();
    for (const { id } of selectCollections(device.state)) {
      const content = selectCollectionContent(device.state, id);
      checkNoCycle(content?.containers ?? {}, device.name);
    }
  }

  /** Ends the device's calls without faults, until it makes no more. */
  async drain(device: SimulatedDevice): Promise<void> {
    const { gateway, ledger } = this;
    for (let count = 0; count < MAX_DRAIN_TASK_COUNT; count += 1) {
      await this.settle(device);
      const [task] = device.tasks;
      if (!task) {
        return;
      }
      await endTask(device, task, { gateway, ledger });
    }
    assert.fail(
      `${device.name} is not idle after ${MAX_DRAIN_TASK_COUNT} tasks`,
    );
  }

  /** Syncs the devices in turn, then the earlier ones again, so that each has the edits of all. */
  async syncAllDevices(): Promise<void> {
    for (const device of [...this.devices, ...this.devices.slice(0, -1)]) {
      device.setOnline(true);
      await this.drain(device);
      void device.runtime.session.restoreSession();
      void device.runtime.syncLoop.refresh();
      await this.drain(device);
    }
  }
}
