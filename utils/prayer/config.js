import { COUNTRY_BY_TIME_ZONE } from '../../constants/calendarData';
import {
  FALLBACK_METHOD_ID,
  HANAFI_COUNTRIES,
  METHOD_IDS,
  PRAYER_METHODS,
} from '../../constants/prayerMethods';

const getCountry = (location) => location.country ?? COUNTRY_BY_TIME_ZONE[location.tz];

export function getAutomaticMethod(location) {
  const country = getCountry(location);
  return METHOD_IDS.find((id) => PRAYER_METHODS[id].countries?.includes(country)) ?? FALLBACK_METHOD_ID;
}

function getAutomaticAsrRule(location) {
  return HANAFI_COUNTRIES.includes(getCountry(location)) ? 'hanafi' : 'standard';
}

export function hasAdjustments(adjustments) {
  return Object.values(adjustments).some((minutes) => minutes !== 0);
}

/** Returns every input of the prayer time calculation, with the "auto" settings resolved. */
export function createPrayerConfig(location, { method, asr, adjustments, ramadanIsha }) {
  return {
    lat: location.lat,
    lon: location.lon,
    tz: location.tz,
    method: method === 'auto' ? getAutomaticMethod(location) : method,
    asr: asr === 'auto' ? getAutomaticAsrRule(location) : asr,
    adjustments,
    ramadanIsha,
  };
}
