import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { EntryStore } from '@dev/fakes/entryStore';

export function createIndexedDbStore<Value>(name: string): EntryStore<Value> {
  const store = createStore(`stowbook-${name}`, 'entries');
  return {
    getMany: entryKeys => getMany<Value>(entryKeys, store),
    setMany: entries => setMany(entries, store),
    deleteMany: entryKeys => delMany(entryKeys, store),
    getKeys: () => keys<string>(store),
  };
}
