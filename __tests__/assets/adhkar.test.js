import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import quranMetadata from '../../assets/data/quran/metadata.json';
import verseTexts from '../../assets/data/quran/text.json';
import supplicationGroups from '../../assets/data/supplication-groups.json';
import { SET_CATEGORIES } from '../../constants/adhkarCategories';
import { readDataFile } from '../../scripts/content/dataFiles';
import { isWeakToAlbani } from '../../utils/adhkar/grades';
import { isCountable } from '../../utils/adhkar/progress';

const ARABIC_WORDS = /[ء-\u0652]+/g;
const VOWEL_MARKS = /[\u064b-\u0652]/g;
const SHORT_VOWEL = /[\u064b-\u0650]/;
// Alif, waw and ya may be long vowels, and the article's lam is silent before a shadda.
const UNMARKED_CONSONANT = /(?![اآوىي]|ل.[\u064b-\u0650]\u0651)[ء-ي](?![\u064b-\u0652])/;
const RECITED_TEXT_CHARACTERS = /^[ء-غف-\u0652 ،.:؟]+$/;
const STANDALONE_QURAN_SIGN = /^[\u06d6-\u06de\u06e9]$/;
const WEAK_GRADE = /ضعيف|منكر|شاذ|موضوع/;
const UNGRADED_BOOKS = ['bukhari', 'muslim'];

const getSetFileName = (category) => `${category.replace('_', '-')}.json`;
const getGroupFileName = (groupId) => `supplications-${groupId}.json`;
const readEntries = (fileName) => readDataFile(`adhkar/${fileName}`);
const stripVowels = (text) => text.replace(VOWEL_MARKS, '');
const listIds = (items) => items.map(({ id }) => id);
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

const fileNames = readdirSync(join(__dirname, '../../assets/data/adhkar'));
const entries = fileNames.flatMap(readEntries);
const chapterIds = supplicationGroups.flatMap((group) => listIds(group.chapters));

/** Returns ids rather than entries, so that a failed assertion names the entries to correct. */
function findEntryIds(predicate) {
  return listIds(entries.filter(predicate));
}

function hasUnvowelledWord(text = '') {
  const words = text.match(ARABIC_WORDS) ?? [];
  return words.some((word) => !SHORT_VOWEL.test(word) || UNMARKED_CONSONANT.test(word));
}

