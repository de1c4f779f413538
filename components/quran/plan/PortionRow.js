import { translate } from '../../../locales/translate';
import ListRow from '../../layout/ListRow';
import Icon from '../../ornaments/Icon';
import AppText from '../../text/AppText';
import { formatPage } from '../labels';

export default function PortionRow({ portion, ...rowProps }) {
  const { firstPage, pageCount, isDone } = portion;
  return (
    <ListRow
      icon="calendar"
      title={translate(isDone ? 'quran.plan.portionDone' : 'quran.plan.portion')}
      subtitle={pageCount === 1 ? formatPage(firstPage) : translate('quran.plan.portionPages', portion)}
      {...rowProps}
    >
      {isDone ? (
        <Icon name="check-circle" color="done" />
      ) : (
        <AppText variant="small" color="accent">
          {translate('quran.plan.portionProgress', portion)}
        </AppText>
      )}
    </ListRow>
  );
}
