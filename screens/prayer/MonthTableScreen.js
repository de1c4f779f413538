import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Pager from '../../components/controls/Pager';
import SegmentedControl from '../../components/controls/SegmentedControl';
import Screen from '../../components/layout/Screen';
import LocationPrompt from '../../components/prayer/LocationPrompt';
import MonthTable from '../../components/prayer/MonthTable';
import { SPACE } from '../../constants/scales';
import { useOtherClockName } from '../../hooks/prayer/useOtherClockName';
import { useSetting } from '../../hooks/useSetting';
import { formatGregorianMonth, formatHijriMonth } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { selectLocation } from '../../redux/prayer/locationSlice';
import { selectLocationDate, selectPrayerConfig } from '../../redux/prayer/prayerSelectors';
import { addDays, listMonthDates, parseDate } from '../../utils/dates';
import { getHijriDate, listHijriMonthDates } from '../../utils/hijri';
import { getPrayerDay } from '../../utils/prayer/prayerDay';

const CALENDARS = ['gregorian', 'hijri'];

/** `edges` are the `{ month, day }` of a month's first and last dates, or null outside the Hijri table. */
function formatRange(edges, monthNamesKey) {
  if (edges.includes(null)) return undefined;
  const [start, end] = edges.map(({ month, day }) => `${day} ${translate(`${monthNamesKey}.${month - 1}`)}`);
  return translate('monthTable.range', { start, end });
}

/** Returns the month that contains `date`, with its range in the other calendar as `subtitle`. */
function describeMonth(calendar, date, hijriOffset) {
  const hijriDate = getHijriDate(date, hijriOffset);
  if (calendar === 'hijri' && hijriDate) {
    const dates = listHijriMonthDates(date, hijriOffset);
    const edges = [dates[0], dates.at(-1)].map(parseDate);
    return { dates, title: formatHijriMonth(hijriDate), subtitle: formatRange(edges, 'calendar.months') };
  }
  const dates = listMonthDates(date);
  const edges = [dates[0], dates.at(-1)].map((edgeDate) => getHijriDate(edgeDate, hijriOffset));
  return { dates, title: formatGregorianMonth(date), subtitle: formatRange(edges, 'calendar.hijriMonths') };
}

function MonthBrowser({ location, ...headerProps }) {
  const config = useSelector(selectPrayerConfig);
  const today = useSelector(selectLocationDate);
  const hijriOffset = useSetting('hijriOffset');
  const otherClockName = useOtherClockName(location);
  const [calendar, setCalendar] = useState('gregorian');
  const [anchorDate, setAnchorDate] = useState(today);

  const { dates, title, subtitle } = describeMonth(calendar, anchorDate, hijriOffset);
  const days = dates.map((date) => getPrayerDay(config, date));

  function changeCalendar(nextCalendar) {
    setCalendar(nextCalendar);
    if (dates.includes(today)) setAnchorDate(today);
  }

  return (
    <Screen
      hasOwnScroll
      subtitle={otherClockName ? translate('home.cityClock', { city: otherClockName }) : location.name}
      {...headerProps}
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={translate('monthTable.calendar')}
          options={CALENDARS.map((value) => ({ value, label: translate(`monthTable.calendars.${value}`) }))}
          value={calendar}
          onChange={changeCalendar}
        />
        <Pager
          title={title}
          subtitle={subtitle}
          previous={{
            label: translate('calendar.previousMonth'),
            onPress: () => setAnchorDate(addDays(dates[0], -1)),
          }}
          next={{
            label: translate('calendar.nextMonth'),
            onPress: () => setAnchorDate(addDays(dates.at(-1), 1)),
          }}
        />
      </View>
      <MonthTable key={dates[0]} days={days} tz={config.tz} today={today} />
    </Screen>
  );
}

export default function MonthTableScreen({ navigation }) {
  const location = useSelector(selectLocation);
  const headerProps = { title: translate('monthTable.title'), onBack: navigation.goBack };
  if (location) return <MonthBrowser location={location} {...headerProps} />;

  return (
    <Screen {...headerProps}>
      <LocationPrompt onChoose={() => navigation.navigate('Location')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
