/** Where a fake keeps its data: in memory, or in the browser's IndexedDB. */
export interface EntryStore<Value> {
  getMany(keys: string[]): Promise<(Value | undefined)[]>;
  setMany(entries: [string, Value][]): Promise<void>;
  deleteMany(keys: string[]): Promise<void>;
  getKeys(): Promise<string[]>;
}

export function createMemoryStore<Value>(): EntryStore<Value> {
  const values = new Map<string, Value>();
  return {
    getMany: async keys => keys.map(key => values.get(key)),
    setMany: async entries =>
      entries.forEach(([key, value]) => values.set(key, value)),
    deleteMany: async keys => keys.forEach(key => values.delete(key)),
    getKeys: async () => [...values.keys()],
  };
}
