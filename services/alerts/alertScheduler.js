import {
  cancelNotification,
  loadLibrary,
  scheduleNotification,
  subscribeToTaps,
} from './notificationLibrary';

const ID_PREFIX = 'alert:';

/** Schedules every notification other than the two fixed-time daily reminders. */
export const alertScheduler = {
  /**
   * `alert` is `{ id, kind, title, body }` plus either `timestamp`, to fire once, or `time` ("HH:mm" on the
   * phone's clock) and an optional `weekday`, to repeat. Replaces the pending alert that has the same `id`.
   */
  schedule: (alert) => scheduleNotification({ ...alert, id: ID_PREFIX + alert.id }),

  cancel: (id) => cancelNotification(ID_PREFIX + id),

  /** Resolves to a list of `{ id, timestamp }`. A repeating alert has no `timestamp`. */
  async listPending() {
    const library = await loadLibrary();
    const requests = await library.getAllScheduledNotificationsAsync();
    return requests
      .filter(({ identifier }) => identifier.startsWith(ID_PREFIX))
      .map(({ identifier, content }) => ({
        id: identifier.slice(ID_PREFIX.length),
        timestamp: content.data.timestamp,
      }));
  },

  /** Calls `handler(kind)` once for each tap, also one that launched the app. Returns the unsubscribe function. */
  onOpen: (handler) => subscribeToTaps(ID_PREFIX, handler),
};
