/** The invariants. Each throws an `AssertionError`. */
import assert from 'node:assert/strict';

import {
  selectCollectionContent,
  selectCollections,
  selectRejectedEdits,
} from '@app/features/sync/selectors';
import { createValueKey } from '@data/edits/changes';
import type { Container, RowsById } from '@data/model';

import type { Ledger } from './Ledger';
import type { Rows } from './rows';
import { toRows } from './rows';
import type { SimulatedDevice } from './SimulatedDevice';
import { TALLY_LABEL } from './userActions';

export function checkNoCycle(
  containers: RowsById<Container>,
  source: string,
): void {
  for (const container of Object.values(containers)) {
    const visited = new Set<Container>();
    let current: Container | undefined = container;
    while (current) {
      assert.ok(
        !visited.has(current),
        `Container ${current.id} is in a cycle on ${source}`,
      );
      visited.add(current);
      current = containers[current.parentId ?? ''];
    }
  }
}

export function checkServerTree({ containers, items, itemCount }: Rows): void {
  checkNoCycle(containers, 'the server');
  const parentIds = [
    ...Object.values(containers).map(container => container.parentId),
    ...Object.values(items).map(item => item.containerId),
  ];
  for (const parentId of parentIds) {
    assert.ok(
      parentId === null || parentId in containers,
      `A row is inside deleted container ${parentId}`,
    );
  }
  assert.equal(
    itemCount,
    Object.keys(items).length,
    'itemCount differs from the number of items',
  );
}

/** `expectedRows` holds the collections that the device's user belongs to, by ID. */
export function checkConvergence(
  device: SimulatedDevice,
  expectedRows: Record<string, Rows>,
): void {
  const shownRows = selectCollections(device.state).map(({ id }) => {
    const content = selectCollectionContent(device.state, id);
    return [id, content && toRows(content)];
  });
  assert.deepEqual(
    Object.fromEntries(shownRows),
    expectedRows,
    `${device.name} differs from the server`,
  );
}

/** Each saved edit has a result, no failed save has one, and the author can read what was refused. */
export function checkEditOutcomes(
  device: SimulatedDevice,
  ledger: Ledger,
): void {
  const expectedIds: string[] = [];
  for (const { id, deviceName, draft, result } of ledger.entries.values()) {
    if (deviceName !== device.name) {
      continue;
    }
    const outcome = ledger.saveOutcomes.get(draft);
    assert.ok(
      outcome !== 'saved' || result,
      `Saved edit ${id} never reached the server`,
    );
    assert.ok(
      outcome !== 'failed' || !result,
      `Edit ${id} reached the server after its save failed`,
    );
    if (result?.status === 'rejected') {
      expectedIds.push(id);
    } else if (result?.droppedKeys?.some(key => draft.changes[key] !== null)) {
      expectedIds.push(`${id}:dropped`);
    }
  }
  const queuedIds = device.state.editQueue.chunks.flatMap(chunk =>
    chunk.edits.map(edit => edit.id),
  );
  const listedIds = selectRejectedEdits(device.state).map(edit => edit.id);
  assert.deepEqual(
    new Set(listedIds),
    new Set(expectedIds),
    `The "Not saved" list of ${device.name} is wrong`,
  );
  assert.equal(
    queuedIds.length,
    listedIds.length,
    `The queue of ${device.name} did not drain`,
  );
}

export function checkNoUnexpectedErrors(device: SimulatedDevice): void {
  const errors = device.reportedErrors.filter(
    error => error.name !== 'StorageError',
  );
  assert.deepEqual(
    errors,
    [],
    `${device.name} reported an error that was not injected`,
  );
}

/** `rows` must include the deleted items. Each applied creation and increment counts exactly once. */
export function checkCounts(
  rows: Rows,
  ledger: Ledger,
  collectionId: string,
): void {
  const fieldId =
    Object.values(rows.fields).find(field => field.label === TALLY_LABEL)?.id ??
    '';
  const expectedTallies: Record<string, number> = {};
  for (const { draft } of ledger.listAppliedEntries(collectionId)) {
    const amount = draft.changes[createValueKey(fieldId)];
    if (typeof amount === 'number') {
      expectedTallies[draft.entityId] =
        (expectedTallies[draft.entityId] ?? 0) + amount;
    }
  }
  const tallies = Object.values(rows.items).map(item => [
    item.id,
    item.values[fieldId],
  ]);
  assert.deepEqual(
    Object.fromEntries(tallies),
    expectedTallies,
    'The tallies differ from the applied edits',
  );
}

/** An edit that was made after seeing a value beats that value, whatever the clocks say. */
export function checkCausality(
  rows: Rows,
  ledger: Ledger,
  collectionId: string,
): void {
  for (const { id, draft } of ledger.listAppliedEntries(collectionId)) {
    const replacedName = ledger.replacedNames.get(draft);
    assert.ok(
      replacedName === undefined ||
        rows.items[draft.entityId]?.name !== replacedName,
      `Edit ${id} lost to the name that it replaced`,
    );
  }
}
