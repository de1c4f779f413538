import { createAsyncThunk } from '@reduxjs/toolkit';
import { cityDataResource } from '../../constants/cities';
import { translate } from '../../locales/translate';
import { findNearestCity } from '../../utils/prayer/cities';
import { getDistanceKm } from '../../utils/prayer/geometry';
import { isKnownTimeZone } from '../../utils/timeZones';
import { dropLocalAdjustments } from './adjustmentThunks';
import { locationChanged, selectLocation } from './locationSlice';

const SAME_CITY_KM = 25;

function isAnotherCity(previous, next) {
  const areDifferentListedCities =
    previous.source === 'manual' && next.source === 'manual' && previous.name !== next.name;
  return areDifferentListedCities || getDistanceKm(previous, next) > SAME_CITY_KM;
}

const changeLocation = (location) => (dispatch, getState) => {
  const previousLocation = selectLocation(getState());
  if (previousLocation && isAnotherCity(previousLocation, location)) dispatch(dropLocalAdjustments());
  dispatch(locationChanged(location));
};

export function chooseCity({ lat, lon, name, tz, country }) {
  return changeLocation({ lat, lon, name, source: 'manual', tz, country });
}

/**
 * Stores a fix from the LocationProvider, unless the request is aborted or the location changes first.
 * A refusal is the payload of the rejected action.
 */
export const locateDevice = createAsyncThunk(
  'location/locateDevice',
  async (_, { dispatch, getState, extra: { clock, locationProvider }, rejectWithValue, signal }) => {
    const locationAtStart = selectLocation(getState());
    const [position, cityData] = await Promise.all([locationProvider.getPosition(), cityDataResource.load()]);
    if (position.refusal) throw rejectWithValue(position.refusal);
    if (signal.aborted || selectLocation(getState()) !== locationAtStart) return;

    const phoneZone = clock.getTimeZone();
    const nearestCity = findNearestCity(cityData, position, phoneZone);
    dispatch(
      changeLocation({
        lat: position.lat,
        lon: position.lon,
        name: translate('location.gpsName'),
        source: 'gps',
        tz: isKnownTimeZone(phoneZone) ? phoneZone : nearestCity.tz,
        country: nearestCity.country,
      }),
    );
  },
);
