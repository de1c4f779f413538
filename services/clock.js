import { getCalendars } from 'expo-localization';
import { SECOND_MS } from '../utils/dates';

/** The phone's clock. Through `getUtcOffset` it is also a zone, as utils/dates takes one. */
export const clock = {
  now: () => Date.now(),
  getUtcOffset: (timestamp) => 0 - new Date(timestamp).getTimezoneOffset(),
  /** Returns the IANA name, or an empty string if the system reports none. */
  getTimeZone: () => getCalendars()[0].timeZone ?? '',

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
