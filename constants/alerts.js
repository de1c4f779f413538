/** The adhkar sets that have a daily reminder, with the prayer that each can follow instead. */
export const PRAYER_BY_REMINDER_KIND = { morning: 'fajr', evening: 'asr' };
export const REMINDER_KINDS = Object.keys(PRAYER_BY_REMINDER_KIND);

/** Delay between the adhan and a reminder that follows it, which leaves time to pray. */
export const FOLLOW_DELAY_MINUTES = 30;
export const MAX_LEAD_MINUTES = 60;

/** iOS keeps at most this many pending notifications for an app. */
export const MAX_PENDING_NOTIFICATIONS = 64;
