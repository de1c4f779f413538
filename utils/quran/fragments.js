// A fragment is the part of one surah that lies on one mushaf page. The reader draws it as one paragraph.
import { PAGE_STARTS, QUARTER_STARTS } from '../../constants/quranMetadata';
import { createRange } from '../numbers';
import { drawVerseText, formatVerseMarker } from './drawing';
import { getPageRange, getVerseReference, isInRange, SURAH_STARTS } from './verseReference';

const QUARTERS_PER_HIZB = 4;
// The basmala is verse 1 of Al-Fatiha, and At-Tawba has none.
const SURAHS_WITHOUT_BASMALA_HEADING = [1, 9];

/** Splits a verse `range` into consecutive fragment ranges. */
export function listFragments(range) {
  const starts = [...new Set([range.first, ...PAGE_STARTS, ...SURAH_STARTS])]
    .filter((start) => isInRange(start, range))
    .sort((first, second) => first - second);
  return starts.map((first, index) => ({ first, last: (starts[index + 1] ?? range.last + 1) - 1 }));
}

export function findFragmentIndex(fragments, verseIndex) {
  return fragments.findIndex((fragment) => isInRange(verseIndex, fragment));
}

export function hasBasmalaHeading(surahNumber) {
  return !SURAHS_WITHOUT_BASMALA_HEADING.includes(surahNumber);
}

/** Returns { verseIndex, surah, ayah, text, marker }, with `text` and `marker` as they are drawn. */
export function drawVerse(verseTexts, verseIndex) {
  const { surah, ayah } = getVerseReference(verseIndex);
  const text = drawVerseText(verseTexts[verseIndex], verseTexts[verseIndex + 1]);
  return { verseIndex, surah, ayah, text, marker: formatVerseMarker(ayah) };
}

export function drawFragment(verseTexts, { first, last }) {
  return createRange(last - first + 1).map((offset) => drawVerse(verseTexts, first + offset));
}

/** Returns { hizb, quarter } for the quarter (0 to 3) that starts on a page, or null if none does. */
export function findQuarterOnPage(pageNumber) {
  const pageRange = getPageRange(pageNumber);
  const index = QUARTER_STARTS.findIndex((start) => isInRange(start, pageRange));
  if (index === -1) return null;
  return { hizb: Math.floor(index / QUARTERS_PER_HIZB) + 1, quarter: index % QUARTERS_PER_HIZB };
}
