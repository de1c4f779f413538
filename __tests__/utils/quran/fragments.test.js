import { createRange } from '../../../utils/numbers';
import { findQuarterOnPage, listFragments } from '../../../utils/quran/fragments';
import { getScopeRange, SCOPE_IDS } from '../../../utils/quran/scopes';
import { getPageNumber, getVerseReference } from '../../../utils/quran/verseReference';

const listVerseIndexes = ({ first, last }) => createRange(last - first + 1).map((offset) => first + offset);

describe('listFragments', () => {
  test.each(SCOPE_IDS)('covers each verse of the %s scope once, in order', (scopeId) => {
    const range = getScopeRange(scopeId);
    expect(listFragments(range).flatMap(listVerseIndexes)).toEqual(listVerseIndexes(range));
  });

  test('keeps each fragment within one page and one surah', () => {
    const fragments = listFragments(getScopeRange('full'));
    const locateVerse = (verseIndex) => [getPageNumber(verseIndex), getVerseReference(verseIndex).surah];

    expect(fragments).toHaveLength(662);
    expect(fragments.map(({ last }) => locateVerse(last))).toEqual(
      fragments.map(({ first }) => locateVerse(first)),
    );
  });
});

test.each([
  [1, { hizb: 1, quarter: 0 }],
  [3, null],
  [5, { hizb: 1, quarter: 1 }],
  [582, { hizb: 59, quarter: 0 }],
])('findQuarterOnPage(%i) returns %j', (pageNumber, expected) => {
  expect(findQuarterOnPage(pageNumber)).toEqual(expected);
});
