import { getWeekday, getZonedTime, parseDate, parseTime } from '../utils/dates';
import { getHijriDate } from '../utils/hijri';
import { getZone } from '../utils/timeZones';
import { translate } from './translate';

const LEFT_TO_RIGHT_MARK = '\u200e';

const padTwoDigits = (number) => String(number).padStart(2, '0');

export function formatWeekday(date) {
  return translate(`calendar.weekdays.${getWeekday(date)}`);
}

export function formatGregorianMonth(date) {
  const { year, month } = parseDate(date);
  return `${translate(`calendar.months.${month - 1}`)} ${year}`;
}

export function formatGregorianDate(date) {
  return `${parseDate(date).day} ${formatGregorianMonth(date)}`;
}

export function formatHijriMonth({ year, month }) {
  return `${translate(`calendar.hijriMonths.${month - 1}`)} ${year}`;
}

/** Returns the weekday and Hijri date, or the weekday alone outside the Hijri table. */
export function formatHijriDate(date, offsetDays) {
  const hijriDate = getHijriDate(date, offsetDays);
  if (!hijriDate) return formatWeekday(date);
  return `${formatWeekday(date)} ${hijriDate.day} ${formatHijriMonth(hijriDate)}`;
}

/** Splits "HH:mm" into the displayed parts of a 12-hour time. */
export function formatTimeParts(time) {
  const minutes = parseTime(time);
  const hour = Math.floor(minutes / 60);
  return {
    hour: String(hour % 12 || 12),
    minute: padTwoDigits(minutes % 60),
    period: translate(hour < 12 ? 'calendar.am' : 'calendar.pm'),
  };
}

export function formatTime(time) {
  const { hour, minute, period } = formatTimeParts(time);
  return `${hour}:${minute} ${period}`;
}

export function formatZonedTime(timestamp, tz) {
  return formatTime(getZonedTime(timestamp, getZone(tz)));
}

/** Returns H:MM:SS. */
export function formatDuration(totalSeconds) {
  const totalMinutes = Math.floor(totalSeconds / 60);
  return `${Math.floor(totalMinutes / 60)}:${padTwoDigits(totalMinutes % 60)}:${padTwoDigits(totalSeconds % 60)}`;
}

/** The leading mark keeps the sign on the left of the digits inside right-to-left text. */
export function formatSignedNumber(number) {
  if (number === 0) return '0';
  return `${LEFT_TO_RIGHT_MARK}${number > 0 ? '+' : '−'}${Math.abs(number)}`;
}

export function formatList(items) {
  return items.filter(Boolean).join(translate('common.listSeparator'));
}

/** Returns the message for an error of utils/fieldValidation, or undefined if there is no error. */
export function formatFieldError(error) {
  return error && translate(`validation.${error.code}`, error);
}
