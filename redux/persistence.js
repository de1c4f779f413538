const KEY_PREFIX = 'aasal:';
/** Holds every record of an atomic write until each one is also stored under its own key. */
const JOURNAL_NAME = 'journal';
const RETRY_DELAYS_MS = [100, 400, 1000, 3000];
const FAILURES_BEFORE_WARNING = 3;

const toKey = (name) => `${KEY_PREFIX}${name}`;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * The only code that touches `storage` (AsyncStorage's interface). Records are JSON values by name; null is
 * an absent record. `onFailingChange(isFailing)` reports when writes keep failing and when they recover.
 */
export function createPersistence(storage, onFailingChange) {
  /** The newest value of each record that is not yet known to be stored. */
  const pending = new Map();
  let isJournalNeeded = false;
  let isFlushing = false;
  let failureCount = 0;
  let retryTimer;

  async function readStored(names) {
    const textByKey = new Map(await storage.multiGet(names.map(toKey)));
    return Object.fromEntries(names.map((name) => [name, parseJson(textByKey.get(toKey(name)))]));
  }

  function writeStored(entries) {
    return storage.multiSet(entries.map(([name, value]) => [toKey(name), JSON.stringify(value)]));
  }

  async function writeBatch(batch, isJournaled) {
    const removedKeys = batch.filter(([, value]) => value === null).map(([name]) => toKey(name));
    const updates = batch.filter(([, value]) => value !== null);

    if (isJournaled) await writeStored([[JOURNAL_NAME, Object.fromEntries(batch)]]);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    if (updates.length > 0) await writeStored(updates);
    if (isJournaled) await storage.multiRemove([toKey(JOURNAL_NAME)]);
  }

  function setFailureCount(count) {
    const wasFailing = failureCount >= FAILURES_BEFORE_WARNING;
    const isFailing = count >= FAILURES_BEFORE_WARNING;
    failureCount = count;
    if (isFailing !== wasFailing) onFailingChange(isFailing);
  }

  /** One batch is in flight at a time, so writes land in order; changes made meanwhile join the next batch. */
  async function flushPending() {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    try {
      while (pending.size > 0) {
        const batch = [...pending];
        await writeBatch(batch, isJournalNeeded);
        for (const [name, value] of batch) if (pending.get(name) === value) pending.delete(name);
      }
      isJournalNeeded = false;
      setFailureCount(0);
    } catch {
      retryTimer = setTimeout(flushPending, RETRY_DELAYS_MS[failureCount] ?? RETRY_DELAYS_MS.at(-1));
      setFailureCount(failureCount + 1);
    } finally {
      isFlushing = false;
    }
  }

  /** With `isAtomic`, the next start sees all of `valuesByName` or none of it. */
  function writeRecords(valuesByName, { isAtomic = false } = {}) {
    for (const [name, value] of Object.entries(valuesByName)) pending.set(name, value);
    isJournalNeeded ||= isAtomic;
    return flushPending();
  }

  /** Rejects when storage does, so a failed read is never mistaken for an absent record. */
  async function readRecords(names) {
    // A pending value may be stored, and leave `pending`, after the read has already seen the older one.
    const pendingBeforeRead = Object.fromEntries(pending);
    const values = { ...(await readStored(names)), ...pendingBeforeRead, ...Object.fromEntries(pending) };
    return Object.fromEntries(names.map((name) => [name, values[name]]));
  }

  return {
    writeRecords,
    readRecords,

    /** Reads like readRecords, and completes an atomic write that the previous run left unfinished. */
    async openRecords(names) {
      const { [JOURNAL_NAME]: journal, ...values } = await readStored([JOURNAL_NAME, ...names]);
      if (journal === null || typeof journal !== 'object' || Array.isArray(journal)) return values;
      writeRecords(journal, { isAtomic: true });
      return { ...values, ...journal };
    },

    async listRecordNames() {
      const pendingBeforeRead = new Map(pending);
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const names = new Set([
        ...keys.map((key) => key.slice(KEY_PREFIX.length)),
        ...pendingBeforeRead.keys(),
      ]);
      return [...names].filter((name) => pendingBeforeRead.get(name) !== null);
    },

    /** An atomic write that is durable once this resolves. If it rejects, nothing has changed. */
    async commitRecords(valuesByName) {
      await writeStored([[JOURNAL_NAME, { ...Object.fromEntries(pending), ...valuesByName }]]);
      await writeRecords(valuesByName, { isAtomic: true });
    },

    cancelRetry: () => clearTimeout(retryTimer),
  };
}
