import { HIJRI_TABLE } from '../constants/calendarData';
import { addDays, countDaysBetween, listDates } from './dates';

export const RAMADAN = 9;

/**
 * Converts a Gregorian date to the Umm al-Qura `{ year, month, day, monthLength }`, moved by `offsetDays`.
 * Returns null outside the bundled table.
 */
export function getHijriDate(date, offsetDays = 0) {
  let dayIndex = countDaysBetween(HIJRI_TABLE.startDate, date) + offsetDays;
  if (dayIndex < 0) return null;

  for (let monthIndex = 0; monthIndex < HIJRI_TABLE.monthLengths.length; monthIndex += 1) {
    const monthLength = HIJRI_TABLE.monthLengths[monthIndex];
    if (dayIndex < monthLength) {
      const year = HIJRI_TABLE.startYear + Math.floor(monthIndex / 12);
      return { year, month: (monthIndex % 12) + 1, day: dayIndex + 1, monthLength };
    }
    dayIndex -= monthLength;
  }
  return null;
}

/** Returns the Gregorian dates of the Hijri month that contains `date`, or null outside the table. */
export function listHijriMonthDates(date, offsetDays) {
  const hijriDate = getHijriDate(date, offsetDays);
  return hijriDate && listDates(addDays(date, 1 - hijriDate.day), hijriDate.monthLength);
}
