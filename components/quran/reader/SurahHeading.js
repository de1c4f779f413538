import { View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/scales';
import { createThemedStyles } from '../../../hooks/useTheme';
import { drawVerseText } from '../../../utils/quran/drawing';
import { hasBasmalaHeading } from '../../../utils/quran/fragments';
import Row from '../../layout/Row';
import Star from '../../ornaments/Star';
import ReadingText from '../../text/ReadingText';
import { formatSurah } from '../labels';
import QuranText from '../QuranText';

export default function SurahHeading({ surah, basmalaText }) {
  const styles = useStyles();
  return (
    <View testID={`heading-${surah}`}>
      <View style={styles.outerFrame}>
        <Row style={styles.innerFrame}>
          <Star size={20} color="accent" />
          <ReadingText
            role="heading"
            align="center"
            sizeRatio={0.9}
            allowFontScaling={false}
            style={styles.name}
          >
            {formatSurah(surah)}
          </ReadingText>
          <Star size={20} color="accent" />
        </Row>
      </View>
      {hasBasmalaHeading(surah) && <QuranText align="center">{drawVerseText(basmalaText)}</QuranText>}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  outerFrame: {
    marginTop: SPACE.md,
    marginBottom: SPACE.xs,
    marginHorizontal: SPACE.xs,
    padding: 2,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.accent,
  },
  innerFrame: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.card,
  },
  name: { flex: 1 },
}));
