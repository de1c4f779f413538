import * as fc from 'fast-check';
import verseTexts from '../../../assets/data/quran/text.json';
import { drawFragment, listFragments } from '../../../utils/quran/fragments';
import { getScopeRange } from '../../../utils/quran/scopes';
import { describeViewport, findPassedRange, findVerseOffsets } from '../../../utils/quran/viewport';

const LINE_HEIGHT = 60;
const RANGE = { first: 10, last: 16 };
const FRAGMENTS = [
  { first: 10, last: 14, top: 0, height: 640, verseOffsets: [120, 240, 240, 240, 480], textBottom: 600 },
  { first: 15, last: 16, top: 640, height: 700, verseOffsets: [0, 240], textBottom: 420 },
].map((fragment) => ({ ...fragment, lineHeight: LINE_HEIGHT }));

function describeAt(scrollOffset, currentVerseIndex = 10) {
  return describeViewport({
    fragments: FRAGMENTS,
    scrollOffset,
    height: 300,
    currentVerseIndex,
    range: RANGE,
  });
}

describe('findVerseOffsets', () => {
  test('finds the line of each first word, for any fragment and line length', () => {
    const fragmentArbitrary = fc.constantFrom(...listFragments(getScopeRange('full')));
    fc.assert(
      fc.property(fragmentArbitrary, fc.integer({ min: 1, max: 12 }), (fragment, wordsPerLine) => {
        const verses = drawFragment(verseTexts, fragment);
        const words = verses.flatMap(({ text, marker }) =>
          `${text}${marker}`.split(' ').map((word, index) => ({ word, startsVerse: index === 0 })),
        );
        const lines = [];
        const expectedOffsets = [];
        words.forEach(({ word, startsVerse }, index) => {
          if (index % wordsPerLine === 0) lines.push({ text: '', y: lines.length * LINE_HEIGHT });
          lines.at(-1).text += `${word} `;
          if (startsVerse) expectedOffsets.push(lines.at(-1).y);
        });

        expect(findVerseOffsets(lines, verses)).toEqual(expectedOffsets);
      }),
    );
  });
});

describe('describeViewport', () => {
  test.each([
    ['the first verse under a heading', 0, 10],
    ['the first verse during overscroll', -80, 10],
    ['the verse that continues through the top line', 180, 10],
    ['the verse that starts on the top line', 480, 14],
    ['the verse on the next line once the top line is half hidden', 451, 14],
    ['the first of several verses that start on the top line', 240, 11],
    ['the last of those verses on the line after', 300, 13],
    ['the first verse of the next fragment', 640, 15],
  ])('reports %s', (_, scrollOffset, expected) => {
    expect(describeAt(scrollOffset).verseIndex).toBe(expected);
  });

  test('keeps the current verse when it starts on the top line with others', () => {
    expect(describeAt(240, 12).verseIndex).toBe(12);
  });

  test('returns null over a fragment that is not measured', () => {
    expect(describeAt(5000)).toBeNull();
  });

  test('reports the last verse when its first line appears, and the end when its last line does', () => {
    expect(describeAt(580)).toMatchObject({ isLastVerseVisible: false, isEndVisible: false });
    expect(describeAt(640)).toMatchObject({ isLastVerseVisible: true, isEndVisible: false });
    expect(describeAt(760)).toMatchObject({ isLastVerseVisible: true, isEndVisible: true });
  });
});

describe('findPassedRange', () => {
  const findRange = (scrollOffset, distance) =>
    findPassedRange({
      previousVerseIndex: 10,
      viewport: describeAt(scrollOffset),
      distance,
      height: 300,
      range: RANGE,
    });

  test('passes the verses that left through the top', () => {
    expect(findRange(480, 480)).toEqual({ first: 10, last: 13 });
  });

  test('passes the final screen when the end appears', () => {
    expect(findRange(760, 760)).toEqual(RANGE);
  });

  test.each([
    ['within one verse', 100, 100],
    ['when scrolling back', 760, -20],
    ['without movement', 760, 0],
    ['in a jump', 640, 5000],
  ])('passes nothing %s', (_, scrollOffset, distance) => {
    expect(findRange(scrollOffset, distance)).toBeNull();
  });
});
