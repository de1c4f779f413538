import { formatGregorianDate, formatList, formatWeekday } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { listCompletedCategories } from '../../utils/streak';
import ListRow from '../layout/ListRow';
import Section from '../layout/Section';

export default function DayDetails({ date, log }) {
  const activities = log && [
    ...listCompletedCategories(log).map((category) => translate(`adhkar.categories.${category}`)),
    log.quranVerses > 0 && translate('units.verses', { count: log.quranVerses }),
    log.beads > 0 && translate('units.beads', { count: log.beads }),
  ];

  return (
    <Section>
      <ListRow
        accessible
        testID="day-details"
        icon="calendar"
        titleVariant="bodyBold"
        title={`${formatWeekday(date)} ${formatGregorianDate(date)}`}
        subtitle={
          activities ? formatList(activities) || translate('streak.emptyDay') : translate('common.loading')
        }
      />
    </Section>
  );
}
