// A scope is a range of verses with its own reading position and completion counter. The reader opens
// either a scope, given { scopeId }, or a look-up that moves no scope, given { surah, ayah }.
import { VERSE_COUNT } from '../../constants/quranMetadata';
import { getSurahRange, getVerseIndex, getVerseReference, isInRange, isValidVerse } from './verseReference';

export const FULL_SCOPE_ID = 'full';
const FEATURED_SURAHS = { kahf: 18, baqarah: 2 };
export const SCOPE_IDS = [FULL_SCOPE_ID, ...Object.keys(FEATURED_SURAHS)];

export function getScopeRange(scopeId) {
  return scopeId === FULL_SCOPE_ID
    ? { first: 0, last: VERSE_COUNT - 1 }
    : getSurahRange(FEATURED_SURAHS[scopeId]);
}

export function getScopeStart(scopeId) {
  return getVerseReference(getScopeRange(scopeId).first);
}

export function isInScope(scopeId, reference) {
  return isValidVerse(reference) && isInRange(getVerseIndex(reference), getScopeRange(scopeId));
}

/** Counts the verses before a position and in all: of its scope, or of its surah for a look-up. */
export function getReadingProgress({ scopeId, surah, ayah }) {
  const { first, last } = scopeId ? getScopeRange(scopeId) : getSurahRange(surah);
  return { readCount: getVerseIndex({ surah, ayah }) - first, verseCount: last - first + 1 };
}

export function isScopeStarted(scope) {
  return getVerseIndex(scope) > getScopeRange(scope.id).first;
}

/** Returns what a row of the surah list opens: a scope if one has its position there, else a look-up. */
export function getSurahTarget(surahNumber, fullScopeSurah) {
  const featuredScopeId = SCOPE_IDS.find((scopeId) => FEATURED_SURAHS[scopeId] === surahNumber);
  if (featuredScopeId) return { scopeId: featuredScopeId };
  return fullScopeSurah === surahNumber ? { scopeId: FULL_SCOPE_ID } : { surah: surahNumber, ayah: 1 };
}
