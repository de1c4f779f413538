import { useServices } from '../../hooks/useServices';
import { formatGregorianDate } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { getZonedDate } from '../../utils/dates';
import { sumNumbers } from '../../utils/numbers';
import { FULL_SCOPE_ID, SCOPE_IDS } from '../../utils/quran/scopes';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import Row from '../layout/Row';
import { formatShortVerse } from '../quran/labels';
import AppText from '../text/AppText';

const LIST_RECORD_NAMES = ['badges', 'sequences', 'favourites', 'customAdhkar', 'bookmarks'];

/** Returns `[key under "backup.contents", value]` for each part of the backup that is not empty. */
function listContents(records) {
  const fullScope = records[`scope:${FULL_SCOPE_ID}`];
  return [
    ['location', records.location?.name],
    ['bestStreak', records.streak?.best && translate('units.days', { count: records.streak.best })],
    ['logs', Object.keys(records).filter((name) => name.startsWith('log:')).length],
    ['readingPosition', fullScope && formatShortVerse(fullScope)],
    ['completions', sumNumbers(SCOPE_IDS.map((id) => records[`scope:${id}`]?.completions ?? 0))],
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
