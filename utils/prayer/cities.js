import { foldSearchText } from '../searchText';
import { getDistanceKm } from './geometry';

const MAX_RESULT_COUNT = 30;
/** Jerusalem's rows show no country, and use this country's method. */
const UNLABELLED_COUNTRY = 'PS';
/** Listed, by Latin name, before anything is typed. */
const SUGGESTED_NAMES = ['Makkah', 'Madinah'];

/** Expands the rows of cities.json, which are sorted by population, largest first. */
export function createCities({ rows, countryNames }) {
  return rows.map(([name, latinName, countryCode, lat, lon, tz, , , aliases = []]) => ({
    id: `${countryCode}:${name}`,
    name,
    latinName,
    aliases,
    country: countryCode || UNLABELLED_COUNTRY,
    countryName: countryNames[countryCode] ?? '',
    lat,
    lon,
    tz,
  }));
}

/** Prefers cities of the zone `tz`, because the nearest city overall may lie across a border. */
export function findNearestCity(cities, position, tz) {
  const zoneCities = cities.filter((city) => city.tz === tz);
  return (zoneCities.length > 0 ? zoneCities : cities)
    .map((city) => ({ city, distanceKm: getDistanceKm(city, position) }))
    .reduce((nearest, candidate) => (candidate.distanceKm < nearest.distanceKm ? candidate : nearest)).city;
}

const removeArticles = (foldedText) => foldedText.replace(/(^| )(ال|al |el )(?=\S)/g, '$1');

/** Each key has the form "| name | other name |", so one `includes` tests a whole name, its start or a word's. */
export function createCityIndex(cities) {
  const countryKeys = {};
  return cities.map((city) => {
    const names = [city.name, city.latinName, ...city.aliases].map(foldSearchText);
    const spellings = names.flatMap((name) => [name, removeArticles(name), name.replaceAll(' ', '')]);
    countryKeys[city.countryName] ??= foldSearchText(city.countryName);
    return {
      city,
      key: `| ${[...new Set(spellings)].join(' | ')} |`,
      countryKey: countryKeys[city.countryName],
    };
  });
}

/** Ranks whole names, then name starts, word starts and other matches; by population within each rank. */
export function searchCities(index, query) {
  const typed = foldSearchText(query);
  if (typed === '') return [];

  const bare = removeArticles(typed);
  const words = bare.split(' ');
  const patterns = [`| ${bare} |`, `| ${typed}`, `| ${bare}`, ` ${bare}`, bare];
  const citiesByRank = [...patterns.map(() => []), []];
  for (const { city, key, countryKey } of index) {
    if (!words.every((word) => key.includes(word) || countryKey.includes(word))) continue;
    // findIndex returns -1, the last rank, for a match that needs the country name.
    citiesByRank.at(patterns.findIndex((pattern) => key.includes(pattern))).push(city);
  }
  return citiesByRank.flat().slice(0, MAX_RESULT_COUNT);
}

/** Returns the two holy cities, then the largest cities of the zone `tz`. */
export function suggestCities(cities, tz) {
  const holyCities = SUGGESTED_NAMES.map((name) => cities.find((city) => city.latinName === name));
  const zoneCities = cities.filter((city) => city.tz === tz);
  return [...new Set([...holyCities, ...zoneCities])].slice(0, MAX_RESULT_COUNT);
}
