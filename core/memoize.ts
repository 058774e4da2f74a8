const MAX_CACHED = 20_000;

/** Caches a slow function of a string. A full cache is emptied, so that its memory is bounded. */
export function memoize<Result>(compute: (key: string) => Result): (key: string) => Result {
  const cache = new Map<string, Result>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    if (cache.size === MAX_CACHED) cache.clear();
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}
