import { memo } from 'react';
import { Text } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatList } from '../../locales/formats';
import { translate } from '../../locales/translate';
import AppText from '../text/AppText';
import ReadingText from '../text/ReadingText';

const VERSE_MARKER = /(\u06dd[٠-٩]+)/;

function formatPrayers(prayers) {
  const names = prayers.map((name) => translate(`prayerNames.${name}`));
  return translate('adhkar.afterPrayers', { prayers: names.join(translate('common.and')) });
}

function Passage({ drawnText }) {
  const styles = useStyles();
  // Splitting on a capture group puts the markers at the odd indexes.
  const parts = drawnText.split(VERSE_MARKER).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={styles.marker}>
        {part}
      </Text>
    ),
  );
  return <ReadingText isQuran>{parts}</ReadingText>;
}

/** What an entry says, with its title and instruction. Memoized, so a tap does not lay the text out again. */
export default memo(function DhikrText({ entry }) {
  const heading = formatList([entry.title, entry.prayers && formatPrayers(entry.prayers)]);
  return (
    <>
      {heading !== '' && (
        <AppText variant="smallBold" color="accent">
          {heading}
        </AppText>
      )}
      {entry.basmala && (
        <ReadingText isQuran align="center" sizeRatio={0.85}>
          {entry.basmala}
        </ReadingText>
      )}
      {entry.drawnText && <Passage drawnText={entry.drawnText} />}
      {!entry.verses && <ReadingText>{entry.text}</ReadingText>}
      {entry.note && (
        <AppText variant="small" color="muted">
          {entry.note}
        </AppText>
      )}
    </>
  );
});

const useStyles = createThemedStyles((palette) => ({
  marker: { color: palette.accent },
}));
