import { getCalendars } from 'expo-localization';
import { SECOND_MS } from '../utils/dates';
import { getZone, isKnownTimeZone } from '../utils/timeZones';

/** Returns the IANA name, or an empty string if the system reports none. */
const readTimeZone = () => getCalendars()[0].timeZone ?? '';

const launchTimeZone = readTimeZone();
let lastReading = { timeZone: launchTimeZone, timestamp: Date.now() };

/** Reads the system at most once a second, because every tap asks for the date. */
function getTimeZone() {
  if (Math.abs(Date.now() - lastReading.timestamp) >= SECOND_MS) {
    lastReading = { timeZone: readTimeZone(), timestamp: Date.now() };
  }
  return lastReading.timeZone;
}

/** Hermes caches the offsets of the zone it was launched in, so Date is wrong after a change of zone. */
function getUtcOffset(timestamp) {
  const timeZone = getTimeZone();
  if (timeZone !== launchTimeZone && isKnownTimeZone(timeZone))
    return getZone(timeZone).getUtcOffset(timestamp);
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/** The phone's clock. Through `getUtcOffset` it is also a zone, as utils/dates takes one. */
export const clock = {
  now: () => Date.now(),
  getTimeZone,
  getUtcOffset,

  /** Calls `listener` at the start of every second. Returns the unsubscribe function. */
  subscribe(listener) {
    let timer;
    function scheduleTick() {
      timer = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        SECOND_MS - (Date.now() % SECOND_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  },
};
