import { PRAYER_NAMES } from '../../constants/prayerMethods';
import { addDays, getZonedDate } from '../dates';
import { getZone } from '../timeZones';
import { memoizeByDate } from './memoizeByDate';
import { getPrayerDay } from './prayerDay';

// An event is `{ name, date, timestamp, isEstimate }`. `date` is the day whose table lists it, which for
// an Isha after midnight is the day before the timestamp's.

const CATEGORY_BY_CURRENT_PRAYER = { fajr: 'morning', asr: 'evening', maghrib: 'evening', isha: 'bedtime' };

export function getLocationDate(config, now) {
  return getZonedDate(now, getZone(config.tz));
}

export const listPrayerEvents = memoizeByDate((config, date) => {
  const { times, estimatedNames } = getPrayerDay(config, date);
  return PRAYER_NAMES.map((name) => ({
    name,
    date,
    timestamp: times[name],
    isEstimate: estimatedNames.includes(name),
  }));
});

/** Returns `{ current, next }`: the last prayer that has begun at `now`, and the one after it. */
export function findPrayerPeriod(config, now) {
  const today = getLocationDate(config, now);
  const events = [-1, 0, 1].flatMap((dayOffset) => listPrayerEvents(config, addDays(today, dayOffset)));
  const nextIndex = events.findIndex((event) => event.timestamp > now);
  return { current: events[nextIndex - 1], next: events[nextIndex] };
}

/** Returns the adhkar category that is due during the period of `prayerName`, if any. */
export function getDueCategory(prayerName) {
  return CATEGORY_BY_CURRENT_PRAYER[prayerName];
}
