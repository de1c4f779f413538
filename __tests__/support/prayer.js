import * as fc from 'fast-check';
import {
  ASR_RULES,
  MAX_ADJUSTMENT_MINUTES,
  METHOD_IDS,
  NO_ADJUSTMENTS,
  TIME_NAMES,
} from '../../constants/prayerMethods';
import { CAIRO_LOCATION } from '../../dev/seeds';
import { addDays, getZonedTime } from '../../utils/dates';
import { createPrayerConfig } from '../../utils/prayer/config';
import { getZone } from '../../utils/timeZones';

const createCity = (name, lat, lon, tz, country) => ({ name, lat, lon, tz, country, source: 'manual' });

export const CAIRO = CAIRO_LOCATION;
export const CAIRO_FIX = { ...CAIRO, name: 'موقعي', source: 'gps', country: 'EG' };
export const AMMAN = createCity('عمّان', 31.95, 35.94, 'Asia/Amman', 'JO');
export const BRUSSELS = createCity('بروكسل', 50.85, 4.35, 'Europe/Brussels', 'BE');
export const MAKKAH = createCity('مكة المكرمة', 21.4266, 39.8256, 'Asia/Riyadh', 'SA');
export const TORONTO = createCity('تورونتو', 43.65, -79.38, 'America/Toronto', 'CA');
export const TROMSO = createCity('ترومسو', 69.65, 18.96, 'Europe/Oslo', 'NO');

/** The prayer configuration of `location`, with `settings` laid over the defaults. */
export function createConfig(location, { adjustments, ...settings } = {}) {
  return createPrayerConfig(location, {
    method: 'auto',
    asr: 'auto',
    ramadanIsha: true,
    ...settings,
    adjustments: { ...NO_ADJUSTMENTS, ...adjustments },
  });
}

export const getLocalTime = (timestamp, { tz }) => getZonedTime(timestamp, getZone(tz));

// fc.double favours values near zero, so coordinates are drawn as hundredths of a degree.
const createDegreesArbitrary = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
const minutesArbitrary = fc.integer({ min: -MAX_ADJUSTMENT_MINUTES, max: MAX_ADJUSTMENT_MINUTES });

export const dateArbitrary = fc.nat(44 * 365).map((dayCount) => addDays('2016-01-01', dayCount));

/** Any position, in a zone that need not suit it. Two thirds of them lie near a polar circle. */
export const configArbitrary = fc.record({
  lat: fc.oneof(
    createDegreesArbitrary(-90, 90),
    createDegreesArbitrary(60, 70),
    createDegreesArbitrary(-70, -60),
  ),
  lon: createDegreesArbitrary(-180, 180),
  tz: fc.constantFrom('Pacific/Pago_Pago', 'America/Toronto', 'UTC', 'Asia/Kathmandu', 'Pacific/Kiritimati'),
  method: fc.constantFrom(...METHOD_IDS),
  asr: fc.constantFrom(...ASR_RULES),
  ramadanIsha: fc.boolean(),
  adjustments: fc.oneof(
    fc.constant(NO_ADJUSTMENTS),
    fc.record(Object.fromEntries(TIME_NAMES.map((name) => [name, minutesArbitrary]))),
  ),
});
