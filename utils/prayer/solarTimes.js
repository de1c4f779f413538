import { CalculationParameters, Coordinates, Madhab, PrayerTimes, Rounding } from 'adhan';
import { PRAYER_METHODS, TIME_NAMES } from '../../constants/prayerMethods';
import { addDays, countDaysBetween, getZonedDate, parseDate } from '../dates';
import { getZone } from '../timeZones';

/** The sun rises and sets on every day of the year at this latitude. */
const POLAR_SUBSTITUTE_LATITUDE = 65;

/** adhan's high-latitude rules also clamp times whose angle is reached. NaN portions disable them. */
class AngleOnlyParameters extends CalculationParameters {
  nightPortions() {
    return { fajr: NaN, isha: NaN };
  }
}

function runAdhan({ lat, lon, method, asr }, date) {
  const { fajrAngle, ishaAngle = 0, ishaMinutes = 0 } = PRAYER_METHODS[method];
  // adhan's named methods add a minute to Dhuhr, so the parameters are built from the angles.
  const parameters = new AngleOnlyParameters('Other', fajrAngle, ishaAngle, ishaMinutes);
  parameters.madhab = asr === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.rounding = Rounding.None;

  // adhan reads only the device-local year, month and day of this Date.
  const { year, month, day } = parseDate(date);
  const times = new PrayerTimes(new Coordinates(lat, lon), new Date(year, month - 1, day, 12), parameters);
  return Object.fromEntries(TIME_NAMES.map((name) => [name, times[name].getTime()]));
}

/** Returns the six timestamps around the solar noon that falls on `date` in the zone. Unreached ones are NaN. */
function computeAngleTimes(config, date) {
  const times = runAdhan(config, date);
  const shiftDays = countDaysBetween(getZonedDate(times.dhuhr, getZone(config.tz)), date);
  return shiftDays === 0 ? times : runAdhan(config, addDays(date, shiftDays));
}

function hasOrdinaryDaylight({ sunrise, dhuhr, asr, maghrib }) {
  return sunrise < dhuhr && dhuhr < asr && asr < maghrib;
}

/**
 * Returns `{ times, estimatedNames }`: the unrounded timestamps, before any offsets, and the names of
 * those that come from the one-seventh rule or the substitute latitude.
 */
export function computeSolarTimes(config, date) {
  const days = [-1, 0, 1].map((dayOffset) => computeAngleTimes(config, addDays(date, dayOffset)));
  if (Math.abs(config.lat) > POLAR_SUBSTITUTE_LATITUDE && !days.every(hasOrdinaryDaylight)) {
    const lat = Math.sign(config.lat) * POLAR_SUBSTITUTE_LATITUDE;
    return { times: computeSolarTimes({ ...config, lat }, date).times, estimatedNames: TIME_NAMES };
  }

  const [previousDay, times, nextDay] = days;
  const previousNightMs = times.sunrise - previousDay.maghrib;
  const nextNightMs = nextDay.sunrise - times.maghrib;
  // Both comparisons are false for NaN.
  const isFajrReached = times.sunrise - times.fajr < previousNightMs / 2 && times.fajr < times.sunrise;
  const isIshaReached = times.isha - times.maghrib < nextNightMs / 2 && times.isha > times.maghrib;

  const estimates = {};
  if (!isFajrReached) estimates.fajr = times.sunrise - previousNightMs / 7;
  if (!isIshaReached) estimates.isha = times.maghrib + nextNightMs / 7;
  return { times: { ...times, ...estimates }, estimatedNames: Object.keys(estimates) };
}
