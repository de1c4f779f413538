import * as fc from 'fast-check';
import searchIndex from '../../../assets/data/quran/search-index.json';
import verseTexts from '../../../assets/data/quran/text.json';
import { drawVerse } from '../../../utils/quran/fragments';
import { searchVerses, splitAtMatch } from '../../../utils/quran/search';
import { getVerseReference } from '../../../utils/quran/verseReference';
import { foldSearchText } from '../../../utils/searchText';
import searchCases from '../../fixtures/quran-search.json';

function findReferences(query) {
  return searchVerses(searchIndex, query).matches.map(({ verseIndex }) => {
    const { surah, ayah } = getVerseReference(verseIndex);
    return `${surah}:${ayah}`;
  });
}

describe('searchVerses', () => {
  test.each(searchCases)('finds exactly the $count verses with $query', ({ query, verses }) => {
    expect(findReferences(query)).toEqual(verses.split(' '));
  });

  test('finds a phrase whose Uthmani spelling differs from the typed one', () => {
    expect(findReferences('آمنوا بالله ورسوله')).toEqual(expect.arrayContaining(['4:136', '57:7']));
  });

  test('finds a phrase across a waqf sign', () => {
    expect(findReferences('لا ريب فيه هدى')).toEqual(['2:2']);
  });

  test('finds a verse from its pasted Uthmani text and marker', () => {
    fc.assert(
      fc.property(fc.nat(verseTexts.length - 1), (verseIndex) => {
        const { text, marker } = drawVerse(verseTexts, verseIndex);
        const { matches } = searchVerses(searchIndex, text + marker);
        expect(matches.map((match) => match.verseIndex)).toContain(verseIndex);
      }),
    );
  });

  test('falls back to approximate matches for a misspelled phrase', () => {
    expect(searchVerses(searchIndex, 'على كل شئ قدير').isApproximate).toBe(true);
    expect(findReferences('على كل شئ قدير')).toEqual(findReferences('على كل شيء قدير'));
  });

  test.each(['', '  ', 'ـَ', '.*', '(', 'حاسوب', 'hello'])('finds nothing for %p', (query) => {
    expect(searchVerses(searchIndex, query)).toEqual({ matches: [], isApproximate: false });
  });
});

describe('splitAtMatch', () => {
  const splitVerse = (match) =>
    splitAtMatch(drawVerse(verseTexts, match.verseIndex).text, searchIndex[match.verseIndex], match);

  test('isolates the matched words', () => {
    const [match] = searchVerses(searchIndex, 'سنة ولا نوم').matches;
    expect(foldSearchText(splitVerse(match)[1])).toBe('سنه ولا نوم');
  });

  test('never changes the text', () => {
    const { matches } = searchVerses(searchIndex, 'ل');
    expect(matches.map((match) => splitVerse(match).join(''))).toEqual(
      matches.map(({ verseIndex }) => drawVerse(verseTexts, verseIndex).text),
    );
  });
});
