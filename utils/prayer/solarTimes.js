import { CalculationParameters, Coordinates, Madhab, PrayerTimes, Rounding } from 'adhan';
import { PRAYER_METHODS, TIME_NAMES } from '../../constants/prayerMethods';
import { addDays, countDaysBetween, DAY_MS, getZonedDate, MINUTE_MS, parseDate } from '../dates';
import { getZone } from '../timeZones';
import { memoizeByDate } from './memoizeByDate';

/** Every day of the year has ordinary daylight at this latitude. */
const POLAR_SUBSTITUTE_LATITUDE = 65;
/** On a shorter day the noon sun is within a degree of the horizon, where the Asr formula is unstable. */
const MIN_DAYLIGHT_MS = 180 * MINUTE_MS;
/** Any date within the bundled zone data. */
const REFERENCE_DATE = '2025-01-01';

/** adhan's high-latitude rules also clamp times whose angle is reached. NaN portions disable them. */
class AngleOnlyParameters extends CalculationParameters {
  nightPortions() {
    return { fajr: NaN, isha: NaN };
  }
}

/** Returns the six timestamps of the solar day `solarDate`. Those whose angle is not reached are NaN. */
const computeAngleTimes = memoizeByDate(({ lat, lon, method, asr }, solarDate) => {
  const { fajrAngle, ishaAngle = 0, ishaMinutes = 0 } = PRAYER_METHODS[method];
  // adhan's named methods add a minute to Dhuhr, so the parameters are built from the angles.
  const parameters = new AngleOnlyParameters('Other', fajrAngle, ishaAngle, ishaMinutes);
  parameters.madhab = asr === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.rounding = Rounding.None;

  // adhan reads only the device-local year, month and day of this Date.
  const { year, month, day } = parseDate(solarDate);
  const times = new PrayerTimes(new Coordinates(lat, lon), new Date(year, month - 1, day, 12), parameters);
  return Object.fromEntries(TIME_NAMES.map((name) => [name, times[name].getTime()]));
});

/**
 * The solar date is a day off the zone's where the zone lies across the date line (Apia). The difference is
 * measured on one fixed date, so that consecutive dates map to consecutive solar days in any zone.
 */
function getSolarDate(config, date) {
  const noonDate = getZonedDate(computeAngleTimes(config, REFERENCE_DATE).dhuhr, getZone(config.tz));
  return addDays(date, countDaysBetween(noonDate, REFERENCE_DATE));
}

function hasOrdinaryDaylight({ sunrise, dhuhr, asr, maghrib }) {
  const isOrdered = sunrise < dhuhr && dhuhr < asr && asr < maghrib;
  const hasNight = Math.max(dhuhr - sunrise, maghrib - dhuhr) < DAY_MS / 2;
  return isOrdered && hasNight && maghrib - sunrise >= MIN_DAYLIGHT_MS;
}

/**
 * Returns `times`, the unrounded timestamps before any offsets; `estimatedNames`, those that come from the
 * one-seventh rule or the substitute latitude; and `isIshaInterval`, true if Isha is a fixed time after Maghrib.
 */
export function computeSolarTimes(config, date) {
  const solarDate = getSolarDate(config, date);
  const days = [-1, 0, 1].map((dayOffset) => computeAngleTimes(config, addDays(solarDate, dayOffset)));
  if (Math.abs(config.lat) > POLAR_SUBSTITUTE_LATITUDE && !days.every(hasOrdinaryDaylight)) {
    const lat = Math.sign(config.lat) * POLAR_SUBSTITUTE_LATITUDE;
    return { ...computeSolarTimes({ ...config, lat }, date), estimatedNames: TIME_NAMES };
  }

  const [previousDay, times, nextDay] = days;
  const previousNightMs = times.sunrise - previousDay.maghrib;
  const nextNightMs = nextDay.sunrise - times.maghrib;
  const hasIshaInterval = 'ishaMinutes' in PRAYER_METHODS[config.method];
  // An angle is reached by the middle of the night or never. An interval holds up to the estimated Fajr.
  const maxIshaDelayMs = nextNightMs * (hasIshaInterval ? 6 / 7 : 1 / 2);
  // Both comparisons are false for NaN.
  const isFajrValid = times.sunrise - times.fajr < previousNightMs / 2 && times.fajr < times.sunrise;
  const isIshaValid = times.isha - times.maghrib < maxIshaDelayMs && times.isha > times.maghrib;

  const estimates = {};
  if (!isFajrValid) estimates.fajr = times.sunrise - previousNightMs / 7;
  if (!isIshaValid) estimates.isha = times.maghrib + nextNightMs / 7;
  return {
    times: { ...times, ...estimates },
    estimatedNames: Object.keys(estimates),
    isIshaInterval: hasIshaInterval && isIshaValid,
  };
}
