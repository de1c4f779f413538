import { createAsyncThunk } from '@reduxjs/toolkit';
import { cityDataResource } from '../../constants/cities';
import { NO_ADJUSTMENTS } from '../../constants/prayerMethods';
import { translate } from '../../locales/translate';
import { findNearestCity } from '../../utils/prayer/cities';
import { hasAdjustments } from '../../utils/prayer/config';
import { getDistanceKm } from '../../utils/prayer/geometry';
import { isKnownTimeZone } from '../../utils/timeZones';
import { noticeShown } from '../sessionSlice';
import { selectSettings, settingsChanged } from '../settingsSlice';
import { locationChanged, selectLocation } from './locationSlice';

const SAME_CITY_KM = 25;

function isAnotherCity(previous, next) {
  const areDifferentListedCities =
    previous.source === 'manual' && next.source === 'manual' && previous.name !== next.name;
  return areDifferentListedCities || getDistanceKm(previous, next) > SAME_CITY_KM;
}

/** Adjustments, and a method that was fitted to a mosque, hold for one city only. */
const dropLocalAdjustments = () => (dispatch, getState) => {
  const { adjustments, mosqueMatched } = selectSettings(getState());
  if (!mosqueMatched && !hasAdjustments(adjustments)) return;

  const methodChanges = mosqueMatched ? { method: 'auto', asr: 'auto', mosqueMatched: false } : {};
  dispatch(settingsChanged({ ...methodChanges, adjustments: NO_ADJUSTMENTS }));
  dispatch(noticeShown(translate(mosqueMatched ? 'location.matchDropped' : 'location.adjustmentsDropped')));
};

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
