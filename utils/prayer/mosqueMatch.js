import {
  ASR_RULES,
  MAX_ADJUSTMENT_MINUTES,
  METHOD_IDS,
  NO_ADJUSTMENTS,
  OBLIGATORY_PRAYERS,
} from '../../constants/prayerMethods';
import { getZonedTime, MINUTES_PER_DAY, parseTime } from '../dates';
import { sumNumbers } from '../numbers';
import { getZone } from '../timeZones';
import { listPrayerEvents } from './timeline';

/** Returns the "HH:mm" of the five prayers of `date`, by name. */
export function getAdhanTimes(config, date) {
  const zone = getZone(config.tz);
  return Object.fromEntries(
    listPrayerEvents(config, date).map(({ name, timestamp }) => [name, getZonedTime(timestamp, zone)]),
  );
}

/** Returns `endTime - startTime` the shorter way round the clock, so 23:55 to 00:05 is 10. */
function countMinutesBetween(startTime, endTime) {
  const minutes = parseTime(endTime) - parseTime(startTime);
  return minutes - Math.round(minutes / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

function evaluateCandidate(config, date, mosqueTimes) {
  const times = getAdhanTimes({ ...config, adjustments: NO_ADJUSTMENTS }, date);
  const adjustments = { ...NO_ADJUSTMENTS };
  for (const name of OBLIGATORY_PRAYERS)
    adjustments[name] = countMinutesBetween(times[name], mosqueTimes[name]);

  return {
    match: { method: config.method, asr: config.asr, adjustments },
    unmatchedNames: OBLIGATORY_PRAYERS.filter((name) => Math.abs(adjustments[name]) > MAX_ADJUSTMENT_MINUTES),
    totalMinutes: sumNumbers(Object.values(adjustments).map(Math.abs)),
  };
}

/**
 * `mosqueTimes` has the form of getAdhanTimes. Returns `{ match: { method, asr, adjustments } }`, the settings
 * that reproduce them with the fewest added minutes. If no method is within MAX_ADJUSTMENT_MINUTES of all five,
 * returns `{ unmatchedNames }`, the prayers that the nearest method misses.
 */
export function findMosqueMatch(config, date, mosqueTimes) {
  // The sort is stable, so listing the current method first makes it win a tie.
  const [{ match, unmatchedNames }] = [...new Set([config.method, ...METHOD_IDS])]
    .flatMap((method) =>
      ASR_RULES.map((asr) => evaluateCandidate({ ...config, method, asr }, date, mosqueTimes)),
    )
    .sort(
      (first, second) =>
        first.unmatchedNames.length - second.unmatchedNames.length ||
        first.totalMinutes - second.totalMinutes,
    );
  return unmatchedNames.length === 0 ? { match } : { unmatchedNames };
}
