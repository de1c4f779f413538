import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';
import { FALLBACK_METHOD_ID, METHOD_IDS, PRAYER_METHODS } from '../../constants/prayerMethods';
import { addDays } from '../../utils/dates';
import { createCitySearchKey, parseCityRow } from '../../utils/prayer/cities';
import { readDataFile } from './dataFiles';

const FIRST_YEAR = 2015;
const LAST_YEAR = 2060;
/** 1 Muharram 1436, the start of the Hijri year that contains 1 January of FIRST_YEAR. */
const HIJRI_START = { startDate: '2014-10-25', startYear: 1436 };

function buildTimeZones() {
  // Every name is passed as a zone; linked names such as Asia/Kuwait are dropped otherwise.
  const zones = moment.tz.names().map((name) => ({ ...moment.tz.zone(name), name, population: 0 }));
  const source = { version: moment.tz.dataVersion, zones, links: [], countries: [] };
  return moment.tz.filterLinkPack(source, FIRST_YEAR, LAST_YEAR);
}

function buildHijriTable() {
  const dayFormat = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { day: 'numeric', timeZone: 'UTC' });
  const monthLengths = [];
  let monthStart = HIJRI_START.startDate;
  while (monthStart <= `${LAST_YEAR}-12-31`) {
    const monthLength = dayFormat.format(new Date(addDays(monthStart, 29))) === '30' ? 30 : 29;
    monthLengths.push(monthLength);
    monthStart = addDays(monthStart, monthLength);
  }
  return { ...HIJRI_START, monthLengths };
}

/** Maps a zone to the country of its largest city, for the countries that do not use the fallback method. */
function buildZoneCountries(cities) {
  const countryByZone = {};
  for (const { country, tz } of cities) countryByZone[tz] ??= country;

  const nationalMethodIds = METHOD_IDS.filter((id) => id !== FALLBACK_METHOD_ID);
  const countries = nationalMethodIds.flatMap((id) => PRAYER_METHODS[id].countries);
  return Object.fromEntries(
    Object.entries(countryByZone).filter(([, country]) => countries.includes(country)),
  );
}

export function buildCalendarFiles() {
  const cities = readDataFile('cities.json').map(parseCityRow);
  return {
    'time-zones.json': buildTimeZones(),
    'hijri-months.json': buildHijriTable(),
    'zone-countries.json': buildZoneCountries(cities),
    'city-search-keys.json': cities.map(createCitySearchKey),
  };
}
