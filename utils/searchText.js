import { normalizeDigits } from './numbers';

// Combining marks (after NFKD these include the hamza and madda of أ إ آ ؤ ئ), tatweel, Quranic signs,
// apostrophes and invisible format characters.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u08f0-\u08f2'`\u02bb-\u02bf\u2018\u2019\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const SEPARATORS = /[^a-z0-9ء-ي]+/g;
const ARABIC_CHARACTER = /[\u0600-\u06ff]/;

// Uthmani forms of an alif that everyday spelling writes out: a dagger alif (alone, or on the waw or ya
// that it replaces) and hamza before alif. A dagger alif on a final ya stays a ya.
const UTHMANI_ALIF = /(ى\u0670[^\sء-ي]*(?=\s|$))|[وى]?\u0670|ء\u064eا/g;

const LETTER_VARIANTS = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ہ: 'ه', ھ: 'ه', ۃ: 'ه', ک: 'ك' };
const LETTER_VARIANT = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

// Keys and values are in folded letters.
const SPELLING_VARIANTS = {
  ذالك: 'ذلك',
  هاذ: 'هذ',
  هاولاء: 'هولاء',
  هاكذا: 'هكذا',
  لاكن: 'لكن',
  اولايك: 'اوليك',
  لرحمان: 'لرحمن',
  سموات: 'سماوات',
  داوود: 'داود',
  رووف: 'رءوف',
  رووس: 'رءوس',
  مسوول: 'مسيول',
  جاوو: 'جاءو',
  اليل: 'الليل',
  بصط: 'بسط',
  ويلتا: 'ويلتي',
  حسرتا: 'حسرتي',
  الزني: 'الزنا',
  للاه: 'لله',
};
const SPELLING_VARIANT = new RegExp(Object.keys(SPELLING_VARIANTS).join('|'), 'g');
// إلاه with its suffixes, but not الأهلة or الأهواز.
const LONG_ILAH = /الاه(?=(?:ا|ي|ك|كم|ه|نا|ين)?(?: |$))/g;
// The vocative is joined to its noun, so that يا أيها equals ياأيها.
const DETACHED_VOCATIVE = /(^| )(و?يا) /g;

function foldLatinText(text) {
  return text.replace(IGNORED_CHARACTERS, '').replace(/ı/g, 'i').replace(SEPARATORS, ' ');
}

function foldArabicText(text) {
  const letters = normalizeDigits(text)
    .replace(UTHMANI_ALIF, (_, finalYa) => finalYa ?? 'ا')
    .replace(IGNORED_CHARACTERS, '')
    .replace(LETTER_VARIANT, (letter) => LETTER_VARIANTS[letter]);
  return foldLatinText(letters)
    .replace(SPELLING_VARIANT, (spelling) => SPELLING_VARIANTS[spelling])
    .replace(LONG_ILAH, 'اله')
    .replace(DETACHED_VOCATIVE, '$1$2');
}

/** Folds a query or an indexed text to the form that every search in the app compares by substring. */
export function foldSearchText(text) {
  const decomposedText = text.normalize('NFKD').toLowerCase();
  const foldText = ARABIC_CHARACTER.test(decomposedText) ? foldArabicText : foldLatinText;
  return foldText(decomposedText).trim();
}
