import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import Pager from '../../components/controls/Pager';
import ListRow from '../../components/layout/ListRow';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import LocationCard from '../../components/prayer/LocationCard';
import LocationPrompt from '../../components/prayer/LocationPrompt';
import MosqueMatchLink from '../../components/prayer/MosqueMatchLink';
import NightSection from '../../components/prayer/NightSection';
import PrayerDayCard from '../../components/prayer/PrayerDayCard';
import ZoneChangeBanner from '../../components/prayer/ZoneChangeBanner';
import { useSetting } from '../../hooks/useSetting';
import { formatGregorianDate, formatHijriDate } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { selectLocation } from '../../redux/prayer/locationSlice';
import {
  selectCurrentPrayer,
  selectLocationDate,
  selectNextPrayer,
  selectPrayerConfig,
} from '../../redux/prayer/prayerSelectors';
import { selectCurrentMinute, selectToday } from '../../redux/sessionSlice';
import { addDays } from '../../utils/dates';
import { getPrayerDay } from '../../utils/prayer/prayerDay';

const ICON_BY_SETTINGS_ROUTE = { PrayerCalculation: 'sliders', PrayerAlerts: 'bell' };

function Timetable({ location, navigation }) {
  const config = useSelector(selectPrayerConfig);
  const now = useSelector(selectCurrentMinute);
  const phoneDate = useSelector(selectToday);
  const locationDate = useSelector(selectLocationDate);
  const currentPrayer = useSelector(selectCurrentPrayer);
  const nextPrayer = useSelector(selectNextPrayer);
  const hijriOffset = useSetting('hijriOffset');
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDays(locationDate, dayOffset);
  const isToday = dayOffset === 0;

  // A tab stays mounted, and a user who returns to it would take another day's times for today's.
  useEffect(() => navigation.addListener('blur', () => setDayOffset(0)), [navigation]);

  return (
    <>
      <ZoneChangeBanner />
      <LocationCard
        location={location}
        config={config}
        now={now}
        phoneDate={phoneDate}
        onChange={() => navigation.navigate('Location')}
      />
      <Pager
        title={formatHijriDate(date, hijriOffset)}
        subtitle={formatGregorianDate(date)}
        previous={{ label: translate('prayer.previousDay'), onPress: () => setDayOffset(dayOffset - 1) }}
        next={{
          testID: 'prayer-next-day',
          label: translate('prayer.nextDay'),
          onPress: () => setDayOffset(dayOffset + 1),
        }}
      />
      <PrayerDayCard
        day={getPrayerDay(config, date)}
        tz={config.tz}
        isToday={isToday}
        now={now}
        nextPrayer={nextPrayer}
      />
      {!isToday && (
        <Button variant="secondary" label={translate('prayer.backToToday')} onPress={() => setDayOffset(0)} />
      )}
      <Button icon="compass" label={translate('prayer.qibla')} onPress={() => navigation.navigate('Qibla')} />
      {/* Until Fajr, the current prayer and the night in progress are yesterday's. */}
      <NightSection config={config} date={isToday ? currentPrayer.date : date} />
      <Section>
        <MosqueMatchLink onPress={() => navigation.navigate('MosqueMatch')} />
        {Object.entries(ICON_BY_SETTINGS_ROUTE).map(([routeName, icon]) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={translate(`settings.pages.${routeName}.title`)}
            subtitle={translate(`settings.pages.${routeName}.subtitle`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Section>
    </>
  );
}

export default function PrayerScreen({ navigation }) {
  const location = useSelector(selectLocation);
  const monthAction = {
    icon: 'calendar',
    label: translate('monthTable.title'),
    onPress: () => navigation.navigate('MonthTable'),
  };

  return (
    <Screen title={translate('prayer.title')} actions={location ? [monthAction] : []}>
      {location ? (
        <Timetable location={location} navigation={navigation} />
      ) : (
        <LocationPrompt onChoose={() => navigation.navigate('Location')} />
      )}
    </Screen>
  );
}
