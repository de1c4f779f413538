import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/scales';
import { formatList } from '../../locales/formats';
import Card from '../layout/Card';
import AppText from '../text/AppText';
import ReadingText from '../text/ReadingText';

const PREVIEW_WORD_COUNT = 12;

/** Cuts at a word boundary: `numberOfLines` would cut inside a word and clip its marks. */
function getOpeningWords(text) {
  const words = text.split(/[ \n]+/);
  return words.length > PREVIEW_WORD_COUNT ? `${words.slice(0, PREVIEW_WORD_COUNT).join(' ')} …` : text;
}

export default function SearchResultCard({ entry, heading, onPress }) {
  const text = entry.drawnText ?? entry.text;
  return (
    <Card testID="adhkar-search-result" onPress={onPress} style={styles.card}>
      <AppText variant="smallBold" color="accent">
        {formatList([entry.title, heading])}
      </AppText>
      {text && (
        <ReadingText isQuran={Boolean(entry.verses)} sizeRatio={0.8}>
          {getOpeningWords(text)}
        </ReadingText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.sm },
});
