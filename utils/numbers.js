const ARABIC_INDIC_ZERO = 0x660;
const PERSIAN_ZERO = 0x6f0;
// White space (\s includes the BOM), zero-width characters and bidirectional controls.
const PADDING = '[\\s\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069]+';
const OUTER_PADDING = new RegExp(`^${PADDING}|${PADDING}$`, 'g');

export function clampNumber(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Returns [0, 1, …, length - 1]. */
export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

export function sumNumbers(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Like String.trim, but also removes the invisible characters that Arabic keyboards and pasting add. */
export function trimInput(text) {
  return text.replace(OUTER_PADDING, '');
}

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text) {
  return text
    .replace(/[٠-٩]/g, (digit) => digit.charCodeAt(0) - ARABIC_INDIC_ZERO)
    .replace(/[۰-۹]/g, (digit) => digit.charCodeAt(0) - PERSIAN_ZERO);
}

/** Parses typed digits of any supported script. Returns null unless `text` is an integer in [min, max]. */
export function parseInteger(text, min, max) {
  const digits = normalizeDigits(trimInput(text));
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
}
