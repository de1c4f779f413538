import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/scales';
import { useSetting } from '../../hooks/useSetting';
import { formatGregorianDate, formatHijriDate } from '../../locales/formats';
import { translate } from '../../locales/translate';
import Card from '../layout/Card';
import Row from '../layout/Row';
import FlameIcon from '../ornaments/FlameIcon';
import AppText from '../text/AppText';

export default function DateAndStreak({ date, streakDayCount, onOpenStreak }) {
  const hijriOffset = useSetting('hijriOffset');
  const days = translate('units.days', { count: streakDayCount });

  return (
    <Row canWrap>
      <View style={styles.dates}>
        <AppText testID="home-hijri" variant="largeBold">
          {formatHijriDate(date, hijriOffset)}
        </AppText>
        <AppText variant="small" color="muted">
          {formatGregorianDate(date)}
        </AppText>
      </View>
      <Card
        testID="home-streak"
        aria-label={translate('home.streakLabel', { days })}
        onPress={onOpenStreak}
        style={styles.streak}
      >
        <FlameIcon />
        <AppText variant="bodyBold">{days}</AppText>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  dates: { flexGrow: 1, flexBasis: 150 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingVertical: 0,
  },
});
