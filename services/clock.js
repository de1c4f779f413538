import { getCalendars } from 'expo-localization';
import { SECOND_MS } from '../utils/dates';
import { getZone, isKnownTimeZone } from '../utils/timeZones';

/** Returns the IANA name, or an empty string if the system reports none. */
const getTimeZone = () => getCalendars()[0].timeZone ?? '';

const LAUNCH_ZONE = { getUtcOffset: (timestamp) => 0 - new Date(timestamp).getTimezoneOffset() };
let launchZoneName;
let currentZone = LAUNCH_ZONE;

/** Hermes caches the offsets of the zone it was launched in, so Date is wrong after a change of zone. */
function refreshZone() {
  const name = getTimeZone();
  launchZoneName ??= name;
  currentZone = name !== launchZoneName && isKnownTimeZone(name) ? getZone(name) : LAUNCH_ZONE;
}

/** The phone's clock. Through `getUtcOffset` it is also a zone, as utils/dates takes one. */
export const clock = {
  now: () => Date.now(),
  getTimeZone,
  getUtcOffset: (timestamp) => currentZone.getUtcOffset(timestamp),

  /** Calls `listener` at the start of every second. Returns the unsubscribe function. */
  subscribe(listener) {
    let timer;
    function scheduleTick() {
      timer = setTimeout(
        () => {
          scheduleTick();
          refreshZone();
          listener();
        },
        SECOND_MS - (Date.now() % SECOND_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  },
};
