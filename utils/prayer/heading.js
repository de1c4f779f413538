import { clampNumber } from '../numbers';
import { normalizeAngle, toDegrees, toRadians } from './geometry';

// Vectors are `{ x, y, z }` in the phone's frame: x to the right edge, y to the top edge, z out of the screen.

/** The strength of Earth's field anywhere at its surface. */
const EARTH_FIELD_MICROTESLA = { min: 22, max: 67 };
const FILTER_TIME_CONSTANT_SECONDS = 0.2;
/** The sine of the pitch above which the phone begins to count as upright. */
const UPRIGHT_PITCH_SINE = Math.sin(toRadians(50));

const getLength = ({ x, y, z }) => Math.hypot(x, y, z);
const getDotProduct = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;
const getCrossProduct = (a, b) => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export function scaleVector({ x, y, z }, factor) {
  return { x: x * factor, y: y * factor, z: z * factor };
}

/**
 * Applies a first-order low-pass filter to a sensor `reading`, a vector with a `timestamp` in seconds.
 * `previous` is the last result, or null. The weight follows elapsed time, so lag is the same at any sample rate.
 */
export function filterReading(previous, reading) {
  if (!previous) return reading;
  const weight = 1 - Math.exp(-(reading.timestamp - previous.timestamp) / FILTER_TIME_CONSTANT_SECONDS);
  const filterAxis = (axis) => previous[axis] + weight * (reading[axis] - previous[axis]);
  return { x: filterAxis('x'), y: filterAxis('y'), z: filterAxis('z'), timestamp: reading.timestamp };
}

/**
 * Returns the tilt-compensated heading in degrees clockwise from magnetic north, given the magnetic `field` and
 * a vector that points `up`. Returns null if either is zero or they are parallel.
 */
export function getMagneticHeading(field, up) {
  const east = getCrossProduct(field, up);
  if (getLength(east) === 0) return null;

  const unitUp = scaleVector(up, 1 / getLength(up));
  const north = getCrossProduct(unitUp, east);
  // The top edge of an upright phone points at the sky, so its back gradually takes over as the forward direction.
  const backWeight = clampNumber((unitUp.y - UPRIGHT_PITCH_SINE) / (1 - UPRIGHT_PITCH_SINE), 0, 1);
  const forward = { x: 0, y: 1, z: -backWeight };
  return normalizeAngle(toDegrees(Math.atan2(getDotProduct(forward, east), getDotProduct(forward, north))));
}

/** False if `field`, in microtesla, is too weak or too strong to be Earth's alone. */
export function isFieldPlausible(field) {
  const strength = getLength(field);
  return strength >= EARTH_FIELD_MICROTESLA.min && strength <= EARTH_FIELD_MICROTESLA.max;
}
