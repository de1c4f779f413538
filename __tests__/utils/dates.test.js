import * as fc from 'fast-check';
import * as dates from '../../utils/dates';
import { getZone } from '../../utils/timeZones';

const TORONTO = getZone('America/Toronto');
const dateArbitrary = fc.nat(12_000).map((dayCount) => dates.addDays('2020-01-01', dayCount));

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '', null])('%p is not a valid date', (value) => {
  expect(dates.isValidDate(value)).toBe(false);
});

test('countDaysBetween is the inverse of addDays', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -999, max: 999 }), (date, dayCount) => {
      expect(dates.countDaysBetween(date, dates.addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test('February of a leap year has 29 dates', () => {
  expect(dates.listMonthDates('2028-02-10')).toEqual(dates.listDates('2028-02-01', 29));
});

test.each([
  ['2027-01-08', '2027-01-02'],
  ['2027-01-09', '2027-01-09'],
])('the week of %s starts on Saturday %s', (date, expectedStart) => {
  expect(dates.getWeekStart(date)).toBe(expectedStart);
});

test.each([
  [-1, '23:59'],
  [1440, '00:00'],
  [330, '05:30'],
])('%i minutes is the time %s', (minutes, expectedTime) => {
  expect(dates.toTime(minutes)).toBe(expectedTime);
});

test('a daytime timestamp converts back to its zoned date and time', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: 180, max: 1439 }).map(dates.toTime), (date, time) => {
      const timestamp = dates.getZonedTimestamp(date, time, TORONTO);
      expect([dates.getZonedDate(timestamp, TORONTO), dates.getZonedTime(timestamp, TORONTO)]).toEqual([
        date,
        time,
      ]);
    }),
  );
});

test('a time that a clock change skips moves forward', () => {
  expect(dates.getZonedTimestamp('2027-03-14', '02:30', TORONTO)).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

test('a time that a clock change repeats is its first occurrence', () => {
  expect(dates.getZonedTimestamp('2027-11-07', '01:30', TORONTO)).toBe(Date.parse('2027-11-07T01:30-04:00'));
});
