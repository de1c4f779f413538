import { useMemo } from 'react';
import { cityDataResource } from '../../constants/cities';
import { trimInput } from '../../utils/numbers';
import { createCityIndex, searchCities, suggestCities } from '../../utils/prayer/cities';
import { useResource } from '../useResource';
import { useServices } from '../useServices';

/** Returns the cities that match `query`, or suggestions for a blank one; undefined while the list loads. */
export function useCitySearch(query) {
  const { clock } = useServices();
  const cityData = useResource(cityDataResource);
  const index = useMemo(() => cityData && createCityIndex(cityData), [cityData]);

  return useMemo(() => {
    if (!index) return undefined;
    const cities =
      trimInput(query) === '' ? suggestCities(index, clock.getTimeZone()) : searchCities(index, query);
    return cities.map((city) => ({ ...city, countryName: cityData.countryNames[city.countryCode] }));
  }, [cityData, clock, index, query]);
}
