/** Returns `buildValue` with a cache by its one argument. */
export function memoize(cache, buildValue) {
  return (key) => {
    if (!cache.has(key)) cache.set(key, buildValue(key));
    return cache.get(key);
  };
}
