// Maps scroll offsets to verses. A measured fragment is its range { first, last } plus:
//   top, height   its extent in the list's content
//   verseOffsets  the top of each verse's first line, relative to `top`
//   textBottom    the bottom of the last line, relative to `top`
//   lineHeight
import { getPageNumber } from './verseReference';

// A single scroll event that moves further than this many viewport heights is a jump, not reading.
const JUMP_VIEWPORT_COUNT = 3;

/**
 * Returns the `y` of the line on which each verse starts.
 * `lines` come from a native onTextLayout event: their `text` values concatenate to the paragraph.
 */
export function findVerseOffsets(lines, verses) {
  let lineIndex = 0;
  let lineEnd = lines[0].text.length;
  let verseStart = 0;

  return verses.map(({ text, marker }) => {
    while (verseStart >= lineEnd && lineIndex < lines.length - 1) {
      lineIndex += 1;
      lineEnd += lines[lineIndex].text.length;
    }
    verseStart += `${text}${marker} `.length;
    return lines[lineIndex].y;
  });
}

function findFragmentAt(fragments, offset) {
  return fragments.find(({ top, height }) => offset >= top && offset < top + height);
}

/** Returns the last verse that starts at or above `offset`; above the first line that is `first - 1`. */
function findLastStartedVerse(fragment, offset) {
  return fragment.first + fragment.verseOffsets.findLastIndex((y) => fragment.top + y <= offset);
}

/**
 * Returns the verse that starts on the line at `offset`, or else the verse that continues through it.
 * Of several that start there it returns the first, unless `currentVerseIndex` is one of them.
 */
function findVerseOnLine(fragment, offset, currentVerseIndex) {
  const getVerseOffset = (verseIndex) => fragment.verseOffsets[verseIndex - fragment.first];
  const lastStartedVerse = Math.max(fragment.first, findLastStartedVerse(fragment, offset));
  const lineOffset = getVerseOffset(lastStartedVerse);
  if (offset >= fragment.top + lineOffset + fragment.lineHeight) return lastStartedVerse;

  return getVerseOffset(currentVerseIndex) === lineOffset
    ? currentVerseIndex
    : fragment.first + fragment.verseOffsets.indexOf(lineOffset);
}

/**
 * Describes what is on screen, given the measured `fragments` in list order.
 * Returns null while the fragment under the top line is not measured.
 */
export function describeViewport({ fragments, scrollOffset, height, currentVerseIndex, range }) {
  if (fragments.length === 0) return null;

  // A line counts as visible while at least half of it is.
  const halfLine = fragments[0].lineHeight / 2;
  const topOffset = Math.max(0, scrollOffset) + halfLine;
  const bottomOffset = Math.max(topOffset, scrollOffset + height - halfLine);
  const topFragment = findFragmentAt(fragments, topOffset);
  if (!topFragment) return null;

  const bottomFragment = fragments.findLast(({ top }) => top <= bottomOffset);
  const isTextBottomVisible = bottomFragment.top + bottomFragment.textBottom <= scrollOffset + height;
  return {
    verseIndex: findVerseOnLine(topFragment, topOffset, currentVerseIndex),
    // The first page whose last line has not come into view.
    nextPage: getPageNumber(isTextBottomVisible ? bottomFragment.last + 1 : bottomFragment.first),
    isLastVerseVisible: findLastStartedVerse(bottomFragment, bottomOffset) === range.last,
    isEndVisible: bottomFragment.last === range.last && isTextBottomVisible,
  };
}

/**
 * Returns the range of verses passed by scrolling `distance` from `previousVerseIndex` to `viewport`, or
 * null. The verses of the final screen cannot leave through the top, so they pass when the end appears.
 */
export function findPassedRange({ previousVerseIndex, viewport, distance, height, range }) {
  if (distance <= 0 || distance > JUMP_VIEWPORT_COUNT * height) return null;
  const last = viewport.isEndVisible ? range.last : viewport.verseIndex - 1;
  return last >= previousVerseIndex ? { first: previousVerseIndex, last } : null;
}
