import { DEFAULT_FORMAT } from '@data/defaults';
import {
  draftContainerCreate,
  draftFieldCreate,
  draftItemCreate,
} from '@data/edits/drafts';
import type { EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';

import type { SeedCollection } from './seedFormat';

/** The generated IDs of a seeded collection. A repeated name finds its last row. */
export interface SeededCollection {
  id: string;
  getFieldId(label: string): string;
  getContainerId(name: string): string;
  getItemId(name: string): string;
}

class IdRegistry {
  private readonly idsByName = new Map<string, string>();

  constructor(private readonly entityType: string) {}

  createId(name: string): string {
    const id = generateId();
    this.idsByName.set(name, id);
    return id;
  }

  getId(name: string): string {
    const id = this.idsByName.get(name);
    if (!id) {
      throw new Error(`The seed has no ${this.entityType} named "${name}"`);
    }
    return id;
  }
}

/** Returns the edits that create the fields, containers and items of `seed`. */
export function draftSeedRows(seed: SeedCollection): {
  seeded: SeededCollection;
  drafts: EditDraft[];
} {
  const drafts: EditDraft[] = [];
  const fields = new IdRegistry('field');
  const containers = new IdRegistry('container');
  const items = new IdRegistry('item');
  const containerIdsByKey = new Map<string, string>();

  function ensureContainerPath(path: string[], note = ''): string | null {
    let parentId: string | null = null;
    for (const [depth, name] of path.entries()) {
      const key: string = `${parentId}/${name}`;
      let id = containerIdsByKey.get(key);
      if (!id) {
        id = containers.createId(name);
        containerIdsByKey.set(key, id);
        const ownNote = depth === path.length - 1 ? note : '';
        drafts.push(
          ...draftContainerCreate(id, { name, parentId, note: ownNote }),
        );
      }
      parentId = id;
    }
    return parentId;
  }

  seed.fields?.forEach((field, order) => {
    const format = { ...DEFAULT_FORMAT, ...field.format };
    const id = fields.createId(field.label);
    drafts.push(...draftFieldCreate(id, { ...field, format, order }));
  });
  seed.containers?.forEach(({ path, note }) => ensureContainerPath(path, note));
  seed.items?.forEach(({ containerPath = [], values = {}, ...item }) => {
    const input = {
      ...item,
      containerId: ensureContainerPath(containerPath),
      values: Object.fromEntries(
        Object.entries(values).map(([label, value]) => [
          fields.getId(label),
          value,
        ]),
      ),
    };
    drafts.push(...draftItemCreate(items.createId(item.name), input));
  });

  return {
    drafts,
    seeded: {
      id: generateId(),
      getFieldId: label => fields.getId(label),
      getContainerId: name => containers.getId(name),
      getItemId: name => items.getId(name),
    },
  };
}
