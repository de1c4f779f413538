import { LegendList } from '@legendapp/list/react-native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FONT_SCALE, LINE_HEIGHT_RATIOS, READING_FONT_SIZE, SPACE } from '../../../constants/scales';
import { useAutoScroll } from '../../../hooks/quran/useAutoScroll';
import { useVerseTracking } from '../../../hooks/quran/useVerseTracking';
import { WEB_FOCUSABLE } from '../../../hooks/useAccessibility';
import { listFragments } from '../../../utils/quran/fragments';
import { isInRange } from '../../../utils/quran/verseReference';
import FragmentText from './FragmentText';
import PageFooter from './PageFooter';

/** A full page at the default font size. With a lower estimate, opening also lays out the page before. */
const ESTIMATED_FRAGMENT_HEIGHT = 2000;
const DRAW_DISTANCE = 500;
const MIN_LINE_HEIGHT = Math.floor(READING_FONT_SIZE * FONT_SCALE.min * LINE_HEIGHT_RATIOS.quran);

const SCROLL_VIEW_PROPS = Platform.select({
  // In a browser the list is a plain <div>, which takes DOM attributes.
  web: { 'data-testid': 'quran-text', ...WEB_FOCUSABLE },
  // A tap on the iOS status bar would lose the reading position.
  default: { testID: 'quran-text', scrollsToTop: false },
});

const getFragmentKey = (fragment) => String(fragment.first);

/**
 * The verses of `range`, opened at the `verseIndex` given on mount. `children` follow the last verse.
 * Remount it to jump, and whenever the text would wrap differently.
 */
export default function VerseList({
  verseTexts,
  range,
  verseIndex,
  highlightedVerseIndex,
  portion,
  viewportHeight,
  autoScroll,
  onViewportChange,
  onSelectVerse,
  children,
}) {
  const [initialVerseIndex] = useState(verseIndex);
  const fragments = useMemo(() => listFragments(range), [range]);
  const { listRef, listProps, isPositioned, getGeometry, handleFragmentLayout } = useVerseTracking({
    range,
    fragments,
    initialVerseIndex,
    onViewportChange,
  });
  // Neighbouring fragments are mounted only after the opened verse has been shown.
  const drawDistance = useDeferredValue(isPositioned ? DRAW_DISTANCE : 0);
  const { isActive, speed, pauseScroll } = autoScroll;
  useAutoScroll({
    listRef,
    getGeometry,
    verseTexts,
    range,
    speed,
    isActive: isActive && isPositioned,
    onEnd: pauseScroll,
  });

  const renderFragment = useCallback(
    ({ item: fragment, index }) => {
      const isLast = fragment.last === range.last;
      return (
        <View style={styles.fragment}>
          <FragmentText
            verseTexts={verseTexts}
            fragment={fragment}
            index={index}
            highlightedVerseIndex={isInRange(highlightedVerseIndex, fragment) ? highlightedVerseIndex : null}
            onSelectVerse={onSelectVerse}
            onLayoutChange={handleFragmentLayout}
          />
          {/* The space after the last line lets that line scroll to the top. */}
          <View style={isLast && { minHeight: viewportHeight - MIN_LINE_HEIGHT }}>
            <PageFooter fragment={fragment} portion={portion} />
            {isLast && children}
          </View>
        </View>
      );
    },
    [
      range,
      verseTexts,
      highlightedVerseIndex,
      onSelectVerse,
      handleFragmentLayout,
      viewportHeight,
      portion,
      children,
    ],
  );

  return (
    <View style={[styles.fill, !isPositioned && styles.hidden]}>
      <LegendList
        ref={listRef}
        data={fragments}
        extraData={renderFragment}
        renderItem={renderFragment}
        keyExtractor={getFragmentKey}
        estimatedItemSize={ESTIMATED_FRAGMENT_HEIGHT}
        drawDistance={drawDistance}
        recycleItems={false}
        showsVerticalScrollIndicator={false}
        onUserScroll={pauseScroll}
        style={styles.fill}
        {...SCROLL_VIEW_PROPS}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  fragment: { paddingHorizontal: SPACE.sm },
});
