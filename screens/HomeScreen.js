import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import DailySetCard from '../components/home/DailySetCard';
import DateAndStreak from '../components/home/DateAndStreak';
import NextPrayerCard from '../components/home/NextPrayerCard';
import ShortcutCard from '../components/home/ShortcutCard';
import Row from '../components/layout/Row';
import Screen from '../components/layout/Screen';
import ZoneChangeBanner from '../components/prayer/ZoneChangeBanner';
import QuranHomeCard from '../components/quran/QuranHomeCard';
import { DAILY_CATEGORIES, LOG_FIELD_BY_CATEGORY } from '../constants/adhkarCategories';
import { translate } from '../locales/translate';
import { selectLocation } from '../redux/prayer/locationSlice';
import { selectCurrentPrayer, selectNextPrayer } from '../redux/prayer/prayerSelectors';
import { selectToday } from '../redux/sessionSlice';
import { selectTodayLog } from '../redux/streak/logSlice';
import { selectCurrentStreak } from '../redux/streak/streakSlice';
import { getDueCategory } from '../utils/prayer/timeline';

function DailySet({ category, onPress }) {
  const isDone = useSelector((state) => selectTodayLog(state)[LOG_FIELD_BY_CATEGORY[category]]);
  const isDue = useSelector((state) => getDueCategory(selectCurrentPrayer(state)?.name) === category);
  return <DailySetCard category={category} isDone={isDone} isDue={isDue} onPress={onPress} />;
}

export default function HomeScreen({ navigation }) {
  const today = useSelector(selectToday);
  const streakDayCount = useSelector(selectCurrentStreak);
  const location = useSelector(selectLocation);
  const nextPrayer = useSelector(selectNextPrayer);
  const openSet = (category) => navigation.navigate('AdhkarSet', { category });

  return (
    <Screen
      title={translate('app.name')}
      actions={[
        {
          icon: 'settings',
          label: translate('settings.title'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    >
      <DateAndStreak
        date={today}
        streakDayCount={streakDayCount}
        onOpenStreak={() => navigation.navigate('Streak')}
      />
      <ZoneChangeBanner />
      <NextPrayerCard
        prayer={nextPrayer}
        location={location}
        onOpenTimes={() => navigation.navigate('Prayer')}
        onChooseLocation={() => navigation.navigate('Location')}
      />
      <Row canWrap style={styles.cards}>
        {DAILY_CATEGORIES.map((category) => (
          <DailySet key={category} category={category} onPress={() => openSet(category)} />
        ))}
      </Row>
      <QuranHomeCard today={today} />
      <Row canWrap style={styles.cards}>
        <ShortcutCard
          icon="compass"
          label={translate('home.qibla')}
          onPress={() => navigation.navigate('Qibla')}
        />
        <ShortcutCard
          icon="repeat"
          label={translate('home.afterPrayer')}
          onPress={() => openSet('after_prayer')}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
});
