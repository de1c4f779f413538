import { memo, useMemo } from 'react';
import { Text } from 'react-native';
import { useBookmarks } from '../../../hooks/quran/useBookmarks';
import { useFragmentLayout } from '../../../hooks/quran/useFragmentLayout';
import { drawFragment } from '../../../utils/quran/fragments';
import ReadingText from '../../text/ReadingText';
import { useVerseStyles } from '../verseStyles';
import SurahHeading from './SurahHeading';
import WebLongPressArea from './WebLongPressArea';

/** The verses of `fragment` as one justified paragraph, under the surah's heading if they begin it. */
export default memo(function FragmentText({
  verseTexts,
  fragment,
  index,
  highlightedVerseIndex,
  onSelectVerse,
  onLayoutChange,
}) {
  const styles = useVerseStyles();
  const { bookmarkedIndexes } = useBookmarks();
  const verses = useMemo(() => drawFragment(verseTexts, fragment), [verseTexts, fragment]);
  const layoutProps = useFragmentLayout(index, verses, onLayoutChange);

  return (
    <WebLongPressArea onSelectVerse={onSelectVerse}>
      {verses[0].ayah === 1 && <SurahHeading surah={verses[0].surah} basmalaText={verseTexts[0]} />}
      <ReadingText
        isQuran
        testID="quran-paragraph"
        align="justify"
        textBreakStrategy="simple"
        {...layoutProps}
      >
        {verses.map(({ verseIndex, surah, ayah, text, marker }) => (
          <Text
            key={verseIndex}
            testID={`verse-${surah}-${ayah}`}
            dataSet={{ verseIndex }}
            suppressHighlighting
            onLongPress={() => onSelectVerse(verseIndex)}
            style={verseIndex === highlightedVerseIndex && styles.highlight}
          >
            {text}
            <Text style={bookmarkedIndexes.includes(verseIndex) ? styles.bookmarkedMarker : styles.marker}>
              {marker}
            </Text>{' '}
          </Text>
        ))}
      </ReadingText>
    </WebLongPressArea>
  );
});
