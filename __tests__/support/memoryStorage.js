/**
 * AsyncStorage's interface over a Map. Like the web implementation, a multi-key write is not atomic.
 * Tests inject faults and delays by assigning `beforeRead()` and `beforeWrite(key)`, which may throw or be async.
 */
export function createMemoryStorage(entries = []) {
  const storage = {
    items: new Map(entries),
    beforeRead() {},
    beforeWrite() {},

    readRecord: (name) => JSON.parse(storage.items.get(`aasal:${name}`) ?? 'null'),

    async getAllKeys() {
      await storage.beforeRead();
      return [...storage.items.keys()];
    },
    async multiGet(keys) {
      await storage.beforeRead();
      return keys.map((key) => [key, storage.items.get(key) ?? null]);
    },
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        await storage.beforeWrite(key);
        storage.items.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await storage.beforeWrite(key);
        storage.items.delete(key);
      }
    },
  };
  return storage;
}

export function rejectAccess() {
  throw new Error('Injected storage failure');
}

/** Simulates a killed process: writes after the first `writeCount` never finish. Returns a function that ends it. */
export function stopWritesAfter(storage, writeCount) {
  let startedCount = 0;
  storage.beforeWrite = () => {
    startedCount += 1;
    return startedCount > writeCount ? new Promise(() => {}) : undefined;
  };
  return () => {
    storage.beforeWrite = () => {};
  };
}
