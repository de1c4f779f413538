import { useCallback, useEffect, useRef, useState } from 'react';
import {
  cancelAnimation,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { sumNumbers } from '../../utils/numbers';

const SCROLL_DURATION_MS = 500;
/** Absorbs rounding, so that no sliver of the previous card stays visible and becomes the scroll anchor. */
const OVERSHOOT = 2;
const FIRST_BATCH_SIZE = 2;
const BATCH_SIZE = 3;
const BATCH_INTERVAL_MS = 30;

/**
 * Drives a ScrollView of cards that opens at `initialIndex`. The cards below the first screen mount in batches,
 * so that the reader opens at once.
 */
export function useCardScroll(entries, initialIndex) {
  const scrollViewRef = useAnimatedRef();
  const animatedOffset = useSharedValue(null);
  const currentOffset = useRef(0);
  const heightsById = useRef(new Map());
  const [mountedCount, setMountedCount] = useState(initialIndex + FIRST_BATCH_SIZE);
  const [isPositioned, setIsPositioned] = useState(initialIndex === 0);

  useAnimatedReaction(
    () => animatedOffset.get(),
    (offset) => {
      if (offset !== null) scrollTo(scrollViewRef, 0, offset, false);
    },
  );

  useEffect(() => {
    if (!isPositioned || mountedCount >= entries.length) return undefined;
    const timer = setTimeout(() => setMountedCount(mountedCount + BATCH_SIZE), BATCH_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [entries.length, isPositioned, mountedCount]);

  // Heights are summed because a card that only moves gets no onLayout on the web. NaN until all are measured.
  const getCardOffset = useCallback(
    (index) =>
      sumNumbers(entries.slice(0, index).map((entry) => heightsById.current.get(entry.id))) + OVERSHOOT,
    [entries],
  );

  const scrollToCard = useCallback(
    (index) => {
      const offset = getCardOffset(index);
      if (Number.isNaN(offset)) return;
      animatedOffset.set(currentOffset.current);
      animatedOffset.set(withTiming(offset, { duration: SCROLL_DURATION_MS }));
    },
    [animatedOffset, getCardOffset],
  );

  function measureCard(entry, event) {
    // A screen that is covered by another reports a height of 0 on the web.
    if (event.nativeEvent.layout.height > 0)
      heightsById.current.set(entry.id, event.nativeEvent.layout.height);

    const initialOffset = isPositioned ? NaN : getCardOffset(initialIndex);
    if (Number.isNaN(initialOffset)) return;
    // onLayout can fire before the native content view has its size.
    requestAnimationFrame(() => {
      scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
      setIsPositioned(true);
    });
  }

  const scrollViewProps = {
    ref: scrollViewRef,
    // Keeps the top card in view when the font size changes. A browser does this by default.
    maintainVisibleContentPosition: { minIndexForVisible: 0 },
    scrollEventThrottle: 16,
    onScroll: (event) => {
      currentOffset.current = event.nativeEvent.contentOffset.y;
    },
    onScrollBeginDrag: () => cancelAnimation(animatedOffset),
  };
  return { scrollViewProps, mountedCount, isPositioned, measureCard, scrollToCard };
}
