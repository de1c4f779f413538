import * as fc from 'fast-check';
import { NO_ADJUSTMENTS } from '../../../constants/prayerMethods';
import { findMosqueMatch, getAdhanTimes } from '../../../utils/prayer/mosqueMatch';
import { BRUSSELS, CAIRO, configArbitrary, createConfig, dateArbitrary } from '../../support/prayer';

const DATE = '2027-01-07';

function matchSettings(location, mosqueSettings, date = DATE) {
  const mosqueTimes = getAdhanTimes(createConfig(location, mosqueSettings), date);
  return findMosqueMatch(createConfig(location), date, mosqueTimes).match;
}

test.each([
  { method: 'isna', asr: 'standard' },
  { method: 'turkey', asr: 'hanafi' },
  { method: 'umm_al_qura', asr: 'standard' },
])('recognizes the times of $method with the $asr Asr', (settings) => {
  expect(matchSettings(CAIRO, settings)).toEqual({ ...settings, adjustments: NO_ADJUSTMENTS });
});

test('keeps the current method when another gives the same times', () => {
  expect(matchSettings({ ...CAIRO, country: 'MY' }, { method: 'karachi' }).method).toBe('malaysia');
});

test('measures a difference across midnight the short way', () => {
  const settings = { adjustments: { isha: 9 } };
  expect(getAdhanTimes(createConfig(BRUSSELS), '2027-05-14').isha).toMatch(/^23/);
  expect(getAdhanTimes(createConfig(BRUSSELS, settings), '2027-05-14').isha).toMatch(/^00/);
  expect(Math.abs(matchSettings(BRUSSELS, settings, '2027-05-14').adjustments.isha)).toBeLessThanOrEqual(9);
});

test('names the prayers that no method comes within 30 minutes of', () => {
  const config = createConfig(CAIRO);
  const mosqueTimes = { ...getAdhanTimes(config, DATE), dhuhr: '13:00', maghrib: '05:11' };
  expect(findMosqueMatch(config, DATE, mosqueTimes)).toEqual({ unmatchedNames: ['dhuhr', 'maghrib'] });
});

test('a match reproduces the entered times exactly', () => {
  const config = createConfig(CAIRO);
  fc.assert(
    fc.property(configArbitrary, dateArbitrary, ({ method, asr, adjustments }, date) => {
      const mosqueTimes = getAdhanTimes(createConfig(CAIRO, { method, asr, adjustments }), date);
      const { match } = findMosqueMatch(config, date, mosqueTimes);
      expect(getAdhanTimes(createConfig(CAIRO, match), date)).toEqual(mosqueTimes);
    }),
    { numRuns: 15 },
  );
});
