import { sumNumbers } from '../numbers';

/** Returns the union of `ranges` as sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const { first, last } of [...ranges].sort((left, right) => left.first - right.first)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && first <= previousRange.last + 1) {
      previousRange.last = Math.max(previousRange.last, last);
    } else {
      mergedRanges.push({ first, last });
    }
  }
  return mergedRanges;
}

export function countDistinctVerses(ranges) {
  return sumNumbers(mergeRanges(ranges).map(({ first, last }) => last - first + 1));
}
