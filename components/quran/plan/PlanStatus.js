import { PAGE_COUNT } from '../../../constants/quranMetadata';
import { formatGregorianDate } from '../../../locales/formats';
import { translate } from '../../../locales/translate';
import Button from '../../controls/Button';
import Banner from '../../layout/Banner';
import Card from '../../layout/Card';
import ListRow from '../../layout/ListRow';
import ProgressBar from '../../layout/ProgressBar';
import Section from '../../layout/Section';
import AppText from '../../text/AppText';
import { formatPageCount } from '../labels';
import PortionRow from './PortionRow';

export default function PlanStatus({ plan, portion, today, onRead }) {
  const isPastEndDate = today > plan.endDate;
  return (
    <>
      <Card>
        {portion ? (
          <>
            <PortionRow portion={portion} titleVariant="largeBold" />
            <ProgressBar
              value={portion.readPageCount}
              max={portion.pageCount}
              label={translate('quran.plan.portion')}
            />
          </>
        ) : (
          <ListRow
            icon="calendar"
            titleVariant="bodyBold"
            title={translate('quran.plan.startsOn', { date: formatGregorianDate(plan.startDate) })}
          />
        )}
        <Button icon="book-open" label={translate('quran.plan.read')} onPress={onRead} />
      </Card>
      {isPastEndDate && <Banner message={translate('quran.plan.extended')} />}
      <Section>
        {!isPastEndDate && (
          <ListRow title={translate('quran.plan.endDate')}>
            <AppText variant="bodyBold">{formatGregorianDate(plan.endDate)}</AppText>
          </ListRow>
        )}
        <ListRow title={translate('quran.plan.remaining')}>
          <AppText variant="bodyBold">{formatPageCount(PAGE_COUNT - plan.nextPage + 1)}</AppText>
        </ListRow>
      </Section>
    </>
  );
}
