import { loadSync as loadFont } from 'opentype.js';
import verseTexts from '../../../assets/data/quran/text.json';
import { SURAHS } from '../../../constants/quranMetadata';
import { drawVerseText, formatVerseMarker } from '../../../utils/quran/drawing';
import { drawVerse } from '../../../utils/quran/fragments';

const FONT_PATH =
  'node_modules/@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf';

const drawnVerses = verseTexts.map((_, verseIndex) => drawVerse(verseTexts, verseIndex));

function restoreStoredText(drawnText) {
  const toTanween = (firstCodePoint) => (mark) =>
    String.fromCharCode(mark.charCodeAt(0) - firstCodePoint + 0x64b);
  return drawnText
    .replace(/\u00a0\u0670\u034f\u0654/g, '\u0670\u0654')
    .replace(/\u00a0+/g, ' ')
    .replace(/\u06e1/g, '\u0652')
    .replace(/[\u08f0-\u08f2]/g, toTanween(0x8f0))
    .replace(/[\u064e-\u0650](?=[\u06e2\u06ed])/g, toTanween(0x64e));
}

describe('drawVerseText', () => {
  test('reverses to the stored text on every verse', () => {
    expect(drawnVerses.map(({ text }) => restoreStoredText(text))).toEqual(verseTexts);
  });

  test.each([
    ['a single vowel before a small meem', 'م\u064c\u06e2 ب', undefined, 'م\u064f\u06e2 ب'],
    ['an open tanween before an ordinary letter', 'د\u064bى ل', undefined, 'د\u08f0ى ل'],
    ['a stacked tanween before a throat letter', 'م\u064d ع', undefined, 'م\u064d ع'],
    ['a stacked tanween when nothing follows', 'م\u064c', undefined, 'م\u064c'],
    ['a tanween by the next verse, past its hizb sign', 'م\u064c', '\u06de و', 'م\u08f1'],
    ['a tanween by the word after a waqf sign', 'م\u064c \u06da و', 'ع', 'م\u08f1\u00a0\u00a0\u06da و'],
    ['the Madinah sukun', 'ن\u0652', undefined, 'ن\u06e1'],
    ['a base for hamza on a dagger alif', 'ر\u0670\u0654', undefined, 'ر\u00a0\u0670\u034f\u0654'],
    ['hizb and sajda signs bound to their words', '\u06de و \u06e9', undefined, '\u06de\u00a0و\u00a0\u06e9'],
  ])('draws %s', (_, text, nextVerseText, expected) => {
    expect(drawVerseText(text, nextVerseText)).toBe(expected);
  });
});

test('formatVerseMarker returns a no-break space, the end-of-ayah sign and Arabic-Indic digits', () => {
  expect(formatVerseMarker(205)).toBe('\u00a0\u06dd٢٠٥');
});

test('the reading font has a glyph for every code point drawn', () => {
  const font = loadFont(FONT_PATH);
  const texts = [
    ...drawnVerses.map(({ text, marker }) => text + marker),
    ...SURAHS.map(({ nameAr }) => nameAr),
  ];
  const characters = [...new Set(texts.join(''))];

  expect(characters.length).toBeGreaterThan(70);
  expect(characters.filter((character) => font.charToGlyphIndex(character) === 0)).toEqual([]);
});
