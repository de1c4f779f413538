import { encodeSearchKey } from '../searchKey';
import { foldSearchText } from '../searchText';
import { getDistanceKm } from './geometry';

// `cityData` is the value of constants/cities. Its rows are sorted by population, largest first.

const MAX_RESULT_COUNT = 20;
const OTHER_ZONE_PENALTY_KM = 100;
const RANKS = { wholeName: 0, country: 1, nameStart: 2, bareNameStart: 3, wordStart: 4, other: 5 };
/** Jerusalem's rows show no country, and use this country's method. */
const UNLABELLED_COUNTRY = 'PS';
/** Listed, by Latin name, before anything is typed. */
const HOLY_CITY_NAMES = ['Makkah', 'Madinah'];
/** The Arabic article, and its transliterations: Al Ain, El Jadida, Az Zarqa, Ash Shihr. */
const ARTICLE = /(^| )(ال|[ae](?:[dlnrstz]|sh) )(?=\S)/g;

/** `countryCode` is the country that is displayed, and `country` the one whose method applies. */
export function parseCityRow([name, latinName, countryCode, lat, lon, tz, , , aliases = []]) {
  return { name, latinName, aliases, countryCode, country: countryCode || UNLABELLED_COUNTRY, lat, lon, tz };
}

/**
 * Prefers a city of the phone's zone `tz`, because the nearest city overall may lie across a border. A distant one
 * is ignored: a phone in airplane mode keeps the zone that it left.
 */
export function findNearestCity(cityData, position, tz) {
  return cityData.rows
    .map(parseCityRow)
    .map((city) => ({
      city,
      costKm: getDistanceKm(city, position) + (city.tz === tz ? 0 : OTHER_ZONE_PENALTY_KM),
    }))
    .reduce((nearest, candidate) => (candidate.costKm < nearest.costKm ? candidate : nearest)).city;
}

const removeArticles = (foldedText) => foldedText.replace(ARTICLE, '$1');

/** A key has the form "| name | other name |", so one `includes` tests a whole name, its start or a word's. */
export function createCitySearchKey({ name, latinName, aliases }) {
  const spellings = [name, latinName, ...aliases]
    .map(foldSearchText)
    .flatMap((spelling) => [spelling, removeArticles(spelling), spelling.replaceAll(' ', '')]);
  return encodeSearchKey(`| ${[...new Set(spellings)].join(' | ')} |`);
}

export function createCityIndex({ rows, searchKeys, countryNames }) {
  const countryKeys = Object.entries(countryNames).map(([code, name]) => [
    code,
    encodeSearchKey(foldSearchText(name)),
  ]);
  return { cities: rows.map(parseCityRow), searchKeys, countryKeys: new Map(countryKeys) };
}

const createKeyPatterns = (text) => ({
  wholeName: `| ${text} |`,
  nameStart: `| ${text}`,
  wordStart: ` ${text}`,
});

/**
 * Ranks whole names, then the cities of a country named in full, name starts, word starts and other matches; by
 * population within each rank.
 */
export function searchCities({ cities, searchKeys, countryKeys }, query) {
  const foldedQuery = foldSearchText(query);
  if (foldedQuery === '') return [];

  const queryKey = encodeSearchKey(foldedQuery);
  const bareQuery = encodeSearchKey(removeArticles(foldedQuery));
  const words = bareQuery.split(' ');
  const bare = createKeyPatterns(bareQuery);
  const joined = createKeyPatterns(queryKey.replaceAll(' ', ''));

  function getRank(key, countryKey) {
    if (key.includes(bare.wholeName) || key.includes(joined.wholeName)) return RANKS.wholeName;
    if (countryKey === queryKey) return RANKS.country;
    if (key.includes(joined.nameStart)) return RANKS.nameStart;
    if (key.includes(bare.nameStart)) return RANKS.bareNameStart;
    return key.includes(bare.wordStart) ? RANKS.wordStart : RANKS.other;
  }

  const citiesByRank = Object.values(RANKS).map(() => []);
  cities.forEach((city, index) => {
    const key = searchKeys[index];
    const countryKey = countryKeys.get(city.countryCode) ?? '';
    const hasEveryWord = words.every((word) => key.includes(word) || countryKey.includes(word));
    if (hasEveryWord || key.includes(joined.nameStart)) citiesByRank[getRank(key, countryKey)].push(city);
  });
  return citiesByRank.flat().slice(0, MAX_RESULT_COUNT);
}

/** Returns the two holy cities, then the largest cities of the zone `tz`. */
export function suggestCities({ cities }, tz) {
  const holyCities = HOLY_CITY_NAMES.map((name) => cities.find((city) => city.latinName === name));
  const zoneCities = cities.filter((city) => city.tz === tz);
  return [...new Set([...holyCities, ...zoneCities])].slice(0, MAX_RESULT_COUNT);
}
