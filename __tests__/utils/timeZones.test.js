import { getZone, isKnownTimeZone } from '../../utils/timeZones';

test.each([
  ['Africa/Casablanca', '2026-08-01', 60],
  ['Africa/Casablanca', '2027-08-01', 0],
  ['Africa/Cairo', '2027-04-29T21:59Z', 120],
  ['Africa/Cairo', '2027-04-29T22:00Z', 180],
  ['America/Toronto', '2027-01-07', -300],
  ['Asia/Kathmandu', '2027-01-07', 345],
  ['Europe/London', '2059-07-01', 60],
])('%s at %s is %d minutes east of UTC', (name, isoTime, expectedMinutes) => {
  expect(getZone(name).getUtcOffset(Date.parse(isoTime))).toBe(expectedMinutes);
});

test.each(['Asia/Kuwait', 'Asia/Calcutta', 'GMT'])('the linked name %s is known', (name) => {
  expect(isKnownTimeZone(name)).toBe(true);
});

test.each(['', 'GMT+03:00', 'constructor', '__proto__'])('%j is not a known zone', (name) => {
  expect(isKnownTimeZone(name)).toBe(false);
});
