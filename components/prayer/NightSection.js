import { formatWeekday, formatZonedTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { addDays } from '../../utils/dates';
import { getNightTimes } from '../../utils/prayer/prayerDay';
import ListRow from '../layout/ListRow';
import Section from '../layout/Section';
import AppText from '../text/AppText';

/** The night that begins on `date`, which is named after the day that follows it. */
export default function NightSection({ config, date }) {
  const night = getNightTimes(config, date);
  return (
    <Section
      title={translate('prayer.night.title', { weekday: formatWeekday(addDays(date, 1)) })}
      note={translate('prayer.night.note')}
    >
      {['middle', 'lastThird'].map((name) => (
        <ListRow
          key={name}
          accessible
          title={translate(`prayer.night.${name}`)}
          subtitle={night.isEstimate && translate('home.estimate')}
        >
          <AppText testID={`night-time-${name}`}>{formatZonedTime(night[name], config.tz)}</AppText>
        </ListRow>
      ))}
    </Section>
  );
}
