import metadata from '../assets/data/quran/metadata.json';

/** { number, nameAr, ayahCount, type } in mushaf order. */
export const SURAHS = metadata.surahs;

/** The index of the first verse of each page of the Madinah mushaf. Verse indexes run from 0 to 6235. */
export const PAGE_STARTS = metadata.pageStarts;

/** The index of the first verse of each juz. */
export const JUZ_STARTS = metadata.juzStarts;

/** The index of the first verse of each quarter of a hizb. */
export const QUARTER_STARTS = metadata.quarterStarts;

export const VERSE_COUNT = SURAHS.reduce((count, surah) => count + surah.ayahCount, 0);
export const PAGE_COUNT = PAGE_STARTS.length;
