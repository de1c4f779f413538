import { formatList } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { FULL_SCOPE_ID } from '../../utils/quran/scopes';
import { getJuzNumber, getPageNumber, getSurah } from '../../utils/quran/verseReference';

export const formatSurah = (surah) => translate('quran.surah', { name: getSurah(surah).nameAr });
export const formatPage = (number) => translate('quran.page', { number });
export const formatJuz = (number) => translate('quran.juz', { number });
export const formatPageCount = (count) => translate('quran.pageCount', { count });
export const formatScopeName = (scopeId) => translate(`quran.scopes.${scopeId}`);

export function formatVerse({ surah, ayah }) {
  return translate('quran.verse', { name: getSurah(surah).nameAr, ayah });
}

export function formatShortVerse({ surah, ayah }) {
  return translate('quran.shortVerse', { name: getSurah(surah).nameAr, ayah });
}

export function formatJuzAndPage(verseIndex) {
  return formatList([formatJuz(getJuzNumber(verseIndex)), formatPage(getPageNumber(verseIndex))]);
}

export function formatResumeCaption({ scopeId, isFirstReading }) {
  if (isFirstReading) return translate('quran.notStarted');
  return formatList([translate('quran.lastRead'), scopeId === FULL_SCOPE_ID && formatScopeName(scopeId)]);
}
