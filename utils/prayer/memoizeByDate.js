/** Caches `computeValue(config, date)` for as long as the `config` object is referenced. */
export function memoizeByDate(computeValue) {
  const cacheByConfig = new WeakMap();
  return (config, date) => {
    if (!cacheByConfig.has(config)) cacheByConfig.set(config, new Map());
    const cache = cacheByConfig.get(config);
    if (!cache.has(date)) cache.set(date, computeValue(config, date));
    return cache.get(date);
  };
}
