import { toRadians } from '../../utils/prayer/geometry';

/** Returns the components of `vector` in a frame whose axis `from` is turned by `degrees` towards its axis `to`. */
function rotateFrame(vector, from, to, degrees) {
  const [cosine, sine] = [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];
  return {
    ...vector,
    [from]: cosine * vector[from] + sine * vector[to],
    [to]: cosine * vector[to] - sine * vector[from],
  };
}

/**
 * Returns the magnetic `field` and the unit vector `up` in the frame of a phone. In degrees, `heading` is clockwise
 * from north, `pitch` raises the top edge and `roll` raises the right edge. `earthField` is `{ east, north, up }`.
 */
export function getPoseVectors({ heading, pitch = 0, roll = 0 }, earthField) {
  function toPhoneFrame({ east, north, up }) {
    const turned = rotateFrame({ x: east, y: north, z: up }, 'y', 'x', heading);
    return rotateFrame(rotateFrame(turned, 'y', 'z', pitch), 'x', 'z', roll);
  }
  return { field: toPhoneFrame(earthField), up: toPhoneFrame({ east: 0, north: 0, up: 1 }) };
}
