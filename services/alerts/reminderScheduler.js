import { translate } from '../../locales/translate';
import {
  cancelNotification,
  isSchedulingSupported,
  loadLibrary,
  scheduleNotification,
  subscribeToTaps,
} from './notificationLibrary';

const ID_PREFIX = 'reminder:';

/** ReminderScheduler. `kind` is "morning" or "evening". */
export const reminderScheduler = {
  /** Repeats daily at the "HH:mm" `time` on the phone's clock. Replaces the earlier entry of `kind`. */
  schedule: (kind, time) =>
    scheduleNotification({
      id: ID_PREFIX + kind,
      kind,
      title: translate(`notifications.${kind}.title`),
      body: translate(`notifications.${kind}.body`),
      time,
    }),

  cancel: (kind) => cancelNotification(ID_PREFIX + kind),

  /** Shows the system's dialog if it can still be shown. Resolves to "granted", "denied" or "unsupported". */
  async requestPermission() {
    if (!isSchedulingSupported()) return 'unsupported';
    const library = await loadLibrary();
    const { status } = await library.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return status === 'granted' ? 'granted' : 'denied';
  },

  /** Calls `handler(kind)` once for each tap, also one that launched the app. Returns the unsubscribe function. */
  onOpen: (handler) => subscribeToTaps(ID_PREFIX, handler),
};
