import { MAX_HISTORY_ENTRY_COUNT } from "@constants/limits";

const MAX_CACHE_SIZE = 2 * MAX_HISTORY_ENTRY_COUNT;

/** Caches the results of the pure function `compute`. A full cache is emptied. */
export function memoizeByName<Value>(
  compute: (name: string) => Value,
): (name: string) => Value {
  const cache = new Map<string, Value>();
  return (name) => {
    if (!cache.has(name)) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      cache.set(name, compute(name));
    }
    return cache.get(name) as Value;
  };
}
