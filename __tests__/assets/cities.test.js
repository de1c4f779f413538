import CITY_ROWS from '../../assets/data/cities.json';
import COUNTRY_NAMES from '../../assets/data/countries.json';
import { parseCityRow } from '../../utils/prayer/cities';
import { computeSolarTimes } from '../../utils/prayer/solarTimes';
import { createConfig, getLocalTime } from '../support/prayer';

const POPULATION_INDEX = 6;
const CITIES = CITY_ROWS.map(parseCityRow);

test('there are over 5,000 cities', () => {
  expect(CITIES.length).toBeGreaterThan(5000);
});

test('rows are sorted by population, which search relies on', () => {
  const populations = CITY_ROWS.map((row) => row[POPULATION_INDEX]);
  expect(populations).toEqual([...populations].sort((first, second) => second - first));
});

test('every name is in Arabic letters', () => {
  expect(CITIES.filter(({ name }) => !/[ء-ي]/.test(name) || /[a-z]/i.test(name))).toEqual([]);
});

test("only Jerusalem's rows have no country name, and they use the method of PS", () => {
  expect(CITIES.filter((city) => !COUNTRY_NAMES[city.countryCode])).toMatchObject([
    { latinName: 'Jerusalem', country: 'PS' },
    { latinName: 'East Jerusalem', country: 'PS' },
  ]);
});

test("Dhuhr is near noon on every city's clock", () => {
  const misplacedCities = CITIES.filter((city) => {
    const time = getLocalTime(computeSolarTimes(createConfig(city), '2027-04-15').times.dhuhr, city);
    return time < '10:30' || time > '14:45';
  });
  expect(misplacedCities).toEqual([]);
});
