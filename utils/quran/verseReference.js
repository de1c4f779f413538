// A verse is addressed by a reference { surah, ayah } in records and links, and by its index in mushaf
// order (0 to 6235) in calculations. A range { first, last } holds indexes and includes both ends.
import { JUZ_STARTS, PAGE_STARTS, SURAHS, VERSE_COUNT } from '../../constants/quranMetadata';
import { parseInteger } from '../numbers';

function listSurahStarts() {
  const starts = [0];
  for (const surah of SURAHS.slice(0, -1)) {
    starts.push(starts.at(-1) + surah.ayahCount);
  }
  return starts;
}

export const SURAH_STARTS = listSurahStarts();

/** Returns the number, from 1, of the part that contains `verseIndex`, given each part's first index. */
function findPartNumber(starts, verseIndex) {
  return starts.findLastIndex((start) => start <= verseIndex) + 1;
}

function getPartRange(starts, partNumber) {
  return { first: starts[partNumber - 1], last: (starts[partNumber] ?? VERSE_COUNT) - 1 };
}

export function getSurah(surahNumber) {
  return SURAHS[surahNumber - 1];
}

export function isValidVerse({ surah, ayah }) {
  const ayahCount = Number.isInteger(surah) ? (getSurah(surah)?.ayahCount ?? 0) : 0;
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= ayahCount;
}

/** Parses route params, which are strings when they come from a link. Returns null for no such verse. */
export function parseVerseReference(params) {
  const [surah, ayah] = [params.surah, params.ayah].map((value) => parseInteger(String(value), 1, Infinity));
  return isValidVerse({ surah, ayah }) ? { surah, ayah } : null;
}

export function getVerseIndex({ surah, ayah }) {
  return SURAH_STARTS[surah - 1] + ayah - 1;
}

export function getVerseReference(verseIndex) {
  const surah = findPartNumber(SURAH_STARTS, verseIndex);
  return { surah, ayah: verseIndex - SURAH_STARTS[surah - 1] + 1 };
}

export const getPageNumber = (verseIndex) => findPartNumber(PAGE_STARTS, verseIndex);
export const getJuzNumber = (verseIndex) => findPartNumber(JUZ_STARTS, verseIndex);

export const getSurahRange = (surahNumber) => getPartRange(SURAH_STARTS, surahNumber);
export const getPageRange = (pageNumber) => getPartRange(PAGE_STARTS, pageNumber);
export const getJuzRange = (juzNumber) => getPartRange(JUZ_STARTS, juzNumber);

export function isInRange(verseIndex, { first, last }) {
  return verseIndex >= first && verseIndex <= last;
}
