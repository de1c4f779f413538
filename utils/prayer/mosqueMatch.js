import {
  ASR_RULES,
  MAX_ADJUSTMENT_MINUTES,
  METHOD_IDS,
  NO_ADJUSTMENTS,
  PRAYER_NAMES,
} from '../../constants/prayerMethods';
import { MINUTE_MS } from '../dates';
import { sumNumbers } from '../numbers';
import { getPrayerDay } from './prayerDay';

function evaluateCandidate(config, date, mosqueTimes) {
  const { times } = getPrayerDay({ ...config, adjustments: NO_ADJUSTMENTS }, date);
  const adjustments = { ...NO_ADJUSTMENTS };
  for (const name of PRAYER_NAMES) adjustments[name] = (mosqueTimes[name] - times[name]) / MINUTE_MS;

  const errors = Object.values(adjustments).map(Math.abs);
  return {
    match: { method: config.method, asr: config.asr, adjustments },
    maxError: Math.max(...errors),
    totalError: sumNumbers(errors),
  };
}

/**
 * Returns the `{ method, asr, adjustments }` that reproduces `mosqueTimes` (the five adhan timestamps of `date`)
 * with the fewest added minutes, or null if no method is within MAX_ADJUSTMENT_MINUTES of all five.
 */
export function findMosqueMatch(config, date, mosqueTimes) {
  // The sort is stable, so listing the current method first makes it win a tie.
  const candidates = [...new Set([config.method, ...METHOD_IDS])]
    .flatMap((method) =>
      ASR_RULES.map((asr) => evaluateCandidate({ ...config, method, asr }, date, mosqueTimes)),
    )
    .filter(({ maxError }) => maxError <= MAX_ADJUSTMENT_MINUTES)
    .sort((first, second) => first.totalError - second.totalError);
  return candidates[0]?.match ?? null;
}
