// The stored text is Tanzil's. These mappings give its marks the shapes of the Madinah mushaf and are
// applied for drawing only: copied and shared text stays unchanged.

export const HIZB_SIGN = '\u06de';

const NO_BREAK_SPACE = '\u00a0';
const END_OF_AYAH = '\u06dd';
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

const SINGLE_VOWELS = { '\u064b': '\u064e', '\u064c': '\u064f', '\u064d': '\u0650' };
const OPEN_TANWEENS = { '\u064b': '\u08f0', '\u064c': '\u08f1', '\u064d': '\u08f2' };

const TANWEEN = /[\u064b-\u064d]/g;
const TANWEEN_BEFORE_SMALL_MEEM = /[\u064b-\u064d](?=[\u06e2\u06ed])/g;
// Waqf, hizb and sajda signs also stand between spaces, but they are not letters.
const NEXT_WORD_INITIAL = / ([\u0621-\u064a\u0671])/;
const STACKED_TANWEEN_INITIALS = 'ءأإهعحغخٱ';

function drawTanween(tanween, followingText) {
  const initial = NEXT_WORD_INITIAL.exec(followingText)?.[1];
  const isStacked = initial === undefined || STACKED_TANWEEN_INITIALS.includes(initial);
  return isStacked ? tanween : OPEN_TANWEENS[tanween];
}

/**
 * Returns `text`, a verse or a run of its words, as it is drawn.
 * `nextVerseText` is whatever follows `text`: its first word selects the shape of a final tanween.
 */
export function drawVerseText(text, nextVerseText = '') {
  return (
    text
      .replace(TANWEEN_BEFORE_SMALL_MEEM, (tanween) => SINGLE_VOWELS[tanween])
      .replace(TANWEEN, (tanween, offset) => drawTanween(tanween, `${text.slice(offset)} ${nextVerseText}`))
      .replace(/\u0652/g, '\u06e1')
      // In 2:72 a hamza sits on a dagger alif, which needs a base character of its own.
      .replace(/\u0670\u0654/g, `${NO_BREAK_SPACE}\u0670\u034f\u0654`)
      // No-break spaces keep waqf, sajda and hizb signs on the line of their word.
      .replace(/ (?=[\u06d6-\u06dc])/g, NO_BREAK_SPACE.repeat(2))
      .replace(/ \u06e9/g, `${NO_BREAK_SPACE}\u06e9`)
      .replace(/\u06de /g, `\u06de${NO_BREAK_SPACE}`)
  );
}

/** Returns the end-of-verse marker. The font encloses the digits only if the string is one text run. */
export function formatVerseMarker(ayah) {
  const digits = String(ayah).replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS[digit]);
  return `${NO_BREAK_SPACE}${END_OF_AYAH}${digits}`;
}
