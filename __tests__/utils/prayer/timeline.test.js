import * as fc from 'fast-check';
import { DAY_MS } from '../../../utils/dates';
import { findPrayerPeriod } from '../../../utils/prayer/timeline';
import { BRUSSELS, CAIRO, configArbitrary, createConfig, dateArbitrary } from '../../support/prayer';

const findPeriod = (location, isoTime) => findPrayerPeriod(createConfig(location), Date.parse(isoTime));

test('any moment at any place lies between the current and the next prayer', () => {
  fc.assert(
    fc.property(configArbitrary, dateArbitrary, fc.nat(DAY_MS), (config, date, offsetMs) => {
      const now = Date.parse(date) + offsetMs;
      const { current, next } = findPrayerPeriod(config, now);
      expect(current.timestamp).toBeLessThanOrEqual(now);
      expect(next.timestamp).toBeGreaterThan(now);
      expect(next.timestamp - current.timestamp).toBeLessThan(DAY_MS);
    }),
  );
});

test('a prayer becomes current at its first millisecond', () => {
  expect(findPeriod(CAIRO, '2027-01-07T17:10:59.999+02:00').current.name).toBe('asr');
  expect(findPeriod(CAIRO, '2027-01-07T17:11:00+02:00').current.name).toBe('maghrib');
});

test('sunrise is never the next prayer', () => {
  expect(findPeriod(CAIRO, '2027-01-07T06:00+02:00').next.name).toBe('dhuhr');
});

test('an Isha after midnight belongs to the day before', () => {
  expect(findPeriod(BRUSSELS, '2027-05-21T00:10+02:00').next).toMatchObject({
    name: 'isha',
    date: '2027-05-20',
    timestamp: Date.parse('2027-05-21T00:21+02:00'),
  });
});
