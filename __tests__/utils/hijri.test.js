import * as fc from 'fast-check';
import { getHijriDate, listHijriMonthDates } from '../../utils/hijri';
import { dateArbitrary } from '../support/prayer';

test.each([
  ['2016-01-05', 1437, 3, 25],
  ['2025-03-01', 1446, 9, 1],
  ['2027-02-07', 1448, 8, 30],
  ['2027-02-08', 1448, 9, 1],
  ['2027-03-09', 1448, 10, 1],
])('%s is %d-%d-%d in the Umm al-Qura calendar', (date, year, month, day) => {
  expect(getHijriDate(date)).toMatchObject({ year, month, day });
});

test("any date agrees with ICU's Umm al-Qura calendar", () => {
  const format = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { timeZone: 'UTC' });
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const [month, day, year] = format.format(Date.parse(date)).match(/\d+/g).map(Number);
      expect(getHijriDate(date)).toMatchObject({ year, month, day });
    }),
  );
});

test.each([
  [-2, 8, 29],
  [2, 9, 3],
])('an offset of %d days moves 1 Ramadan to month %d, day %d', (offsetDays, month, day) => {
  expect(getHijriDate('2027-02-08', offsetDays)).toMatchObject({ month, day });
});

test.each(['1970-01-01', '2070-01-01'])('%s is outside the table', (date) => {
  expect(getHijriDate(date)).toBeNull();
});

test.each([
  [0, '2027-02-08', '2027-03-08'],
  [-1, '2027-02-09', '2027-03-09'],
])('with an offset of %d, Ramadan 1448 runs from %s to %s', (offsetDays, firstDate, lastDate) => {
  const dates = listHijriMonthDates('2027-02-20', offsetDays);
  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});
