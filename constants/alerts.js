/** The adhkar sets that have a daily reminder, with the prayer that each can follow instead. */
export const PRAYER_BY_REMINDER_KIND = { morning: 'fajr', evening: 'asr' };
export const REMINDER_KINDS = Object.keys(PRAYER_BY_REMINDER_KIND);

/** The alert at a prayer's time, and the one some minutes before it. */
export const PRAYER_ALERT_KINDS = ['prayer', 'lead'];

/** Android's notification channels. */
export const CHANNEL_IDS = ['reminders', 'prayers'];

/** Every kind of notification, with the link that a tap on it opens. */
export const PATH_BY_NOTIFICATION_KIND = {
  morning: '/adhkar/morning',
  evening: '/adhkar/evening',
  bedtime: '/adhkar/bedtime',
  kahf: '/quran/kahf',
  reading: '/quran/full',
  prayer: '/prayer',
  lead: '/prayer',
  renewal: '/',
};

export const ICON_BY_NOTIFICATION_KIND = {
  morning: 'sunrise',
  evening: 'sunset',
  bedtime: 'moon',
  kahf: 'calendar',
  reading: 'book-open',
};

/** Delay between the adhan and a reminder that follows it, which leaves time to pray. */
export const FOLLOW_DELAY_MINUTES = 30;

export const DEFAULT_LEAD_MINUTES = 10;
export const LEAD_STEP_MINUTES = 5;
export const MAX_LEAD_MINUTES = 60;

/** iOS keeps at most this many pending notifications for an app. */
export const MAX_PENDING_NOTIFICATIONS = 64;

/** The first sync waits this long, so that it does not compete with drawing the first screen. */
export const STARTUP_SYNC_DELAY_MS = 500;
