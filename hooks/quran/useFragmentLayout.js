import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { findVerseOffsets } from '../../utils/quran/viewport';

/** react-native-web never calls onTextLayout. Each child element of `paragraph` is one verse. */
function measureWebParagraph(paragraph) {
  const lineHeight = parseFloat(getComputedStyle(paragraph).lineHeight);
  const { top, height } = paragraph.getBoundingClientRect();
  const verseOffsets = [...paragraph.children].map((verse) => {
    const [firstLine] = verse.getClientRects();
    return Math.floor((firstLine.top + firstLine.height / 2 - top) / lineHeight) * lineHeight;
  });
  return { verseOffsets, lineHeight, height };
}

function measureNativeLines(lines, verses) {
  const lastLine = lines.at(-1);
  return {
    verseOffsets: findVerseOffsets(lines, verses),
    lineHeight: lastLine.height,
    height: lastLine.y + lastLine.height,
  };
}

function toFragmentLayout({ verseOffsets, lineHeight, height }, paragraphTop) {
  return {
    verseOffsets: verseOffsets.map((offset) => paragraphTop + offset),
    textBottom: paragraphTop + height,
    lineHeight,
  };
}

/**
 * Returns the props with which a fragment's paragraph reports where its `verses` start.
 * Calls `onLayoutChange(index, layout)` after each layout, and with a null layout on unmount.
 */
export function useFragmentLayout(index, verses, onLayoutChange) {
  const ref = useRef(null);
  const nativeEvents = useRef({});

  const reportWebLayout = useCallback(() => {
    // A paragraph on a covered screen has no boxes.
    if (!ref.current?.offsetHeight) return;
    onLayoutChange(index, toFragmentLayout(measureWebParagraph(ref.current), ref.current.offsetTop));
  }, [index, onLayoutChange]);

  // The two events arrive in either order, and neither repeats while its own values are unchanged.
  function reportNativeLayout(nativeEvent) {
    const { lines, layout } = Object.assign(nativeEvents.current, nativeEvent);
    if (layout && lines?.length > 0)
      onLayoutChange(index, toFragmentLayout(measureNativeLines(lines, verses), layout.y));
  }

  useLayoutEffect(() => {
    // A browser's first onLayout comes a frame later.
    if (Platform.OS === 'web') reportWebLayout();
    return () => onLayoutChange(index, null);
  }, [index, onLayoutChange, reportWebLayout]);

  if (Platform.OS === 'web') return { ref, onLayout: reportWebLayout };
  return {
    onLayout: ({ nativeEvent: { layout } }) => reportNativeLayout({ layout }),
    onTextLayout: ({ nativeEvent: { lines } }) => reportNativeLayout({ lines }),
  };
}
