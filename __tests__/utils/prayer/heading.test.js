import * as fc from 'fast-check';
import { createRange } from '../../../utils/numbers';
import { getAngleDelta } from '../../../utils/prayer/geometry';
import { filterReading, getMagneticHeading, isFieldPlausible } from '../../../utils/prayer/heading';
import { getPoseVectors } from '../../support/phonePose';

const FLAT = { x: 0, y: 0, z: 1 };
const ZERO = { x: 0, y: 0, z: 0 };

const createIntegerRange = (min, max) => fc.integer({ min, max });

function assertHeadingHolds(tiltArbitraries) {
  const poses = fc.record({ heading: createIntegerRange(0, 359), ...tiltArbitraries });
  fc.assert(
    fc.property(poses, createIntegerRange(-60, 60), (pose, verticalField) => {
      const { field, up } = getPoseVectors(pose, { east: 0, north: 20, up: verticalField });
      expect(getAngleDelta(pose.heading, getMagneticHeading(field, up))).toBeCloseTo(0, 6);
    }),
  );
}

describe('getMagneticHeading', () => {
  test.each([
    ['top', { x: 0, y: 30, z: -35 }, 0],
    ['left', { x: -30, y: 0, z: -35 }, 90],
    ['bottom', { x: 0, y: -30, z: -35 }, 180],
    ['right', { x: 30, y: 0, z: -35 }, 270],
  ])('reads a flat phone with north at its %s edge', (edge, field, expected) => {
    expect(getMagneticHeading(field, FLAT)).toBeCloseTo(expected);
  });

  test('is independent of pitch and roll up to 50°, at any magnetic inclination', () => {
    assertHeadingHolds({ pitch: createIntegerRange(-50, 50), roll: createIntegerRange(-50, 50) });
  });

  test('does not flip when the phone is raised past vertical', () => {
    assertHeadingHolds({ pitch: createIntegerRange(50, 110) });
  });

  test.each([
    ['a zero field', ZERO, FLAT],
    ['a vertical field', { x: 0, y: 0, z: -55 }, FLAT],
    ['free fall', { x: 0, y: 30, z: -35 }, ZERO],
  ])('returns null for %s', (name, field, up) => {
    expect(getMagneticHeading(field, up)).toBeNull();
  });
});

describe('filterReading', () => {
  function getStepResponse(sampleCount, durationSeconds) {
    const readings = createRange(sampleCount).map((index) => ({
      ...FLAT,
      timestamp: ((index + 1) * durationSeconds) / sampleCount,
    }));
    return readings.reduce(filterReading, { ...ZERO, timestamp: 0 }).z;
  }

  test('attenuates a single outlier', () => {
    expect(getStepResponse(1, 0.05)).toBeLessThan(0.25);
  });

  test('converges within a second', () => {
    expect(getStepResponse(5, 1)).toBeGreaterThan(0.99);
  });

  test('has the same lag at 5 Hz and 20 Hz', () => {
    expect(getStepResponse(2, 0.4)).toBeCloseTo(getStepResponse(8, 0.4), 6);
  });
});

test.each([
  [21, false],
  [22, true],
  [67, true],
  [68, false],
])('isFieldPlausible for %d µT is %s', (strength, expected) => {
  expect(isFieldPlausible({ ...ZERO, y: strength })).toBe(expected);
});