function isIntegerBetween(value, minimum, maximum) {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

function getVerseWords(surah, ayah) {
  const earlierSurahs = quranMetadata.surahs.slice(0, surah - 1);
  const startIndex = earlierSurahs.reduce((total, { ayahCount }) => total + ayahCount, 0);
  return verseTexts[startIndex + ayah - 1].split(' ');
}

function isValidVerseRange({ surah, from, to }) {
  const ayahCount = quranMetadata.surahs[surah - 1]?.ayahCount ?? 0;
  return isIntegerBetween(from, 1, ayahCount) && isIntegerBetween(to, from, ayahCount);
}

function isValidWordRange(range) {
  const firstVerseWords = getVerseWords(range.surah, range.from);
  const lastVerseWords = getVerseWords(range.surah, range.to);
  const { fromWord = 1, toWord = lastVerseWords.length } = range;
  const minimumToWord = range.from === range.to ? fromWord : 1;
  return (
    isIntegerBetween(fromWord, 1, firstVerseWords.length) &&
    isIntegerBetween(toWord, minimumToWord, lastVerseWords.length)
  );
}

function hasWordIndexOnSign({ surah, from, to, fromWord, toWord }) {
  const isSignAt = (ayah, wordNumber) =>
    wordNumber !== undefined && STANDALONE_QURAN_SIGN.test(getVerseWords(surah, ayah)[wordNumber - 1]);
  return isSignAt(from, fromWord) || isSignAt(to, toWord);
}

describe('collection', () => {
  test('has at least 450 entries', () => {
    expect(entries.length).toBeGreaterThanOrEqual(450);
  });

  test('has at least 50 Quranic supplications', () => {
    const passages = readEntries(getGroupFileName('quranic')).filter(({ verses }) => verses);
    expect(passages.length).toBeGreaterThanOrEqual(50);
  });

  test('has at least 60 prophetic supplications, excluding notes', () => {
    const supplications = readEntries(getGroupFileName('prophetic')).filter(isCountable);
    expect(supplications.length).toBeGreaterThanOrEqual(60);
  });

  test('has exactly one file per set and per supplication group', () => {
    const expectedFileNames = [
      ...SET_CATEGORIES.map(getSetFileName),
      ...listIds(supplicationGroups).map(getGroupFileName),
    ];
    expect(new Set(fileNames)).toEqual(new Set(expectedFileNames));
  });

  test.each(SET_CATEGORIES)('stores exactly the %s entries in the file of that set', (category) => {
    const expectedIds = findEntryIds((entry) => entry.category === category);
    expect(listIds(readEntries(getSetFileName(category)))).toEqual(expectedIds);
  });

  test('numbers each set and chapter contiguously from 1, in file order', () => {
    const isOutOfOrder = (entry) => {
      const siblings = entries.filter(
        ({ category, chapter }) => category === entry.category && chapter === entry.chapter,
      );
      return entry.order !== siblings.indexOf(entry) + 1;
    };
    expect(findEntryIds(isOutOfOrder)).toEqual([]);
  });
});

describe('entries', () => {
  test('have unique ids', () => {
    expect(findDuplicates(listIds(entries))).toEqual([]);
  });

  test('have a source', () => {
    expect(findEntryIds(({ source }) => !source?.trim())).toEqual([]);
  });

  test('have either text or verses', () => {
    expect(findEntryIds(({ text, verses }) => Boolean(text) === Boolean(verses?.length))).toEqual([]);
  });

  test('have a positive integer repeat count', () => {
    expect(findEntryIds(({ repeat }) => !Number.isInteger(repeat) || repeat < 1)).toEqual([]);
  });

  test('have every word of the text vowelled', () => {
    expect(findEntryIds(({ text }) => hasUnvowelledWord(text))).toEqual([]);
  });

  test('have only Arabic letters, vowel marks and punctuation in the text', () => {
    expect(findEntryIds(({ text }) => text && !RECITED_TEXT_CHARACTERS.test(text))).toEqual([]);
  });
});

describe('Quran passages', () => {
  test('have a title', () => {
    expect(findEntryIds(({ verses, title }) => verses && !title)).toEqual([]);
  });

  test('have verse ranges within their surah', () => {
    expect(findEntryIds(({ verses = [] }) => !verses.every(isValidVerseRange))).toEqual([]);
  });

  test('have word ranges within their verses', () => {
    expect(findEntryIds(({ verses = [] }) => !verses.every(isValidWordRange))).toEqual([]);
  });

  test('have no word index on a waqf, hizb or sajda sign', () => {
    expect(findEntryIds(({ verses = [] }) => verses.some(hasWordIndexOnSign))).toEqual([]);
  });
});

describe('citations', () => {
  test('give hadith text, book and number for at least 90% of non-Quran entries', () => {
    const textEntries = entries.filter(({ verses }) => !verses);
    const isComplete = ({ text, book, number }) => text && book && number;
    const citedEntries = textEntries.filter(({ hadith = [] }) => hadith.some(isComplete));
    expect(citedEntries.length / textEntries.length).toBeGreaterThanOrEqual(0.9);
  });

  test('have every word of the hadith text vowelled', () => {
    expect(findEntryIds(({ hadith = [] }) => hadith.some(({ text }) => hasUnvowelledWord(text)))).toEqual([]);
  });

  test("show the first citation's number in the source", () => {
    const omitsNumber = ({ hadith, source }) =>
      hadith && !source.split(/\D+/).includes(String(hadith[0].number));
    expect(findEntryIds(omitsNumber)).toEqual([]);
  });

  test('name a grader beside every grade outside Bukhari and Muslim', () => {
    const lacksGrader = ({ book, grade, grader }) => grade && !grader && !UNGRADED_BOOKS.includes(book);
    expect(findEntryIds(({ hadith = [] }) => hadith.some(lacksGrader))).toEqual([]);
  });

  test('show a weak first grade and its grader in the source', () => {
    const omitsWeakGrade = ({ hadith = [], source }) => {
      const { grade = '', grader } = hadith[0] ?? {};
      const phrases = [`ضعفه ${grader}`, `قال ${grader}: ${grade}`];
      return WEAK_GRADE.test(grade) && !phrases.some((phrase) => source.includes(phrase));
    };
    expect(findEntryIds(omitsWeakGrade)).toEqual([]);
  });

  test('flag exactly the six daily items that al-Albani grades weak or worse', () => {
    const flaggedIds = findEntryIds(
      (entry) => SET_CATEGORIES.includes(entry.category) && isWeakToAlbani(entry),
    );
    const expectedIdsByItem = [
      ['after-prayer-tahlil-ten'],
      ['morning-raditu-billah', 'evening-raditu-billah'],
      ['morning-ushhiduka', 'evening-ushhiduka'],
      ['morning-ma-asbaha-bi', 'evening-ma-amsa-bi'],
      ['morning-khayr-al-yawm', 'evening-khayr-al-laylah'],
      ['morning-hasbiyallah', 'evening-hasbiyallah'],
    ];
    expect(new Set(flaggedIds)).toEqual(new Set(expectedIdsByItem.flat()));
  });
});

describe('supplication chapters', () => {
  test('are listed once', () => {
    expect(findDuplicates(chapterIds)).toEqual([]);
  });

  test.each(supplicationGroups)(
    'of $id are exactly those that have entries, in file order',
    ({ id, chapters }) => {
      const usedChapterIds = new Set(readEntries(getGroupFileName(id)).map(({ chapter }) => chapter));
      expect([...usedChapterIds]).toEqual(listIds(chapters));
    },
  );
});

describe('evening set', () => {
  const eveningEntries = readEntries('evening.json').filter(({ text }) => text);
  const getUnvowelledText = (entryId) => stripVowels(eveningEntries.find(({ id }) => id === entryId).text);

  test('refers to the night throughout «أمسينا وأمسى الملك لله»', () => {
    const text = getUnvowelledText('evening-al-mulku-lillah');
    expect(text).toMatch(/^أمسينا وأمسى الملك لله/);
    expect(text).toContain('خير ما في هذه الليلة وخير ما بعدها');
    expect(text).toContain('شر ما في هذه الليلة وشر ما بعدها');
  });

  test('names the evening first in «اللهم بك أمسينا»', () => {
    expect(getUnvowelledText('evening-bika-amsayna')).toMatch(/^اللهم بك أمسينا، وبك أصبحنا/);
  });

  test('has no morning wording', () => {
    // The lookbehind exempts «وبك أصبحنا» after «أمسينا», which is the narrated evening form.
    const morningWording = /(?<!أمسينا، وبك )أصبح|هذا اليوم|ما فيه(?!ا)|بعده(?!ا)/;
    const mismatchedEntries = eveningEntries.filter(({ text }) => morningWording.test(stripVowels(text)));
    expect(listIds(mismatchedEntries)).toEqual([]);
  });
});
