import { getWeekday, getZonedDate, getZonedTimestamp, listDates } from '../../utils/dates';

const STORAGE_KEY = 'stand-in:notifications';
const MAX_DELIVERED_COUNT = 100;

const INITIAL_STATE = {
  permission: 'undetermined',
  /** What the user answers to the system's permission dialog. */
  permissionAnswer: 'granted',
  hasAlarmSettings: false,
  disabledChannelIds: [],
  isFailing: false,
  /** Each is an alert, as alertScheduler takes one, plus `source` ("reminder" or "alert") and `dueAt`. */
  pending: [],
  delivered: [],
  /** `{ source, kind }` of the tap that the app has not handled yet. */
  lastTap: null,
  lastOpenedPage: null,
};

function getDueTimestamp({ timestamp, time, weekday }, clock) {
  if (timestamp !== undefined) return timestamp;
  const now = clock.now();
  return listDates(getZonedDate(now, clock), 8)
    .filter((date) => weekday === undefined || getWeekday(date) === weekday)
    .map((date) => getZonedTimestamp(date, time, clock))
    .find((candidate) => candidate > now);
}

/**
 * Simulates the phone's notification system. The state lives in memory and is mirrored to `storage`, which is
 * never awaited, so storage that fails or hangs affects nothing else.
 */
export function createNotificationCenter({ storage, clock }) {
  const listeners = new Set();
  const tapListeners = new Set();
  let state = INITIAL_STATE;

  function updateState(changes) {
    state = { ...state, ...changes };
    storage.multiSet([[STORAGE_KEY, JSON.stringify(state)]]).catch(() => {});
    listeners.forEach((listener) => listener());
  }

  async function loadState() {
    const [[, text]] = await storage.multiGet([STORAGE_KEY]);
    if (text && state === INITIAL_STATE) updateState(JSON.parse(text));
  }

  const listOtherEntries = (id) => state.pending.filter((entry) => entry.id !== id);
  // As on Android, the next occurrence is fixed on scheduling and does not follow a later change of zone.
  const addDueTimestamp = (entry) => ({ ...entry, dueAt: getDueTimestamp(entry, clock) });

  function deliverDueEntries() {
    const due = state.pending.filter(({ dueAt }) => dueAt <= clock.now());
    if (due.length === 0) return;

    due.sort((first, second) => first.dueAt - second.dueAt);
    const repeating = due.filter(({ time }) => time).map(addDueTimestamp);
    updateState({
      pending: [...state.pending.filter((entry) => !due.includes(entry)), ...repeating],
      delivered: [...state.delivered, ...due].slice(-MAX_DELIVERED_COUNT),
    });
  }

  /** Stores a tap for the next launch to find, as when a notification starts the app. */
  function storeTap(notification) {
    updateState({
      lastTap: { source: notification.source, kind: notification.kind },
      delivered: state.delivered.filter((entry) => entry !== notification),
    });
  }

  loadState().catch(() => {});
  clock.subscribe(deliverDueEntries);

  return {
    getState: () => state,
    updateState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    addEntry(entry) {
      if (state.isFailing) throw new Error(`Scheduling "${entry.id}" failed because isFailing is set.`);
      // iOS rejects a date trigger that is not in the future.
      if (entry.timestamp <= clock.now()) throw new Error(`The timestamp of "${entry.id}" is in the past.`);
      updateState({ pending: [...listOtherEntries(entry.id), addDueTimestamp(entry)] });
    },
    removeEntry(id) {
      const pending = listOtherEntries(id);
      if (pending.length < state.pending.length) updateState({ pending });
    },

    storeTap,
    tapNotification(notification) {
      storeTap(notification);
      tapListeners.forEach((listener) => listener());
    },
    subscribeToTaps(source, handler) {
      function consumeLastTap() {
        const { lastTap } = state;
        if (lastTap?.source !== source || !tapListeners.has(consumeLastTap)) return;
        updateState({ lastTap: null });
        handler(lastTap.kind);
      }
      tapListeners.add(consumeLastTap);
      queueMicrotask(consumeLastTap);
      return () => tapListeners.delete(consumeLastTap);
    },
  };
}
