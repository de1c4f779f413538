import { magvar } from 'magvar';
import { getAngleDelta, getDistanceKm, normalizeAngle, toDegrees, toRadians } from './geometry';

const KAABA = { lat: 21.4225, lon: 39.8262 };
const NEAR_KAABA_KM = 25;
/** After a vibration, the heading must be this far from the bearing before the next one. */
const REARM_DEGREES = 8;

/**
 * Ranges of the clockwise turn that remains, in degrees. The first sector that contains a turn is entered, and it
 * stays current until the turn is more than `hysteresis` outside it.
 */
const SECTORS = {
  aligned: { center: 0, halfWidth: 3, hysteresis: 2 },
  slightRight: { center: 16, halfWidth: 14, hysteresis: 5 },
  slightLeft: { center: -16, halfWidth: 14, hysteresis: 5 },
  behind: { center: 180, halfWidth: 30, hysteresis: 5 },
  right: { center: 90, halfWidth: 61, hysteresis: 5 },
  left: { center: -90, halfWidth: 61, hysteresis: 5 },
};

export const INITIAL_GUIDANCE = { sector: null, isArmed: true, shouldVibrate: false };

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

/** Degrees by which magnetic north lies east of true north, from the World Magnetic Model. */
export function getDeclination({ lat, lon }, timestamp) {
  return magvar(lat, lon, 0, new Date(timestamp));
}

/** Returns the heading of a compass sample from true north, or null if the sample has no heading. */
export function getTrueHeading({ trueHeading, magneticHeading }, declination) {
  if (trueHeading !== null) return normalizeAngle(trueHeading);
  return magneticHeading === null ? null : normalizeAngle(magneticHeading + declination);
}

function isInSector(name, turnDegrees, marginDegrees = 0) {
  const { center, halfWidth } = SECTORS[name];
  return Math.abs(getAngleDelta(center, turnDegrees)) <= halfWidth + marginDegrees;
}

function findSector(currentSector, turnDegrees) {
  const enteredSector = Object.keys(SECTORS).find((name) => isInSector(name, turnDegrees));
  if (enteredSector === 'aligned' || currentSector === null) return enteredSector;
  const isRetained = isInSector(currentSector, turnDegrees, SECTORS[currentSector].hysteresis);
  return isRetained ? currentSector : enteredSector;
}

/** Returns the guidance after a true `heading`: a key of SECTORS, and `shouldVibrate` on entering alignment. */
export function updateGuidance(guidance, heading, bearing) {
  const turnDegrees = getAngleDelta(heading, bearing);
  const sector = findSector(guidance.sector, turnDegrees);
  const isAligned = sector === 'aligned';
  return {
    sector,
    isArmed: !isAligned && (guidance.isArmed || Math.abs(turnDegrees) > REARM_DEGREES),
    shouldVibrate: isAligned && guidance.isArmed,
  };
}
