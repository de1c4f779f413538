/** Removes harakat, tanween, shadda and sukun, for text that is shown in the interface font. */
export function removeVowelMarks(text) {
  return text.replace(/[\u064b-\u0652]/g, '');
}
