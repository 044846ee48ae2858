/**
 * Caches `compute` by the identity of its argument. Content is immutable, so an
 * entry stays valid, and it is released together with its argument.
 */
export function memoizeByReference<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return key => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}

/** Caches `compute` by the value of its argument. For small sets of keys only: entries are never released. */
export function memoizeByValue<Result>(
  compute: (key: string) => Result,
): (key: string) => Result {
  const results = new Map<string, Result>();
  return key => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
