import * as fc from 'fast-check';
import verseTexts from '../../../assets/data/quran/text.json';
import { MINUTE_MS } from '../../../utils/dates';
import {
  countWords,
  getMinutesLeftInSurah,
  getScrollDistance,
  getWordsPerMinute,
  SCROLL_SPEED,
} from '../../../utils/quran/pacing';
import { getSurahRange, getVerseIndex } from '../../../utils/quran/verseReference';

test('each speed is faster than the one before', () => {
  for (let speed = SCROLL_SPEED.min; speed < SCROLL_SPEED.max; speed += 1) {
    expect(getWordsPerMinute(speed + 1)).toBeGreaterThan(getWordsPerMinute(speed));
  }
});

test('countWords does not count waqf signs', () => {
  const ayatAlKursi = getVerseIndex({ surah: 2, ayah: 255 });
  expect(countWords(verseTexts, { first: ayatAlKursi, last: ayatAlKursi })).toBe(50);
});

test('a fragment takes the same time at every height', () => {
  const speedArbitrary = fc.integer({ min: SCROLL_SPEED.min, max: SCROLL_SPEED.max });
  fc.assert(
    fc.property(speedArbitrary, fc.integer({ min: 100, max: 8000 }), (speed, height) => {
      const wordCount = getWordsPerMinute(speed);
      expect(getScrollDistance({ speed, durationMs: MINUTE_MS, wordCount, height })).toBeCloseTo(height);
    }),
  );
});

test('getMinutesLeftInSurah falls from the whole surah to one minute', () => {
  const { first, last } = getSurahRange(18);
  expect(getMinutesLeftInSurah(verseTexts, first, 6)).toBe(16);
  expect(getMinutesLeftInSurah(verseTexts, last, 6)).toBe(1);
});
