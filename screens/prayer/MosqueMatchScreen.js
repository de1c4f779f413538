import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import TimeStepper from '../../components/controls/TimeStepper';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import LocationPrompt from '../../components/prayer/LocationPrompt';
import MosqueMatchDialog from '../../components/prayer/MosqueMatchDialog';
import AppText from '../../components/text/AppText';
import { OBLIGATORY_PRAYERS } from '../../constants/prayerMethods';
import { SPACE } from '../../constants/scales';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatGregorianDate, formatList, formatTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { applyMosqueMatch } from '../../redux/prayer/adjustmentThunks';
import { selectLocation } from '../../redux/prayer/locationSlice';
import { selectLocationDate, selectPrayerConfig } from '../../redux/prayer/prayerSelectors';
import { findMosqueMatch, getAdhanTimes } from '../../utils/prayer/mosqueMatch';

function AdhanField({ name, time, onChange }) {
  const label = translate(`prayerNames.${name}`);
  return (
    <View style={styles.field}>
      <Row isSpread>
        <AppText variant="bodyBold">{label}</AppText>
        <AppText testID={`mosque-time-${name}`} variant="bodyBold" color="accent">
          {formatTime(time)}
        </AppText>
      </Row>
      <TimeStepper label={label} time={time} onChange={onChange} />
    </View>
  );
}

function MosqueMatchForm({ location, ...headerProps }) {
  const dispatch = useDispatch();
  const config = useSelector(selectPrayerConfig);
  const today = useSelector(selectLocationDate);
  // The entered times stay those of one date, even if midnight passes.
  const [date] = useState(today);
  const currentTimes = getAdhanTimes(config, date);
  const [times, setTimes] = useState(currentTimes);
  const [result, setResult] = useState(null);
  const hasChanges = OBLIGATORY_PRAYERS.some((name) => times[name] !== currentTimes[name]);
  const { discardDialog, closeForm } = useDiscardGuard(hasChanges);

  function applyMatch(match) {
    dispatch(applyMosqueMatch(match));
    closeForm();
  }

  const findButton = (
    <Button
      label={translate('mosqueMatch.find')}
      onPress={() => setResult(findMosqueMatch(config, date, times))}
    />
  );

  return (
    <Screen
      subtitle={formatList([location.name, formatGregorianDate(date)])}
      footer={findButton}
      {...headerProps}
    >
      <AppText variant="small" color="muted">
        {translate('mosqueMatch.instructions')}
      </AppText>
      <Section>
        {OBLIGATORY_PRAYERS.map((name) => (
          <AdhanField
            key={name}
            name={name}
            time={times[name]}
            onChange={(time) => setTimes({ ...times, [name]: time })}
          />
        ))}
      </Section>
      {result && (
        <MosqueMatchDialog
          result={result}
          times={times}
          onApply={applyMatch}
          onClose={() => setResult(null)}
        />
      )}
      {discardDialog && <ConfirmDialog {...discardDialog} />}
    </Screen>
  );
}

export default function MosqueMatchScreen({ navigation }) {
  const location = useSelector(selectLocation);
  const headerProps = { title: translate('mosqueMatch.title'), onBack: navigation.goBack };
  if (location) return <MosqueMatchForm location={location} {...headerProps} />;

  return (
    <Screen {...headerProps}>
      <LocationPrompt onChoose={() => navigation.navigate('Location')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: SPACE.sm },
});
