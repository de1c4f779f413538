import { createResource } from './resource';

/** Resolves to `{ rows, countryNames }`. docs/content.md describes a row. */
export const cityDataResource = createResource(async () => {
  const [cities, countries] = await Promise.all([
    import('../assets/data/cities.json'),
    import('../assets/data/countries.json'),
  ]);
  return { rows: cities.default, countryNames: countries.default };
});
