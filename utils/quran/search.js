import { encodeSearchKey } from '../searchKey';
import { foldSearchText } from '../searchText';

// Spellings of one word differ mostly in long vowels, hamza, doubled letters and spaces.
const WEAK_CHARACTERS = `[${encodeSearchKey('اويء')} ]`;
// Shorter consonant skeletons match unrelated words.
const MIN_SKELETON_LENGTH = 5;
// A verse marker, a closing quotation bracket or a bracketed number.
const END_OF_PASTED_VERSE = /[\u06dd\ufd3e]|[\ufd3f(][\d٠-٩]/;

const countSpaces = (text) => text.split(' ').length - 1;

function findMatches(searchIndex, pattern) {
  const matches = [];
  searchIndex.forEach((text, verseIndex) => {
    const match = pattern.exec(text);
    if (match) matches.push({ verseIndex, start: match.index, end: match.index + match[0].trimEnd().length });
  });
  return matches;
}

function findApproximateMatches(searchIndex, phrase) {
  const skeleton = phrase.replace(new RegExp(WEAK_CHARACTERS, 'g'), '').replace(/(.)\1+/g, '$1');
  if (skeleton.length < MIN_SKELETON_LENGTH) return [];

  const leadingLetters = [...skeleton.slice(0, -1)].map((letter) => `(?:${letter}${WEAK_CHARACTERS}*)+`);
  return findMatches(searchIndex, new RegExp(leadingLetters.join('') + skeleton.at(-1)));
}

/**
 * Returns { matches, isApproximate }. A match is { verseIndex, start, end }, with offsets into the
 * verse's entry in `searchIndex`. Approximate matches are returned only when there is no exact one.
 */
export function searchVerses(searchIndex, query) {
  // Folding leaves no regular expression syntax in the phrase.
  const phrase = encodeSearchKey(foldSearchText(query.split(END_OF_PASTED_VERSE)[0]));
  if (phrase === '') return { matches: [], isApproximate: false };

  const exactMatches = findMatches(searchIndex, new RegExp(phrase));
  if (exactMatches.length > 0) return { matches: exactMatches, isApproximate: false };

  const matches = findApproximateMatches(searchIndex, phrase);
  return { matches, isApproximate: matches.length > 0 };
}

/**
 * Splits a verse's `drawnText` into [before, matched, after] at word boundaries. Nothing is matched in
 * the few verses whose Uthmani and everyday spellings have different word counts.
 */
export function splitAtMatch(drawnText, indexedText, { start, end }) {
  if (countSpaces(drawnText) !== countSpaces(indexedText)) return [drawnText, '', ''];

  // Splitting on a capture group puts the words at the even indexes.
  const tokens = drawnText.split(/( )/);
  const startToken = 2 * countSpaces(indexedText.slice(0, start));
  const endToken = 2 * countSpaces(indexedText.slice(0, end)) + 1;
  const parts = [tokens.slice(0, startToken), tokens.slice(startToken, endToken), tokens.slice(endToken)];
  return parts.map((part) => part.join(''));
}
