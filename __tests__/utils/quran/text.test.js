import { createHash } from 'node:crypto';
import verseTexts from '../../../assets/data/quran/text.json';
import {
  JUZ_STARTS,
  PAGE_COUNT,
  QUARTER_STARTS,
  SURAHS,
  VERSE_COUNT,
} from '../../../constants/quranMetadata';
import { HIZB_SIGN } from '../../../utils/quran/drawing';
import { SURAH_STARTS } from '../../../utils/quran/verseReference';

const TANZIL_UTHMANI_SHA256 = '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66';

describe('bundled Quran', () => {
  test('equals Tanzil Uthmani 1.1 in every code point', () => {
    expect(createHash('sha256').update(verseTexts.join('\n')).digest('hex')).toBe(TANZIL_UTHMANI_SHA256);
  });

  test('has the divisions of the Madinah mushaf', () => {
    const counts = [SURAHS.length, VERSE_COUNT, PAGE_COUNT, JUZ_STARTS.length, QUARTER_STARTS.length];
    expect(counts).toEqual([114, 6236, 604, 30, 240]);
  });

  test('has a hizb sign exactly where a quarter starts inside a surah', () => {
    const signedVerses = verseTexts.flatMap((text, index) => (text.startsWith(HIZB_SIGN) ? [index] : []));
    expect(signedVerses).toEqual(QUARTER_STARTS.filter((start) => !SURAH_STARTS.includes(start)));
  });
});
