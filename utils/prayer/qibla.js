import { getAngleDelta, getDistanceKm, normalizeAngle, toDegrees, toRadians } from './geometry';

const KAABA = { lat: 21.4225, lon: 39.8262 };
const NEAR_KAABA_KM = 25;
const ALIGNED_DEGREES = 3;
/** After a vibration, the heading must leave this wider range before the next one. */
const REARM_DEGREES = 8;

export const INITIAL_ALIGNMENT = { isAligned: false, isArmed: true };

/** Initial great-circle bearing to the Kaaba, in degrees clockwise from true north. */
export function getQiblaBearing({ lat, lon }) {
  const latitude = toRadians(lat);
  const longitudeDelta = toRadians(KAABA.lon - lon);
  const bearing = Math.atan2(
    Math.sin(longitudeDelta),
    Math.cos(latitude) * Math.tan(toRadians(KAABA.lat)) - Math.sin(latitude) * Math.cos(longitudeDelta),
  );
  return normalizeAngle(toDegrees(bearing));
}

/** This close, the bearing from a city's centre says little about the bearing from the user's position. */
export function isNearKaaba(location) {
  return getDistanceKm(location, KAABA) < NEAR_KAABA_KM;
}

/** Returns the alignment state after a `heading` sample, with `shouldVibrate` set on entering alignment. */
export function updateAlignment({ isArmed }, heading, bearing) {
  const errorDegrees = Math.abs(getAngleDelta(heading, bearing));
  const isAligned = errorDegrees <= ALIGNED_DEGREES;
  return {
    isAligned,
    isArmed: !isAligned && (isArmed || errorDegrees > REARM_DEGREES),
    shouldVibrate: isAligned && isArmed,
  };
}
