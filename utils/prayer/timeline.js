import { OBLIGATORY_PRAYERS } from '../../constants/prayerMethods';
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
  return OBLIGATORY_PRAYERS.map((name) => ({
    name,
    date,
    timestamp: times[name],
    isEstimate: estimatedNames.includes(name),
  }));
});

function findLastFajrDate(config, now) {
  let date = getLocationDate(config, now);
  while (getPrayerDay(config, date).times.fajr > now) date = addDays(date, -1);
  while (getPrayerDay(config, addDays(date, 1)).times.fajr <= now) date = addDays(date, 1);
  return date;
}

/** Returns `{ current, next }`: the last prayer that has begun at `now`, and the one after it. */
export function findPrayerPeriod(config, now) {
  const date = findLastFajrDate(config, now);
  const events = [...listPrayerEvents(config, date), ...listPrayerEvents(config, addDays(date, 1))];
  const nextIndex = events.findIndex((event) => event.timestamp > now);
  return { current: events[nextIndex - 1], next: events[nextIndex] };
}

/** Returns the adhkar category that is due during the period of `prayerName`, if any. */
export function getDueCategory(prayerName) {
  return CATEGORY_BY_CURRENT_PRAYER[prayerName];
}
