// The library without its full data set; the content build cuts that data to the years that the app needs.
import moment from 'moment-timezone/moment-timezone';
import { PACKED_TIME_ZONES } from '../constants/calendarData';

moment.tz.load(PACKED_TIME_ZONES);

export function isKnownTimeZone(name) {
  return moment.tz.zone(name) !== null;
}

/** Returns the bundled IANA zone `name` in the form that utils/dates takes. */
export function getZone(name) {
  const zone = moment.tz.zone(name);
  // moment-timezone uses the POSIX sign: minutes west of UTC.
  return { getUtcOffset: (timestamp) => 0 - zone.utcOffset(timestamp) };
}
