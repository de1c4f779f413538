import { PRAYER_METHODS, TIME_NAMES } from '../../constants/prayerMethods';
import { addDays, MINUTE_MS } from '../dates';
import { getHijriDate, RAMADAN } from '../hijri';
import { memoizeByDate } from './memoizeByDate';
import { computeSolarTimes } from './solarTimes';

/** Maghrib rounds up, because it ends the fast. */
function roundToMinute(name, timestamp) {
  const round = name === 'maghrib' ? Math.ceil : Math.round;
  return round(timestamp / MINUTE_MS) * MINUTE_MS;
}

const getRoundedDay = memoizeByDate((config, date) => {
  const method = PRAYER_METHODS[config.method];
  const solar = computeSolarTimes(config, date);

  const times = {};
  for (const name of TIME_NAMES) {
    times[name] = roundToMinute(name, solar.times[name]) + (method.offsets?.[name] ?? 0) * MINUTE_MS;
  }

  const hasIshaInterval = 'ishaMinutes' in method && !solar.estimatedNames.includes('isha');
  const isRamadanIsha =
    hasIshaInterval &&
    'ramadanIshaMinutes' in method &&
    config.ramadanIsha &&
    getHijriDate(date)?.month === RAMADAN;
  if (hasIshaInterval) {
    // The interval counts from the displayed Maghrib, so the two displayed times differ by exactly that much.
    times.isha = times.maghrib + (isRamadanIsha ? method.ramadanIshaMinutes : method.ishaMinutes) * MINUTE_MS;
  }

  let previousTimestamp = -Infinity;
  for (const name of TIME_NAMES) {
    times[name] = Math.max(times[name] + config.adjustments[name] * MINUTE_MS, previousTimestamp + MINUTE_MS);
    previousTimestamp = times[name];
  }
  return { date, times, estimatedNames: solar.estimatedNames, isRamadanIsha };
});

/**
 * Returns `{ date, times, estimatedNames, isRamadanIsha }` for `date` in the location's zone. These whole-minute
 * timestamps are the only ones that screens and alerts use. They ascend strictly, up to the next day's Fajr.
 */
export const getPrayerDay = memoizeByDate((config, date) => {
  const day = getRoundedDay(config, date);
  const times = { ...day.times };

  let nextTimestamp = getRoundedDay(config, addDays(date, 1)).times.fajr;
  for (const name of ['isha', 'maghrib']) {
    times[name] = Math.min(times[name], nextTimestamp - MINUTE_MS);
    nextTimestamp = times[name];
  }
  return { ...day, times };
});

/** Divides the night that starts at the Maghrib of `date` and ends at the next Fajr. */
export function getNightTimes(config, date) {
  const { maghrib } = getPrayerDay(config, date).times;
  const nightMs = getPrayerDay(config, addDays(date, 1)).times.fajr - maghrib;
  return {
    midnight: roundToMinute('midnight', maghrib + nightMs / 2),
    lastThird: roundToMinute('lastThird', maghrib + (nightMs * 2) / 3),
  };
}
