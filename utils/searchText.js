import { normalizeDigits } from './numbers';

// Combining marks (after NFKD these include the hamza and madda of أ إ آ ؤ ئ), tatweel, Quranic signs,
// apostrophes and invisible format characters.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u08f0-\u08f2'`\u02bb-\u02bf\u2018\u2019\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const LETTER_VARIANTS = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك', ı: 'i' };
const SEPARATORS = /[^a-z0-9ء-ي]+/g;

/** Folds a query or an indexed text to the form that every search in the app compares. */
export function foldSearchText(text) {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ٱىیةکı]/g, (letter) => LETTER_VARIANTS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}
