import { PRAYER_METHODS, TIME_NAMES } from '../../constants/prayerMethods';
import { addDays, MINUTE_MS } from '../dates';
import { getHijriDate, RAMADAN } from '../hijri';
import { clampNumber } from '../numbers';
import { memoizeByDate } from './memoizeByDate';
import { computeSolarTimes } from './solarTimes';

function roundToMinute(timestamp, round = Math.round) {
  return round(timestamp / MINUTE_MS) * MINUTE_MS;
}

/** Rounds the solar times, then adds the method's offsets and the user's adjustments. */
const getAdjustedDay = memoizeByDate((config, date) => {
  const method = PRAYER_METHODS[config.method];
  const solar = computeSolarTimes(config, date);

  const times = {};
  for (const name of TIME_NAMES) {
    // Maghrib rounds up, because it ends the fast.
    const timestamp = roundToMinute(solar.times[name], name === 'maghrib' ? Math.ceil : Math.round);
    times[name] = timestamp + (method.offsets?.[name] ?? 0) * MINUTE_MS;
  }

  const isRamadanIsha =
    solar.isIshaInterval &&
    'ramadanIshaMinutes' in method &&
    config.ramadanIsha &&
    getHijriDate(date)?.month === RAMADAN;
  if (solar.isIshaInterval) {
    // The interval counts from the rounded Maghrib, so the two times differ by exactly that much.
    times.isha = times.maghrib + (isRamadanIsha ? method.ramadanIshaMinutes : method.ishaMinutes) * MINUTE_MS;
  }

  for (const name of TIME_NAMES) times[name] += config.adjustments[name] * MINUTE_MS;
  return { times, estimatedNames: solar.estimatedNames, isRamadanIsha };
});

/** Added minutes can exceed the gaps of a very short day or night. This keeps neighbours a minute apart. */
function enforceOrder(times, nextDayTimes) {
  const clampFajr = ({ fajr, sunrise }) => Math.min(fajr, sunrise - MINUTE_MS);
  const latestIsha = clampFajr(nextDayTimes) - MINUTE_MS;

  const asr = Math.max(times.asr, times.dhuhr + MINUTE_MS);
  const maghrib = clampNumber(times.maghrib, asr + MINUTE_MS, latestIsha - MINUTE_MS);
  const isha = clampNumber(times.isha, maghrib + MINUTE_MS, latestIsha);
  return { ...times, fajr: clampFajr(times), asr, maghrib, isha };
}

/**
 * Returns `{ date, times, estimatedNames, isRamadanIsha }` for `date` in the location's zone. These whole-minute
 * timestamps are the only ones that screens and alerts use. They ascend strictly, up to the next day's Fajr.
 */
export const getPrayerDay = memoizeByDate((config, date) => {
  const day = getAdjustedDay(config, date);
  const times = enforceOrder(day.times, getAdjustedDay(config, addDays(date, 1)).times);
  const isClamped = (name) => times[name] !== day.times[name];
  return {
    date,
    times,
    estimatedNames: TIME_NAMES.filter((name) => day.estimatedNames.includes(name) || isClamped(name)),
    isRamadanIsha: day.isRamadanIsha && !isClamped('isha'),
  };
});

/** Divides the night that starts at the Maghrib of `date` and ends at the next Fajr. */
export function getNightTimes(config, date) {
  const day = getPrayerDay(config, date);
  const nextDay = getPrayerDay(config, addDays(date, 1));
  const nightMs = nextDay.times.fajr - day.times.maghrib;
  return {
    middle: roundToMinute(day.times.maghrib + nightMs / 2),
    lastThird: roundToMinute(day.times.maghrib + (nightMs * 2) / 3),
    isEstimate: day.estimatedNames.includes('maghrib') || nextDay.estimatedNames.includes('fajr'),
  };
}
