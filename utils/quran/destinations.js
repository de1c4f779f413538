// Parses "go to" input: a surah name, a verse (2:255, البقرة 255), a page (صفحة 50) or a juz (جزء 3).
import { JUZ_STARTS, PAGE_COUNT, SURAHS } from '../../constants/quranMetadata';
import { foldSearchText } from '../searchText';
import {
  getJuzRange,
  getPageRange,
  getSurah,
  getSurahRange,
  getVerseReference,
  isValidVerse,
} from './verseReference';

// A prefix such as ال starts most surah names.
const MAX_DESTINATION_COUNT = 5;

const PART_KINDS = {
  page: { count: PAGE_COUNT, getRange: getPageRange, keyword: /^(ص|(ال)?صفحه)$/ },
  surah: { count: SURAHS.length, getRange: getSurahRange, keyword: /^(ال)?سوره$/ },
  juz: { count: JUZ_STARTS.length, getRange: getJuzRange, keyword: /^(ج|(ال)?جزء)$/ },
};

// Other names in common use, by surah number.
const SURAH_ALIASES = {
  9: 'براءة',
  17: 'بني إسرائيل',
  36: 'ياسين',
  38: 'صاد',
  50: 'قاف',
  67: 'تبارك',
  76: 'الدهر',
  78: 'عم',
  94: 'الانشراح',
  111: 'اللهب',
};

const SURAH_PREFIX = /^سوره /;
const AYAH_SUFFIX = / (ال)?ايه$/;

const foldName = (name) => foldSearchText(name).replace(/ /g, '');

/** Returns the numbers of the surahs whose name starts with `name`, or only the exact match if any. */
function findSurahsByName(name) {
  const typedName = foldName(name);
  const spellingsBySurah = SURAHS.map(({ number, nameAr }) =>
    [nameAr, SURAH_ALIASES[number] ?? nameAr]
      .map(foldName)
      .flatMap((text) => [text, text.replace(/^ال/, '')]),
  );
  const findSurahs = (isMatch) =>
    spellingsBySurah.flatMap((spellings, index) => (spellings.some(isMatch) ? [index + 1] : []));

  const exactMatches = findSurahs((spelling) => spelling === typedName);
  return exactMatches.length > 0 ? exactMatches : findSurahs((spelling) => spelling.startsWith(typedName));
}

function resolvePart(kind, number) {
  const { count, getRange } = PART_KINDS[kind];
  if (number < 1 || number > count) return { kind, max: count };
  return { kind, number, reference: getVerseReference(getRange(number).first) };
}

function resolveVerse(surah, ayah) {
  if (!getSurah(surah)) return resolvePart('surah', surah);
  if (!isValidVerse({ surah, ayah })) return { kind: 'verse', surah, max: getSurah(surah).ayahCount };
  return { kind: 'verse', reference: { surah, ayah } };
}

function listCandidates(name, numbers) {
  if (numbers.length === 0) {
    return name === '' ? [] : findSurahsByName(name).map((surah) => resolvePart('surah', surah));
  }

  const kinds = Object.keys(PART_KINDS).filter((kind) => name === '' || PART_KINDS[kind].keyword.test(name));
  if (numbers.length > 1) {
    return numbers.length === 2 && kinds.includes('surah') ? [resolveVerse(...numbers)] : [];
  }

  const surahs = name === '' ? [] : findSurahsByName(name);
  return [
    ...kinds.map((kind) => resolvePart(kind, numbers[0])),
    ...surahs.map((surah) => resolveVerse(surah, numbers[0])),
  ];
}

/**
 * Returns { destinations, rangeError }. A destination is { kind, number?, reference }. `rangeError` is
 * { kind, max, surah? } when `query` has the form of a destination but its number is out of range.
 */
export function findDestinations(query) {
  const text = foldSearchText(query);
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const name = (text.match(/[^\d ]+/g) ?? []).join(' ').replace(AYAH_SUFFIX, '').replace(SURAH_PREFIX, '');

  const candidates = listCandidates(name, numbers);
  const destinations = candidates.filter((candidate) => candidate.reference).slice(0, MAX_DESTINATION_COUNT);
  return { destinations, rangeError: destinations.length === 0 ? (candidates[0] ?? null) : null };
}
