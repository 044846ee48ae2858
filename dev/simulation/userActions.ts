/** The edits that a simulated user makes, chosen from what their device shows. */
import { createValueKey } from '@data/edits/changes';
import {
  draftCollectionCreate,
  draftContainerCreate,
  draftContainerDelete,
  draftCountStep,
  draftFieldCreate,
  draftFieldDelete,
  draftItemCreate,
  draftItemDelete,
  draftUpdate,
} from '@data/edits/drafts';
import type { EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';
import type { CollectionContent } from '@data/model';
import { listItems } from '@data/shards';
import { compareKeys } from '@data/text';
import { isWithin } from '@data/tree';

import type { Random, Weighted } from './Random';

/** Only increments change this field, so its final value can be predicted. */
export const TALLY_LABEL = 'Tally';
/** High enough that no run reaches 0, where a count stops. */
const INITIAL_TALLY = 10_000;
/** Both updates and increments change this field. */
const STOCK_LABEL = 'Stock';
/** With these sizes, an import needs several storage writes for its edits and for its rows. */
const IMPORT_ITEM_COUNT = 1000;
const IMPORT_DESCRIPTION = 'x'.repeat(4000);

export interface ActionInput {
  content: CollectionContent;
  random: Random;
  /** Unique within the run. */
  name: string;
}

export interface UserAction {
  drafts: EditDraft[];
  isUndoable?: boolean;
  /** The name that the first draft overwrites. */
  replacedName?: string;
}

type CreateAction = (input: ActionInput) => UserAction | undefined;

/** Sorts by name first, because IDs differ between two runs of one seed. */
function pickRow<Row extends { name: string }>(
  random: Random,
  rows: readonly Row[],
): Row | undefined {
  return random.pickElement(
    [...rows].sort((left, right) => compareKeys(left.name, right.name)),
  );
}

function pickContainerId({ content, random }: ActionInput): string | null {
  const container = pickRow(random, Object.values(content.containers));
  return random.drawBoolean(0.15) ? null : (container?.id ?? null);
}

function findFieldId({ fields }: CollectionContent, label: string): string {
  return Object.values(fields).find(field => field.label === label)?.id ?? '';
}

function pickTextFieldId({ content, random }: ActionInput): string | undefined {
  const fields = Object.values(content.fields).filter(
    ({ type }) => type === 'string',
  );
  return pickRow(
    random,
    fields.map(({ id, label }) => ({ id, name: label })),
  )?.id;
}

/** Few rows, so that the devices often edit the same ones. */
export function draftNewCollection(id: string, name: string): EditDraft[] {
  const tallyId = generateId();
  const values = { [tallyId]: INITIAL_TALLY };
  const rows = ['a', 'b', 'c'].flatMap(suffix => {
    const containerId = generateId();
    return [
      ...draftContainerCreate(containerId, { name: name + suffix }),
      ...draftItemCreate(generateId(), {
        name: name + suffix,
        containerId,
        values,
      }),
    ];
  });
  return [
    ...draftCollectionCreate(id, { name }),
    ...draftFieldCreate(tallyId, { label: TALLY_LABEL, type: 'number' }),
    ...draftFieldCreate(generateId(), { label: STOCK_LABEL, type: 'number' }),
    ...draftFieldCreate(generateId(), { label: 'Note', type: 'string' }),
    ...rows,
  ];
}

function draftItem(
  input: ActionInput,
  name: string,
  description = '',
): EditDraft[] {
  const values = { [findFieldId(input.content, TALLY_LABEL)]: INITIAL_TALLY };
  const containerId = pickContainerId(input);
  return draftItemCreate(generateId(), {
    name,
    description,
    containerId,
    values,
  });
}

export function importItems(input: ActionInput): UserAction {
  const drafts = Array.from({ length: IMPORT_ITEM_COUNT }, (_, index) =>
    draftItem(input, `${input.name}.${index}`, IMPORT_DESCRIPTION),
  );
  return { drafts: drafts.flat() };
}

function withItem(
  create: (
    item: { id: string; name: string },
    input: ActionInput,
  ) => UserAction | undefined,
): CreateAction {
  return input => {
    const item = pickRow(input.random, listItems(input.content));
    return item && create(item, input);
  };
}

function withContainer(
  create: (id: string, input: ActionInput) => UserAction | undefined,
): CreateAction {
  return input => {
    const container = pickRow(
      input.random,
      Object.values(input.content.containers),
    );
    return container && create(container.id, input);
  };
}

const createItem: CreateAction = input => ({
  drafts: draftItem(input, input.name),
});

const createContainer: CreateAction = input => ({
  drafts: draftContainerCreate(generateId(), {
    name: input.name,
    parentId: pickContainerId(input),
  }),
});

const renameItem = withItem((item, { name }) => ({
  drafts: draftUpdate('item', item.id, { name }),
  replacedName: item.name,
}));

const stepTally = withItem(({ id }, { content, random }) => ({
  drafts: draftCountStep(
    id,
    findFieldId(content, TALLY_LABEL),
    random.pickElement([-1, 1, -3, 7]),
  ),
}));

const changeStock = withItem(({ id }, { content, random }) => {
  const fieldId = findFieldId(content, STOCK_LABEL);
  return {
    drafts: random.drawBoolean(0.5)
      ? draftCountStep(id, fieldId, random.pickElement([-1, 0.1]))
      : draftUpdate('item', id, {
          [createValueKey(fieldId)]: random.pickElement([0, 1.1, 5, null]),
        }),
  };
});

const annotateItem = withItem(({ id }, input) => {
  const fieldId = pickTextFieldId(input);
  const changes = {
    [`tags.${input.random.pickElement(['rare', 'worn'])}`]:
      input.random.drawBoolean(0.6) || null,
    ...(fieldId && { [createValueKey(fieldId)]: input.name }),
  };
  return { drafts: draftUpdate('item', id, changes) };
});

const moveItem = withItem(({ id }, input) => ({
  drafts: draftUpdate('item', id, { containerId: pickContainerId(input) }),
  isUndoable: true,
}));

const deleteItem = withItem(({ id }) => ({
  drafts: draftItemDelete(id),
  isUndoable: true,
}));

const moveContainer = withContainer((id, input) => {
  const parentId = pickContainerId(input);
  return isWithin(input.content.containers, parentId, id)
    ? undefined
    : { drafts: draftUpdate('container', id, { parentId }), isUndoable: true };
});

const deleteContainer = withContainer((id, { random }) => ({
  drafts: draftContainerDelete(
    id,
    random.pickElement(['recursive', 'move_contents'] as const),
  ),
  isUndoable: true,
}));

const replaceTextField: CreateAction = input => {
  const fieldId = pickTextFieldId(input);
  const creation = draftFieldCreate(generateId(), {
    label: input.name,
    type: 'string',
  });
  return {
    drafts: [...(fieldId ? draftFieldDelete(fieldId) : []), ...creation],
  };
};

const renameCollection: CreateAction = ({ content, name }) => ({
  drafts: draftUpdate('collection', content.collection.id, { name }),
});

export const USER_ACTIONS: Weighted<CreateAction>[] = [
  [8, createItem],
  [4, createContainer],
  [12, renameItem],
  [18, stepTally],
  [6, changeStock],
  [6, annotateItem],
  [6, moveItem],
  [4, deleteItem],
  [30, moveContainer],
  [3, deleteContainer],
  [2, replaceTextField],
  [1, renameCollection],
];
