import { VERSE_COUNT } from '../../../constants/quranMetadata';
import { createRange } from '../../../utils/numbers';
import {
  getJuzNumber,
  getPageNumber,
  getVerseIndex,
  getVerseReference,
  isValidVerse,
} from '../../../utils/quran/verseReference';

test('every verse index converts to a valid reference and back', () => {
  const verseIndexes = createRange(VERSE_COUNT);
  expect(verseIndexes.map(getVerseReference).filter(isValidVerse).map(getVerseIndex)).toEqual(verseIndexes);
});

test.each([
  [0, 1],
  [115, 1],
  [2, 0],
  [2, 287],
  [2, 1.5],
  ['2', 1],
  [NaN, 1],
  [undefined, undefined],
])('isValidVerse rejects surah %p, ayah %p', (surah, ayah) => {
  expect(isValidVerse({ surah, ayah })).toBe(false);
});

test.each([
  [1, 1, 1, 1],
  [2, 255, 42, 3],
  [18, 1, 293, 15],
  [18, 75, 302, 16],
  [114, 6, 604, 30],
])('verse %i:%i is on page %i in juz %i', (surah, ayah, page, juz) => {
  const verseIndex = getVerseIndex({ surah, ayah });
  expect([getPageNumber(verseIndex), getJuzNumber(verseIndex)]).toEqual([page, juz]);
});
