import { PRAYER_BY_REMINDER_KIND } from '../../constants/alerts';
import { getZonedTime, parseTime } from '../dates';
import { getFollowingTimestamp } from './plan';

/** A wider gap means that the location is in a distant zone, not that the reminder is early. */
const MAX_EARLY_MINUTES = 6 * 60;

/**
 * Compares the fixed `time` of the reminder `kind` with its prayer in `prayerDay`. Returns the prayer's time and
 * the time of a reminder that follows it, both as "HH:mm" in `phoneZone`, and whether `time` precedes the prayer.
 */
export function compareWithPrayer({ kind, time }, prayerDay, phoneZone) {
  const timestamp = prayerDay.times[PRAYER_BY_REMINDER_KIND[kind]];
  const prayerTime = getZonedTime(timestamp, phoneZone);
  const earlyMinutes = parseTime(prayerTime) - parseTime(time);
  return {
    prayerTime,
    followingTime: getZonedTime(getFollowingTimestamp(timestamp), phoneZone),
    isBeforePrayer: earlyMinutes > 0 && earlyMinutes <= MAX_EARLY_MINUTES,
  };
}
