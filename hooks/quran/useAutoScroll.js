import { useEffect } from 'react';
import { countWords, getScrollDistance } from '../../utils/quran/pacing';

// After a longer stall the text continues from where it was instead of catching up in one jump.
const MAX_FRAME_MS = 100;
// Scrolling stops with the last line this far down the viewport, which leaves room for what follows it.
const END_VIEWPORT_FRACTION = 0.4;

function hasReachedEnd({ fragments, scrollOffset, height }, range) {
  const { last, top, textBottom } = fragments.at(-1);
  return last === range.last && top + textBottom <= scrollOffset + height * END_VIEWPORT_FRACTION;
}

/** Scrolls the list on every frame while `isActive`, and calls `onEnd` at the end of `range`. */
export function useAutoScroll({ listRef, getGeometry, verseTexts, range, speed, isActive, onEnd }) {
  useEffect(() => {
    if (!isActive) return undefined;

    let frameId;
    let previousTimestamp;
    // The scroll view rounds its offset to pixels, which would lose a slow frame's whole distance.
    // `cursor.offset` keeps the exact value, relative to a fragment because content offsets can shift.
    let cursor;

    function moveCursor(geometry, durationMs) {
      const exactOffset = cursor
        ? geometry.getFragmentTop(cursor.index) + cursor.offset
        : geometry.scrollOffset;
      const fragment = geometry.fragments.findLast(({ top }) => top <= exactOffset) ?? geometry.fragments[0];
      const wordCount =
        fragment.index === cursor?.index ? cursor.wordCount : countWords(verseTexts, fragment);
      const y =
        exactOffset + getScrollDistance({ speed, durationMs, wordCount, height: fragment.textBottom });

      cursor = { index: fragment.index, offset: y - fragment.top, wordCount };
      listRef.current.getNativeScrollRef().scrollTo({ y, animated: false });
    }

    function handleFrame(timestamp) {
      const geometry = getGeometry();
      if (geometry.fragments.length > 0) {
        if (hasReachedEnd(geometry, range)) {
          onEnd();
          return;
        }
        moveCursor(geometry, Math.min(timestamp - (previousTimestamp ?? timestamp), MAX_FRAME_MS));
      }
      previousTimestamp = timestamp;
      frameId = requestAnimationFrame(handleFrame);
    }

    frameId = requestAnimationFrame(handleFrame);
    return () => cancelAnimationFrame(frameId);
  }, [listRef, getGeometry, verseTexts, range, speed, isActive, onEnd]);
}
