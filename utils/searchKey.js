// Hermes stores an ASCII string in one byte a character and any other string in two, so the large prebuilt
// indexes are encoded. Folded text has no capitals or symbols, so distinct texts keep distinct keys.
const FOLDED_LETTERS = 'ءابتثجحخدذرزسشصضطظعغفقكلمنهوي';
const ASCII_SUBSTITUTES = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ#%&';
const FOLDED_LETTER = new RegExp(`[${FOLDED_LETTERS}]`, 'g');

/** Replaces each Arabic letter of `foldedText` with one ASCII character that is literal in a regular expression. */
export function encodeSearchKey(foldedText) {
  return foldedText.replace(FOLDED_LETTER, (letter) => ASCII_SUBSTITUTES[FOLDED_LETTERS.indexOf(letter)]);
}
