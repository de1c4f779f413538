import { StyleSheet, Text, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/scales';
import Touchable from '../controls/Touchable';
import Card from '../layout/Card';
import AppText from '../text/AppText';
import { formatJuzAndPage, formatVerse } from './labels';
import QuranText from './QuranText';
import { useVerseStyles } from './verseStyles';

/**
 * A drawn `verse` under its reference. `textParts` is its text as [before, highlighted, after].
 * `children` sit in the card's top corner, outside the area that calls `onPress`.
 */
export default function VerseCard({ verse, textParts = [verse.text], onPress, children }) {
  const verseStyles = useVerseStyles();
  const [before, highlighted, after] = textParts;

  return (
    <Card style={styles.card}>
      <Touchable testID="quran-verse-card" onPress={onPress} style={styles.content}>
        <View style={children && styles.headingBesideAction}>
          <AppText variant="smallBold" color="accent">
            {formatVerse(verse)}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatJuzAndPage(verse.verseIndex)}
          </AppText>
        </View>
        <QuranText sizeRatio={0.8}>
          {before}
          <Text style={verseStyles.highlight}>{highlighted}</Text>
          {after}
          <Text style={verseStyles.marker}>{verse.marker}</Text>
        </QuranText>
      </Touchable>
      {children && <View style={styles.action}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  headingBesideAction: { paddingEnd: MIN_TOUCH_SIZE },
  action: { position: 'absolute', top: SPACE.xs, end: SPACE.xs },
});
