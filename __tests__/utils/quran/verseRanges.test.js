import * as fc from 'fast-check';
import { createRange } from '../../../utils/numbers';
import { countDistinctVerses, mergeRanges } from '../../../utils/quran/verseRanges';

const rangesArbitrary = fc.array(
  fc.tuple(fc.nat(100), fc.nat(10)).map(([first, length]) => ({ first, last: first + length })),
);

test('countDistinctVerses counts each verse once', () => {
  fc.assert(
    fc.property(rangesArbitrary, (ranges) => {
      const verses = ranges.flatMap(({ first, last }) => createRange(last + 1).slice(first));
      expect(countDistinctVerses(ranges)).toBe(new Set(verses).size);
    }),
  );
});

test('mergeRanges joins ranges that touch and keeps gaps', () => {
  const ranges = [
    { first: 9, last: 9 },
    { first: 3, last: 5 },
    { first: 0, last: 2 },
  ];
  expect(mergeRanges(ranges)).toEqual([
    { first: 0, last: 5 },
    { first: 9, last: 9 },
  ]);
});
