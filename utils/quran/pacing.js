import { MINUTE_MS } from '../dates';
import { sumNumbers } from '../numbers';
import { getSurahRange, getVerseReference } from './verseReference';

export const SCROLL_SPEED = { min: 1, max: 10 };

// Each speed is about a fifth faster than the one before: a juz takes from 65 minutes down to 13.
const WORDS_PER_MINUTE = [40, 48, 58, 70, 84, 100, 120, 142, 168, 200];

// Waqf, hizb and sajda signs stand between spaces but contain no letter.
const WORD = /[\u0621-\u064a\u0671]\S*/g;

export function getWordsPerMinute(speed) {
  return WORDS_PER_MINUTE[speed - SCROLL_SPEED.min];
}

export function countWords(verseTexts, { first, last }) {
  return sumNumbers(verseTexts.slice(first, last + 1).map((text) => text.match(WORD).length));
}

/** Returns how far to scroll in `durationMs` through text that sets `wordCount` words in `height`. */
export function getScrollDistance({ speed, durationMs, wordCount, height }) {
  return (durationMs / MINUTE_MS) * getWordsPerMinute(speed) * (height / wordCount);
}

/** Returns the minutes, rounded up, from the start of a verse to the end of its surah. */
export function getMinutesLeftInSurah(verseTexts, verseIndex, speed) {
  const { last } = getSurahRange(getVerseReference(verseIndex).surah);
  return Math.ceil(countWords(verseTexts, { first: verseIndex, last }) / getWordsPerMinute(speed));
}
