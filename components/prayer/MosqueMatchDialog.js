import { StyleSheet } from 'react-native';
import { MAX_ADJUSTMENT_MINUTES, PRAYER_NAMES } from '../../constants/prayerMethods';
import { SPACE } from '../../constants/scales';
import { formatSignedNumber } from '../../locales/formats';
import { translate } from '../../locales/translate';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import Dialog from '../dialogs/Dialog';
import Row from '../layout/Row';
import AppText from '../text/AppText';

function NoMatchDialog({ unmatchedNames, onClose }) {
  const names = unmatchedNames.map((name) => translate(`prayerNames.${name}`)).join(translate('common.and'));
  return (
    <Dialog
      title={translate('mosqueMatch.noMatchTitle')}
      buttons={[{ label: translate('common.close'), onPress: onClose }]}
      onClose={onClose}
    >
      <AppText color="muted">
        {translate('mosqueMatch.noMatchMessage', { names, limit: MAX_ADJUSTMENT_MINUTES })}
      </AppText>
    </Dialog>
  );
}

/** Shows a `result` of findMosqueMatch, and asks before applying a match. */
export default function MosqueMatchDialog({ result: { match, unmatchedNames }, onApply, onClose }) {
  if (!match) return <NoMatchDialog unmatchedNames={unmatchedNames} onClose={onClose} />;

  return (
    <ConfirmDialog
      title={translate('mosqueMatch.resultTitle')}
      message={translate('mosqueMatch.resultMessage', {
        method: translate(`calculation.methods.${match.method}`),
        asr: translate(`calculation.asrRules.${match.asr}.title`),
      })}
      confirmLabel={translate('mosqueMatch.apply')}
      onConfirm={() => onApply(match)}
      onClose={onClose}
    >
      {PRAYER_NAMES.map((name) => (
        <Row key={name} accessible isSpread style={styles.row}>
          <AppText>{translate(`prayerNames.${name}`)}</AppText>
          <AppText testID={`mosque-adjustment-${name}`} variant="bodyBold">
            {formatSignedNumber(match.adjustments[name])}
          </AppText>
        </Row>
      ))}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.xs },
});
