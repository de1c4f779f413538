// A date is a "YYYY-MM-DD" string, a time is "HH:mm", and a timestamp is milliseconds since the epoch.
// A zone is any object with `getUtcOffset(timestamp)`, which returns minutes east of UTC.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
export const FRIDAY = 5;
const SATURDAY = 6;

const toUtcMidnight = (date) => Date.parse(`${date}T00:00:00Z`);
const toUtcDate = (timestamp) => toIsoString(timestamp).slice(0, 10);

export function toIsoString(timestamp) {
  return new Date(timestamp).toISOString();
}

export function isValidDate(date) {
  const timestamp = /^\d{4}-\d\d-\d\d$/.test(date) ? toUtcMidnight(date) : NaN;
  return !Number.isNaN(timestamp) && toUtcDate(timestamp) === date;
}

export function addDays(date, dayCount) {
  return toUtcDate(toUtcMidnight(date) + dayCount * DAY_MS);
}

/** Returns `endDate - startDate` in days. */
export function countDaysBetween(startDate, endDate) {
  return (toUtcMidnight(endDate) - toUtcMidnight(startDate)) / DAY_MS;
}

export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function parseDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(toUtcMidnight(date)).getUTCDay();
}

/** Weeks start on Saturday. */
export function getWeekStart(date) {
  return addDays(date, -((getWeekday(date) - SATURDAY + 7) % 7));
}

/** Returns every date of the Gregorian month that contains `date`. */
export function listMonthDates(date) {
  const { year, month, day } = parseDate(date);
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return listDates(addDays(date, 1 - day), dayCount);
}

/** Returns minutes since midnight. */
export function parseTime(time) {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

/** Returns the "HH:mm" of `minutes` since midnight, wrapping around the day in both directions. */
export function toTime(minutes) {
  return toIsoString(minutes * MINUTE_MS).slice(11, 16);
}

const toWallClock = (timestamp, zone) => timestamp + zone.getUtcOffset(timestamp) * MINUTE_MS;

export function getZonedDate(timestamp, zone) {
  return toUtcDate(toWallClock(timestamp, zone));
}

export function getZonedTime(timestamp, zone) {
  return toTime(Math.floor(toWallClock(timestamp, zone) / MINUTE_MS));
}

/** A time that a clock change repeats resolves to its first occurrence; a skipped time moves forward. */
export function getZonedTimestamp(date, time, zone) {
  const wallClock = toUtcMidnight(date) + parseTime(time) * MINUTE_MS;
  const candidates = [wallClock - DAY_MS, wallClock + DAY_MS].map(
    (nearbyTimestamp) => wallClock - zone.getUtcOffset(nearbyTimestamp) * MINUTE_MS,
  );
  return candidates.find((timestamp) => toWallClock(timestamp, zone) === wallClock) ?? candidates[0];
}
