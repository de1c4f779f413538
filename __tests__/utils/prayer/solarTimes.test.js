import { TIME_NAMES } from '../../../constants/prayerMethods';
import { addDays, getZonedTimestamp, SECOND_MS } from '../../../utils/dates';
import { computeSolarTimes } from '../../../utils/prayer/solarTimes';
import { getZone } from '../../../utils/timeZones';
import REFERENCE_DAYS from '../../fixtures/prayer-times.json';

function getToleranceSeconds(name, lat) {
  if (name !== 'asr') return 11;
  return Math.abs(lat) > 50 ? 150 : 60;
}

function getExpectedTimestamp({ date, times, tz }, name) {
  const isAfterMidnight = name === 'isha' && times.isha < times.maghrib;
  const minuteStart = getZonedTimestamp(addDays(date, isAfterMidnight ? 1 : 0), times[name], getZone(tz));
  return minuteStart + Number(times[name].slice(-2)) * SECOND_MS;
}

describe.each(REFERENCE_DAYS)('$place on $date ($method, $asr)', (referenceDay) => {
  test('is within tolerance of the reference times', () => {
    const { times } = computeSolarTimes(referenceDay, referenceDay.date);
    for (const name of TIME_NAMES) {
      const errorSeconds = Math.abs(times[name] - getExpectedTimestamp(referenceDay, name)) / SECOND_MS;
      expect(errorSeconds).toBeLessThanOrEqual(getToleranceSeconds(name, referenceDay.lat));
    }
  });

  test('uses the one-seventh rule only where the reference does', () => {
    const expectedNames = referenceDay.note.match(/one-seventh rule for ([^;]+)/)?.[1].split(' and ') ?? [];
    expect(computeSolarTimes(referenceDay, referenceDay.date).estimatedNames).toEqual(expectedNames);
  });
});
