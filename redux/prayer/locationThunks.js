import { cityDataResource } from '../../constants/cities';
import { NO_ADJUSTMENTS } from '../../constants/prayerMethods';
import { translate } from '../../locales/translate';
import { createCities, findNearestCity } from '../../utils/prayer/cities';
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
  if (!mosqueMatched && Object.values(adjustments).every((minutes) => minutes === 0)) return;

  const methodChanges = mosqueMatched ? { method: 'auto', asr: 'auto', mosqueMatched: false } : {};
  dispatch(settingsChanged({ ...methodChanges, adjustments: NO_ADJUSTMENTS }));
  dispatch(noticeShown(translate('location.adjustmentsDropped')));
};

const changeLocation = (location) => (dispatch, getState) => {
  const previousLocation = selectLocation(getState());
  if (previousLocation && isAnotherCity(previousLocation, location)) dispatch(dropLocalAdjustments());
  dispatch(locationChanged(location));
};

export function chooseCity({ lat, lon, name, tz, country }) {
  return changeLocation({ lat, lon, name, source: 'manual', tz, country });
}

/** Stores a `{ lat, lon }` fix from the LocationProvider. */
export const applyDevicePosition =
  (position) =>
  async (dispatch, getState, { clock }) => {
    const phoneZone = clock.getTimeZone();
    const nearestCity = findNearestCity(createCities(await cityDataResource.load()), position, phoneZone);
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
  };
