import { StyleSheet } from 'react-native';
import { TIME_NAMES } from '../../constants/prayerMethods';
import { SPACE } from '../../constants/scales';
import { formatList } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { getZonedDate } from '../../utils/dates';
import { getZone } from '../../utils/timeZones';
import Card from '../layout/Card';
import PrayerRow from './PrayerRow';

function formatNote(day, name, tz) {
  const clockDate = getZonedDate(day.times[name], getZone(tz));
  return formatList([
    day.estimatedNames.includes(name) && translate('home.estimate'),
    name === 'isha' && day.isRamadanIsha && translate('prayer.ramadanIsha'),
    clockDate > day.date && translate('prayer.afterMidnight'),
    clockDate < day.date && translate('prayer.beforeMidnight'),
  ]);
}

/** The next prayer when it belongs to another day's table. */
function AdjacentDayRow({ labelKey, prayer, tz }) {
  return (
    <PrayerRow
      status="next"
      label={translate(labelKey, { name: translate(`prayerNames.${prayer.name}`) })}
      timestamp={prayer.timestamp}
      tz={tz}
      note={prayer.isEstimate && translate('home.estimate')}
    />
  );
}

/** The six times of `day`. Today's card always shows `nextPrayer`, even if it is yesterday's or tomorrow's. */
export default function PrayerDayCard({ day, tz, isToday, now, nextPrayer }) {
  function getStatus(name) {
    if (day.times[name] === nextPrayer.timestamp) return 'next';
    return isToday && day.times[name] <= now ? 'past' : 'normal';
  }

  return (
    <Card style={styles.card}>
      {isToday && nextPrayer.date < day.date && (
        <AdjacentDayRow labelKey="prayer.yesterdayPrayer" prayer={nextPrayer} tz={tz} />
      )}
      {TIME_NAMES.map((name) => (
        <PrayerRow
          key={name}
          status={getStatus(name)}
          label={translate(`prayerNames.${name}`)}
          timestamp={day.times[name]}
          tz={tz}
          note={formatNote(day, name, tz)}
          timeTestID={`prayer-time-${name}`}
        />
      ))}
      {isToday && nextPrayer.date > day.date && (
        <AdjacentDayRow labelKey="prayer.tomorrowPrayer" prayer={nextPrayer} tz={tz} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, gap: 0 },
});
