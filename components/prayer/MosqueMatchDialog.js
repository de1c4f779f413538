import { StyleSheet } from 'react-native';
import { MAX_ADJUSTMENT_MINUTES, PRAYER_METHODS, OBLIGATORY_PRAYERS } from '../../constants/prayerMethods';
import { SPACE } from '../../constants/scales';
import { useSetting } from '../../hooks/useSetting';
import { formatSignedNumber, formatTime } from '../../locales/formats';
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

/** Shows the `result` of findMosqueMatch for the mosque's `times`, and asks before applying a match. */
export default function MosqueMatchDialog({ result: { match, unmatchedNames }, times, onApply, onClose }) {
  const ramadanIsha = useSetting('ramadanIsha');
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
      {OBLIGATORY_PRAYERS.map((name) => (
        <Row key={name} accessible canWrap style={styles.row}>
          <AppText style={styles.name}>{translate(`prayerNames.${name}`)}</AppText>
          <AppText color="muted">{formatTime(times[name])}</AppText>
          <AppText
            testID={`mosque-adjustment-${name}`}
            variant="bodyBold"
            align="center"
            style={styles.minutes}
          >
            {formatSignedNumber(match.adjustments[name])}
          </AppText>
        </Row>
      ))}
      {ramadanIsha && 'ramadanIshaMinutes' in PRAYER_METHODS[match.method] && (
        <AppText variant="small" color="accent">
          {translate('monthTable.ramadanNote')}
        </AppText>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.xs },
  name: { flexGrow: 1 },
  minutes: { minWidth: 40 },
});
