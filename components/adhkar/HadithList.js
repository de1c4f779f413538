import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatList } from '../../locales/formats';
import { translate } from '../../locales/translate';
import AppText from '../text/AppText';
import ReadingText from '../text/ReadingText';

/** `book` is a key under "adhkar.books" for the ten main collections, and an Arabic title for any other. */
function formatCitation({ book, number, grade, grader }) {
  const bookTitle = /^[a-z]+$/.test(book) ? translate(`adhkar.books.${book}`) : book;
  return formatList([`${bookTitle} ${number}`, grade && translate('adhkar.grade', { grade, grader })]);
}

export default function HadithList({ citations }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {citations.map((citation, index) => (
        <View key={index}>
          {citation.text && <ReadingText sizeRatio={0.8}>{citation.text}</ReadingText>}
          <AppText variant="small" color="muted">
            {formatCitation(citation)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { gap: SPACE.xs, padding: SPACE.sm, borderRadius: RADIUS.md, backgroundColor: palette.page },
}));
