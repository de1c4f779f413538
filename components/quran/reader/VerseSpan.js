import { Text } from 'react-native';
import { useVerseStyles } from '../verseStyles';

/**
 * One verse of a paragraph. A long press on it, or a press on its marker, calls `onSelect`.
 * Screen readers expose nested Text only as links, which they can press but not long-press. So the marker
 * keeps the link role that React Native gives to pressable Text, and the verse opts out of it.
 */
export default function VerseSpan({ verse, isHighlighted, isBookmarked, onSelect }) {
  const styles = useVerseStyles();
  const { verseIndex, surah, ayah, text, marker } = verse;

  return (
    <Text
      testID={`verse-${surah}-${ayah}`}
      dataSet={{ verseIndex }}
      // Not `role`, which the marker would inherit in place of its own.
      accessibilityRole="text"
      suppressHighlighting
      onLongPress={onSelect}
      style={[styles.verse, isHighlighted && styles.highlight]}
    >
      {text}
      <Text
        onPress={onSelect}
        onLongPress={onSelect}
        style={isBookmarked ? styles.bookmarkedMarker : styles.marker}
      >
        {`${marker} `}
      </Text>
    </Text>
  );
}
