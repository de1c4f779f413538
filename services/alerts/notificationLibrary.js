import { Platform } from 'react-native';
import { CHANNEL_IDS, PRAYER_ALERT_KINDS } from '../../constants/alerts';
import { createResource } from '../../constants/resource';
import { translate } from '../../locales/translate';
import { parseTime } from '../../utils/dates';

// What the three notification services share. docs/reminders.md lists the native behaviour relied on here.

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** expo-notifications has no scheduler on the web. */
export const isSchedulingSupported = () => Platform.OS !== 'web';

function createChannel(library, channelId) {
  return library.setNotificationChannelAsync(channelId, {
    name: translate(`notifications.channels.${channelId}`),
    importance: library.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

const libraryResource = createResource(async () => {
  const library = await import('expo-notifications');
  library.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  if (Platform.OS === 'android') await Promise.all(CHANNEL_IDS.map((id) => createChannel(library, id)));
  return library;
});

/** Resolves to expo-notifications, with the foreground handler set and the Android channels created. */
export const loadLibrary = libraryResource.load;

function createTrigger({ timestamp, time, weekday }, { DATE, DAILY, WEEKLY }) {
  if (timestamp !== undefined) return { type: DATE, date: timestamp };

  const minutes = parseTime(time);
  const clockTime = { hour: Math.floor(minutes / 60), minute: minutes % 60 };
  // The library numbers weekdays from Sunday = 1, and utils/dates from Sunday = 0.
  return weekday === undefined
    ? { type: DAILY, ...clockTime }
    : { type: WEEKLY, weekday: weekday + 1, ...clockTime };
}

/** Both platforms replace a pending notification that has the same `id`. */
export async function scheduleNotification({ id, kind, title, body, ...timing }) {
  const library = await loadLibrary();
  const isPrayer = PRAYER_ALERT_KINDS.includes(kind);
  // iOS reports a pending date trigger as an interval, so the timestamp travels in `data`.
  const data = { kind, ...timing };

  await library.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true, interruptionLevel: isPrayer ? 'timeSensitive' : 'active' },
    trigger: {
      ...createTrigger(timing, library.SchedulableTriggerInputTypes),
      // The renewal keeps prayer alerts coming, so it must arrive even with the reminders channel disabled.
      channelId: isPrayer || kind === 'renewal' ? 'prayers' : 'reminders',
    },
  });
}

export async function cancelNotification(id) {
  const library = await loadLibrary();
  await library.cancelScheduledNotificationAsync(id);
}

/**
 * Calls `handler(kind)` once for each tap on a notification whose id starts with `idPrefix`, including the tap
 * that launched the app. Returns the unsubscribe function.
 */
export function subscribeToTaps(idPrefix, handler) {
  let isSubscribed = true;
  let subscription;

  // Native code stores a response before it emits the event. Reading only the stored one, and clearing it,
  // handles a tap once even if it arrives both ways.
  function consumeLastTap(library) {
    const request = library.getLastNotificationResponse()?.notification.request;
    if (!request?.identifier.startsWith(idPrefix)) return;
    library.clearLastNotificationResponse();
    handler(request.content.data.kind);
  }

  function startListening(library) {
    if (!isSubscribed) return;
    subscription = library.addNotificationResponseReceivedListener(() => consumeLastTap(library));
    consumeLastTap(library);
  }

  // The notification sync loads the library too, and reports a failure to the user.
  if (isSchedulingSupported()) loadLibrary().then(startListening, () => {});
  return () => {
    isSubscribed = false;
    subscription?.remove();
  };
}
