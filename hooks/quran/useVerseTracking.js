import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { findFragmentIndex } from '../../utils/quran/fragments';
import { isInRange } from '../../utils/quran/verseReference';
import { describeViewport, findPassedRange } from '../../utils/quran/viewport';

// The list's own corrections round to a pixel, and must not count as scrolling.
const MIN_SCROLL_DISTANCE = 2;

/** Without `viewPosition`, the list aligns its last item with the bottom edge. */
const alignWithTop = (index) => ({ index, viewPosition: 0 });

/** Combines the list's item positions with the text layouts into the measured fragments of viewport.js. */
function readGeometry(list, fragments, layoutsByIndex) {
  const { scroll, scrollLength, positionAtIndex, sizeAtIndex } = list.getState();
  const measuredFragments = [...layoutsByIndex]
    .map(([index, layout]) => ({
      ...fragments[index],
      ...layout,
      index,
      top: positionAtIndex(index),
      height: sizeAtIndex(index),
    }))
    .filter(({ height }) => height > 0)
    .sort((first, second) => first.index - second.index);
  return {
    fragments: measuredFragments,
    scrollOffset: scroll,
    height: scrollLength,
    getFragmentTop: positionAtIndex,
  };
}

/**
 * Returns the distance scrolled since the `previous` report. Scrolling back measures earlier fragments,
 * which shifts the content. Native events already in flight then `mayBeStale`, and look like a step forward.
 */
function measureMovement(previous, { scrollOffset, getFragmentTop }) {
  if (!previous) return { distance: 0, mayBeStale: false };

  const contentShift = getFragmentTop(previous.index) - previous.top;
  return {
    distance: scrollOffset - previous.scrollOffset - contentShift,
    mayBeStale: previous.distance < 0 && (previous.mayBeStale || contentShift !== 0),
  };
}

/**
 * Scrolls a list of `fragments` to the first line of `initialVerseIndex`, and from then on calls
 * `onViewportChange(viewport, { hasMoved, passedRange })` whenever the list scrolls or is measured.
 */
export function useVerseTracking({ range, fragments, initialVerseIndex, onViewportChange }) {
  const listRef = useRef(null);
  const layoutsByIndex = useRef(new Map());
  const previousReport = useRef(null);
  const [isListReady, setIsListReady] = useState(false);
  const [initialOffset, setInitialOffset] = useState(null);
  const [isPositioned, setIsPositioned] = useState(false);
  const [layoutCount, setLayoutCount] = useState(0);
  const initialIndex = findFragmentIndex(fragments, initialVerseIndex);

  const getGeometry = useCallback(
    () => readGeometry(listRef.current, fragments, layoutsByIndex.current),
    [fragments],
  );

  const handleFragmentLayout = useCallback(
    (index, layout) => {
      if (!layout) {
        layoutsByIndex.current.delete(index);
        return;
      }
      layoutsByIndex.current.set(index, layout);
      setLayoutCount((count) => count + 1);

      if (index === initialIndex) {
        // The first verse of a fragment opens with the surah heading above it, if there is one.
        const versePosition = initialVerseIndex - fragments[index].first;
        setInitialOffset(versePosition === 0 ? 0 : layout.verseOffsets[versePosition]);
      }
    },
    [fragments, initialIndex, initialVerseIndex],
  );

  useLayoutEffect(() => {
    if (isPositioned || !isListReady || initialOffset === null) return;
    listRef.current
      .scrollToIndex({ ...alignWithTop(initialIndex), viewOffset: -initialOffset, animated: false })
      .then(() => setIsPositioned(true));
  }, [isPositioned, isListReady, initialIndex, initialOffset]);

  const reportViewport = useCallback(() => {
    if (!isPositioned) return;

    const geometry = getGeometry();
    const { scrollOffset, height } = geometry;
    const previous = previousReport.current;
    const previousVerseIndex = previous?.verseIndex ?? initialVerseIndex;
    const viewport = describeViewport({ ...geometry, range, currentVerseIndex: previousVerseIndex });
    if (!viewport) return;

    const { distance, mayBeStale } = measureMovement(previous, geometry);
    const hasMoved = Math.abs(distance) >= MIN_SCROLL_DISTANCE;
    if (!previous || hasMoved) {
      const { index, top } = geometry.fragments.find((fragment) => isInRange(viewport.verseIndex, fragment));
      previousReport.current = {
        verseIndex: viewport.verseIndex,
        index,
        top,
        scrollOffset,
        distance,
        mayBeStale,
      };
    }
    const passedRange = mayBeStale
      ? null
      : findPassedRange({ previousVerseIndex, viewport, distance, height, range });
    onViewportChange(viewport, { hasMoved, passedRange });
  }, [isPositioned, getGeometry, range, initialVerseIndex, onViewportChange]);

  // A fast scroll can end over a fragment that is measured only afterwards.
  useEffect(reportViewport, [reportViewport, layoutCount]);

  const initialScrollProps = useMemo(
    () => ({ initialScrollIndex: alignWithTop(initialIndex), onReady: () => setIsListReady(true) }),
    [initialIndex],
  );
  const listProps = { ...initialScrollProps, onScroll: reportViewport };
  return { listRef, listProps, isPositioned, getGeometry, handleFragmentLayout };
}
