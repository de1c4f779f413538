import { memo, useMemo } from 'react';
import { useBookmarks } from '../../../hooks/quran/useBookmarks';
import { useFragmentLayout } from '../../../hooks/quran/useFragmentLayout';
import { drawFragment } from '../../../utils/quran/fragments';
import QuranText from '../QuranText';
import SurahHeading from './SurahHeading';
import VerseSpan from './VerseSpan';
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
  const { bookmarkedIndexes } = useBookmarks();
  const verses = useMemo(() => drawFragment(verseTexts, fragment), [verseTexts, fragment]);
  const layoutProps = useFragmentLayout(index, verses, onLayoutChange);

  return (
    <WebLongPressArea onSelectVerse={onSelectVerse}>
      {verses[0].ayah === 1 && <SurahHeading surah={verses[0].surah} basmalaText={verseTexts[0]} />}
      <QuranText testID="quran-paragraph" align="justify" textBreakStrategy="simple" {...layoutProps}>
        {verses.map((verse) => (
          <VerseSpan
            key={verse.verseIndex}
            verse={verse}
            isHighlighted={verse.verseIndex === highlightedVerseIndex}
            isBookmarked={bookmarkedIndexes.includes(verse.verseIndex)}
            onSelect={() => onSelectVerse(verse.verseIndex)}
          />
        ))}
      </QuranText>
    </WebLongPressArea>
  );
});
