import { createResource } from './resource';

/** Resolves to `{ rows, searchKeys, countryNames }`. `searchKeys` has one entry per row; see docs/prayer.md. */
export const cityDataResource = createResource(async () => {
  const [cities, searchKeys, countries] = await Promise.all([
    import('../assets/data/cities.json'),
    import('../assets/data/city-search-keys.json'),
    import('../assets/data/countries.json'),
  ]);
  return { rows: cities.default, searchKeys: searchKeys.default, countryNames: countries.default };
});
