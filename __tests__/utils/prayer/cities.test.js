import * as fc from 'fast-check';
import { cityDataResource } from '../../../constants/cities';
import { createCityIndex, findNearestCity, searchCities, suggestCities } from '../../../utils/prayer/cities';

let cityData;
let index;

const listLatinNames = (cities) => cities.map((city) => city.latinName);

beforeAll(async () => {
  cityData = await cityDataResource.load();
  index = createCityIndex(cityData);
});

describe('searchCities', () => {
  test.each([
    ['ha for ta marbuta', 'مكه', 'Makkah'],
    ['a Latin name', 'Makkah', 'Makkah'],
    ['an alias', 'Mecca', 'Makkah'],
    ['vowel marks and tatweel', 'مَكَّــة', 'Makkah'],
    ['a Persian kaf', 'مکه', 'Makkah'],
    ['presentation forms', 'ﻣﻜﺔ', 'Makkah'],
    ['a BOM, a direction mark and stray spaces', '\ufeff\u200f  مكة \u00a0 المكرمة ', 'Makkah'],
    ['a missing article and hamza', 'اسكندريه', 'Alexandria'],
    ['an added article', 'الجدة', 'Jeddah'],
    ['a name that only looks like it has the article', 'الماتي', 'Almaty'],
    ['a missing space', 'abudhabi', 'Abu Dhabi'],
    ['an added space', 'نيو يورك', 'New York City'],
    ['Western digits', '6 اكتوبر', '6th of October City'],
    ['Arabic-Indic digits', '٦ أكتوبر', '6th of October City'],
    ['Persian digits', '۱۰ رمضان', '10th of Ramadan City'],
    ['Latin accents and capitals', 'İSTANBUL', 'Istanbul'],
    ['a city and its country', 'القاهرة، مصر', 'Cairo'],
    ['a country whose name starts a city name', 'مصر', 'Cairo'],
    ['a country whose name is part of a city name', 'اليمن', 'Sanaa'],
    ['a name that is both a city and a country', 'عمان', 'Amman'],
    ['the first letters', 'الر', 'Riyadh'],
  ])('handles %s: %s finds %s first', (_, query, latinName) => {
    expect(searchCities(index, query)[0].latinName).toBe(latinName);
  });

  test('ranks cities of the same name by population', () => {
    expect(searchCities(index, 'طرابلس').map((city) => city.countryCode)).toEqual(['LY', 'LB']);
  });

  test.each(['', '  ', '|', '(.*', 'zzzz'])('finds nothing for %j', (query) => {
    expect(searchCities(index, query)).toEqual([]);
  });

  test('returns at most 20 cities', () => {
    expect(searchCities(index, 'a')).toHaveLength(20);
  });

  test.each(['name', 'latinName'])('finds any city by its %s', (field) => {
    fc.assert(
      fc.property(fc.nat(index.cities.length - 1), (cityIndex) => {
        const city = index.cities[cityIndex];
        expect(searchCities(index, city[field])).toContain(city);
      }),
    );
  });
});

test("suggestCities lists the holy cities, then the largest of the phone's zone", () => {
  const names = listLatinNames(suggestCities(index, 'Africa/Cairo'));
  expect(names.slice(0, 4)).toEqual(['Makkah', 'Madinah', 'Cairo', 'Alexandria']);
});

describe('findNearestCity', () => {
  const JOHOR_STRAIT = { lat: 1.45, lon: 103.77 };

  test.each([
    ['Asia/Singapore', 'SG'],
    ['Asia/Kuala_Lumpur', 'MY'],
  ])('at a border, the zone %s selects %s', (tz, country) => {
    expect(findNearestCity(cityData, JOHOR_STRAIT, tz).country).toBe(country);
  });

  test.each([
    ['a zone kept from before a flight', { lat: 21.42, lon: 39.83 }, 'Africa/Cairo', 'SA'],
    ["a neighbour's zone with the same clock", { lat: 25.29, lon: 51.53 }, 'Asia/Riyadh', 'QA'],
    ['a zone name that no city uses', { lat: 28.61, lon: 77.21 }, 'Asia/Calcutta', 'IN'],
  ])('ignores %s', (_, position, tz, country) => {
    expect(findNearestCity(cityData, position, tz).country).toBe(country);
  });
});
