import { createRange } from './numbers';
import { toRadians } from './prayer/geometry';

const ORIGIN = { x: 0, y: 0 };
/** Where the edges of two concentric squares at 45° cross, as a fraction of the distance to a corner. */
const STAR_INNER_RATIO = Math.cos(toRadians(45)) / Math.cos(toRadians(22.5));

const roundCoordinate = (value) => Math.round(value * 100) / 100;

/** `degrees` run clockwise from the top, in SVG coordinates. */
export function getPointOnCircle(radius, degrees, center = ORIGIN) {
  return {
    x: roundCoordinate(center.x + radius * Math.sin(toRadians(degrees))),
    y: roundCoordinate(center.y - radius * Math.cos(toRadians(degrees))),
  };
}

export function createStarPath(radius, center = ORIGIN) {
  const points = createRange(16).map((index) =>
    getPointOnCircle(index % 2 === 0 ? radius : radius * STAR_INNER_RATIO, index * 22.5, center),
  );
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

export function createCirclePath({ x, y }, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${roundCoordinate(x - radius)} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
