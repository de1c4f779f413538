import * as fc from 'fast-check';
import { TIME_NAMES } from '../../../constants/prayerMethods';
import { addDays, listDates, MINUTE_MS } from '../../../utils/dates';
import { getNightTimes, getPrayerDay } from '../../../utils/prayer/prayerDay';
import { computeSolarTimes } from '../../../utils/prayer/solarTimes';
import {
  BRUSSELS,
  CAIRO,
  configArbitrary,
  createConfig,
  dateArbitrary,
  getLocalTime,
  MAKKAH,
  TORONTO,
  TROMSO,
} from '../../support/prayer';

function expectAscending(timestamps) {
  timestamps.slice(1).forEach((timestamp, index) => expect(timestamp).toBeGreaterThan(timestamps[index]));
}

function expectOrderedDay(config, date) {
  const { times } = getPrayerDay(config, date);
  const nextFajr = getPrayerDay(config, addDays(date, 1)).times.fajr;
  expectAscending([...TIME_NAMES.map((name) => times[name]), nextFajr]);
}

function getIshaDelayMinutes(config, date) {
  const { maghrib, isha } = getPrayerDay(config, date).times;
  return (isha - maghrib) / MINUTE_MS;
}

describe('the six times and the next Fajr ascend', () => {
  test('at any place and date, with any method and adjustments', () => {
    fc.assert(fc.property(configArbitrary, dateArbitrary, expectOrderedDay), { numRuns: 500 });
  });

  test('on every day of a year that enters polar day and polar night', () => {
    const config = createConfig(TROMSO, { method: 'umm_al_qura', asr: 'hanafi' });
    for (const date of listDates('2027-01-01', 365)) expectOrderedDay(config, date);
  });

  test('when adjustments exceed the length of the night', () => {
    const adjustments = { fajr: -30, sunrise: -30, maghrib: 30, isha: 30 };
    expectOrderedDay(createConfig({ ...TROMSO, lat: 65.7 }, { method: 'turkey', adjustments }), '2027-06-21');
  });
});

describe('rounding', () => {
  const config = createConfig(CAIRO);
  const getRoundingMs = (name, date) =>
    getPrayerDay(config, date).times[name] - computeSolarTimes(config, date).times[name];

  test('gives whole minutes everywhere', () => {
    fc.assert(
      fc.property(configArbitrary, dateArbitrary, (anyConfig, date) =>
        Object.values(getPrayerDay(anyConfig, date).times).every((timestamp) => timestamp % MINUTE_MS === 0),
      ),
    );
  });

  test('never puts Maghrib before sunset', () => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        expect(getRoundingMs('maghrib', date)).toBeGreaterThanOrEqual(0);
        expect(getRoundingMs('maghrib', date)).toBeLessThan(MINUTE_MS);
      }),
    );
  });

  test.each(['fajr', 'sunrise', 'dhuhr', 'asr', 'isha'])('takes %s to the nearest minute', (name) => {
    fc.assert(fc.property(dateArbitrary, (date) => Math.abs(getRoundingMs(name, date)) <= MINUTE_MS / 2));
  });
});

describe('added minutes', () => {
  function listShiftMinutes(baseSettings, settings) {
    const [baseTimes, times] = [baseSettings, settings].map(
      (entry) => getPrayerDay(createConfig(CAIRO, entry), '2027-01-07').times,
    );
    return TIME_NAMES.map((name) => (times[name] - baseTimes[name]) / MINUTE_MS);
  }

  test.each([
    ['turkey', 'mwl', [0, -7, 5, 4, 7, 0]],
    ['algeria', 'mwl', [0, 0, 0, 0, 3, 0]],
    ['jordan', 'karachi', [0, 0, 0, 0, 5, 0]],
    ['tunisia', 'karachi', [0, 0, 7, 0, 2, 0]],
    ['oman', 'karachi', [0, 0, 5, 5, 5, 0]],
    ['indonesia', 'singapore', [2, -4, 2, 2, 3, 2]],
  ])('%s differs from %s by %j', (method, baseMethod, expectedMinutes) => {
    expect(listShiftMinutes({ method: baseMethod }, { method })).toEqual(expectedMinutes);
  });

  test('an adjustment moves only its own time, even where Isha counts from Maghrib', () => {
    const settings = { method: 'umm_al_qura' };
    expect(listShiftMinutes(settings, { ...settings, adjustments: { fajr: -3, maghrib: 4 } })).toEqual([
      -3, 0, 0, 0, 4, 0,
    ]);
  });
});

describe('Isha as an interval', () => {
  test.each([
    ['the last day of Shaban', '2027-02-07', 90],
    ['1 Ramadan', '2027-02-08', 120],
    ['the last day of Ramadan', '2027-03-08', 120],
    ['1 Shawwal', '2027-03-09', 90],
  ])('Umm al-Qura on %s (%s) is %d minutes after Maghrib', (_, date, expectedMinutes) => {
    expect(getIshaDelayMinutes(createConfig(MAKKAH), date)).toBe(expectedMinutes);
  });

  test('stays at 90 minutes in Ramadan with ramadanIsha off', () => {
    expect(getIshaDelayMinutes(createConfig(MAKKAH, { ramadanIsha: false }), '2027-02-08')).toBe(90);
  });

  test("stays at 90 minutes in Ramadan with Qatar's method", () => {
    expect(getIshaDelayMinutes(createConfig(MAKKAH, { method: 'qatar' }), '2027-02-08')).toBe(90);
  });
});

describe('estimates', () => {
  const BAFFIN_ISLAND = { lat: 67.38, lon: -67.26, tz: 'America/Iqaluit' };

  test.each([
    ['polar day', TROMSO, '2027-06-21'],
    ['polar night', TROMSO, '2027-12-21'],
    ...listDates('2027-01-01', 10).map((date) => [`the short daylight of ${date}`, BAFFIN_ISLAND, date]),
  ])('%s has six ordered estimates', (_, location, date) => {
    const config = createConfig(location);
    expectOrderedDay(config, date);
    expect(getPrayerDay(config, date).estimatedNames).toEqual(TIME_NAMES);
  });

  test('an ordinary day above the polar circle has none', () => {
    expect(getPrayerDay(createConfig(TROMSO), '2027-03-01').estimatedNames).toEqual([]);
  });

  test('a time that was moved to keep the order is one', () => {
    const config = createConfig({ ...TROMSO, lat: 65 }, { adjustments: { dhuhr: 30, asr: -30 } });
    expect(getPrayerDay(config, '2027-12-21').estimatedNames).toEqual(['asr']);
  });
});

describe('getNightTimes', () => {
  test('divides the night from Maghrib at 17:11 to Fajr at 05:20', () => {
    const { middle, lastThird } = getNightTimes(createConfig(CAIRO), '2027-01-07');
    expect([getLocalTime(middle, CAIRO), getLocalTime(lastThird, CAIRO)]).toEqual(['23:16', '01:17']);
  });

  test('divides elapsed time on the night of a clock change', () => {
    // From 18:22 to 06:13 is 10 h 51 min on this night.
    expect(getLocalTime(getNightTimes(createConfig(TORONTO), '2027-03-13').middle, TORONTO)).toBe('23:48');
  });

  test.each([
    ['2027-06-21', true],
    ['2027-03-21', false],
  ])('in Brussels on %s has isEstimate %s', (date, isEstimate) => {
    expect(getNightTimes(createConfig(BRUSSELS), date).isEstimate).toBe(isEstimate);
  });
});
