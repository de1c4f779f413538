import { useServices } from '../../hooks/useServices';
import { formatGregorianDate } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { getZonedDate } from '../../utils/dates';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import Row from '../layout/Row';
import AppText from '../text/AppText';

const LIST_RECORD_NAMES = ['badges', 'sequences', 'favourites', 'customAdhkar'];

/** Returns `[key under "backup.contents", value]` for each part of the backup that is not empty. */
function listContents(records) {
  return [
    ['location', records.location?.name],
    ['bestStreak', records.streak?.best && translate('units.days', { count: records.streak.best })],
    ['logs', Object.keys(records).filter((name) => name.startsWith('log:')).length],
    ...LIST_RECORD_NAMES.map((name) => [name, records[name]?.length]),
  ].filter(([, value]) => value);
}

export default function RestoreDialog({ backup, onConfirm, onClose }) {
  const { clock } = useServices();
  const date = formatGregorianDate(getZonedDate(Date.parse(backup.exportedAt), clock));

  return (
    <ConfirmDialog
      title={translate('backup.confirmTitle', { date })}
      message={translate('backup.confirmMessage')}
      confirmLabel={translate('backup.confirm')}
      confirmTestID="backup-confirm"
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {listContents(backup.records).map(([key, value]) => (
        <Row key={key} accessible isSpread canWrap>
          <AppText>{translate(`backup.contents.${key}`)}</AppText>
          <AppText variant="bodyBold">{value}</AppText>
        </Row>
      ))}
    </ConfirmDialog>
  );
}
