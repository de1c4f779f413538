const EARTH_RADIUS_KM = 6371;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Returns the equivalent angle in [0, 360). */
export function normalizeAngle(degrees) {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromAngle` to `toAngle`, in [-180, 180). Clockwise is positive. */
export function getAngleDelta(fromAngle, toAngle) {
  return normalizeAngle(toAngle - fromAngle + 180) - 180;
}

/** Great-circle distance between two `{ lat, lon }` points, by the haversine formula. */
export function getDistanceKm(first, second) {
  const haversine =
    Math.sin(toRadians(second.lat - first.lat) / 2) ** 2 +
    Math.cos(toRadians(first.lat)) *
      Math.cos(toRadians(second.lat)) *
      Math.sin(toRadians(second.lon - first.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
