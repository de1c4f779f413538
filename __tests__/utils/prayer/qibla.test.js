import * as fc from 'fast-check';
import { getAngleDelta } from '../../../utils/prayer/geometry';
import {
  getDeclination,
  getQiblaBearing,
  getTrueHeading,
  INITIAL_GUIDANCE,
  isNearKaaba,
  updateGuidance,
} from '../../../utils/prayer/qibla';
import REFERENCE_CASES from '../../fixtures/prayer-times.json';

const REFERENCE_PLACES = [...new Map(REFERENCE_CASES.map((entry) => [entry.place, entry])).values()];
const BEARING = 100;

const createDoubleRange = (min, max) => fc.double({ min, max, noNaN: true });

/** Returns the guidance after each of `headings`. */
function traceGuidance(headings, bearing = BEARING) {
  let guidance = INITIAL_GUIDANCE;
  return headings.map((heading) => {
    guidance = updateGuidance(guidance, heading, bearing);
    return guidance;
  });
}

const listSectors = (headings) => traceGuidance(headings).map(({ sector }) => sector);
const countVibrations = (headings) => traceGuidance(headings).filter((step) => step.shouldVibrate).length;

describe('getQiblaBearing', () => {
  test.each(REFERENCE_PLACES)('is $qibla° from $place', (entry) => {
    expect(getQiblaBearing(entry)).toBeCloseTo(entry.qibla, 1);
  });

  test('lies in [0, 360) everywhere', () => {
    fc.assert(
      fc.property(createDoubleRange(-90, 90), createDoubleRange(-180, 180), (lat, lon) => {
        const bearing = getQiblaBearing({ lat, lon });
        expect(bearing).toBeGreaterThanOrEqual(0);
        expect(bearing).toBeLessThan(360);
      }),
    );
  });
});

test.each([
  ['Makkah', { lat: 21.4266, lon: 39.8256 }, true],
  ['Arafat', { lat: 21.355, lon: 39.984 }, true],
  ['Jeddah', { lat: 21.49, lon: 39.19 }, false],
])('isNearKaaba in %s', (place, location, expected) => {
  expect(isNearKaaba(location)).toBe(expected);
});

test.each([
  ['Cairo', { lat: 30.04, lon: 31.24 }, 4.8],
  ['Riyadh', { lat: 24.69, lon: 46.72 }, 3.1],
  ['New York', { lat: 40.71, lon: -74.01 }, -12],
  ['Cape Town', { lat: -33.93, lon: 18.42 }, -27],
])('getDeclination in %s', (place, location, expected) => {
  expect(getDeclination(location, Date.UTC(2027, 0))).toBeCloseTo(expected, 0);
});

describe('getTrueHeading', () => {
  test('does not correct a true heading again', () => {
    expect(getTrueHeading({ trueHeading: 10, magneticHeading: 6 }, 5)).toBe(10);
  });

  test('normalizes a negative true heading', () => {
    expect(getTrueHeading({ trueHeading: -7, magneticHeading: 5 }, -12)).toBe(353);
  });

  test('adds the declination to a magnetic heading', () => {
    expect(getTrueHeading({ trueHeading: null, magneticHeading: 358 }, 5)).toBe(3);
  });

  test('returns null for a sample without a heading', () => {
    expect(getTrueHeading({ trueHeading: null, magneticHeading: null }, 5)).toBeNull();
  });
});

describe('updateGuidance', () => {
  test.each([
    [97, 'aligned'],
    [103, 'aligned'],
    [96.9, 'slightRight'],
    [103.1, 'slightLeft'],
    [10, 'right'],
    [190, 'left'],
    [280, 'behind'],
  ])('a first heading of %d° for a bearing of 100° is %s', (heading, expected) => {
    expect(listSectors([heading])).toEqual([expected]);
  });

  test.each([
    ['aligned', [102.9, 103.1, 102.8, 104.5]],
    ['slightLeft', [129, 131, 129, 133]],
    ['behind', [251, 249, 279, 281]],
  ])('noise at the edge of %s does not change the sector', (expected, headings) => {
    expect(new Set(listSectors(headings))).toEqual(new Set([expected]));
  });

  test('vibrates once while the heading oscillates around the edge of alignment', () => {
    expect(countVibrations([120, 103, 106, 102, 107, 100, 94, 97])).toBe(1);
  });

  test('vibrates again after a turn away and back', () => {
    expect(countVibrations([100, 109, 100])).toBe(2);
  });

  describe('after any history of headings', () => {
    const turns = fc.oneof(fc.integer({ min: -120, max: 120 }), fc.integer({ min: -1800, max: 1800 }));

    function assertEveryStep(checkStep) {
      fc.assert(
        fc.property(
          fc.integer({ min: 0, max: 359 }),
          fc.array(turns, { size: 'large' }),
          (bearing, tenths) => {
            const headings = tenths.map((value) => bearing - value / 10);
            traceGuidance(headings, bearing).forEach((step, index) =>
              checkStep(step, getAngleDelta(headings[index], bearing)),
            );
          },
        ),
        { numRuns: 20 },
      );
    }

    test('a heading within 3° is aligned', () => {
      assertEveryStep(({ sector }, turn) => Math.abs(turn) <= 3 && expect(sector).toBe('aligned'));
    });

    test('a vibration happens only within 3°', () => {
      assertEveryStep((step, turn) => step.shouldVibrate && expect(Math.abs(turn)).toBeLessThanOrEqual(3));
    });

    test('beyond 5° the advised side is the shorter way', () => {
      assertEveryStep(({ sector }, turn) => {
        if (Math.abs(turn) > 5) expect(sector).toMatch(turn > 0 ? /right|behind/i : /left|behind/i);
      });
    });
  });
});
