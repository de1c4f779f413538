import { useDispatch, useSelector } from 'react-redux';
import RadioRow from '../../components/controls/RadioRow';
import SwitchRow from '../../components/controls/SwitchRow';
import ListRow from '../../components/layout/ListRow';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import { formatMinuteOffsets } from '../../components/prayer/labels';
import MosqueMatchLink from '../../components/prayer/MosqueMatchLink';
import OffsetRow from '../../components/prayer/OffsetRow';
import { ASR_RULES, MAX_HIJRI_OFFSET_DAYS } from '../../constants/prayerMethods';
import { formatHijriDate } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { selectPrayerConfig } from '../../redux/prayer/prayerSelectors';
import { selectToday } from '../../redux/sessionSlice';
import { selectSettings, settingsChanged } from '../../redux/settingsSlice';

function formatMethod(methodSetting, config) {
  if (methodSetting !== 'auto') return translate(`calculation.methods.${methodSetting}`);
  if (!config) return translate('calculation.automatic');
  return translate('calculation.automaticMethod', {
    method: translate(`calculation.methods.${config.method}`),
  });
}

export default function PrayerCalculationScreen({ navigation }) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const config = useSelector(selectPrayerConfig);
  const today = useSelector(selectToday);

  return (
    <Screen title={translate('settings.pages.PrayerCalculation.title')} onBack={navigation.goBack}>
      <Section>
        <ListRow
          testID="calculation-method"
          icon="globe"
          title={translate('calculation.method')}
          subtitle={formatMethod(settings.method, config)}
          onPress={() => navigation.navigate('PrayerMethod')}
        />
        <ListRow
          icon="sliders"
          title={translate('adjustments.title')}
          subtitle={formatMinuteOffsets(settings.adjustments) || translate('adjustments.none')}
          onPress={() => navigation.navigate('PrayerAdjustments')}
        />
        <MosqueMatchLink onPress={() => navigation.navigate('MosqueMatch')} />
      </Section>
      <Section
        role="radiogroup"
        title={translate('calculation.asr')}
        note={settings.asr === 'auto' && translate('calculation.asrAutomaticNote')}
      >
        {ASR_RULES.map((asr) => (
          <RadioRow
            key={asr}
            title={translate(`calculation.asrRules.${asr}.title`)}
            subtitle={translate(`calculation.asrRules.${asr}.subtitle`)}
            isSelected={asr === (config ?? settings).asr}
            onPress={() => dispatch(settingsChanged({ asr }))}
          />
        ))}
      </Section>
      <Section>
        <SwitchRow
          title={translate('calculation.ramadanIsha')}
          subtitle={translate('calculation.ramadanIshaNote')}
          value={settings.ramadanIsha}
          onChange={(ramadanIsha) => dispatch(settingsChanged({ ramadanIsha }))}
        />
      </Section>
      <Section title={translate('calculation.hijriDate')} note={translate('calculation.hijriNote')}>
        <OffsetRow
          label={translate('calculation.hijriOffset')}
          subtitle={formatHijriDate(today, settings.hijriOffset)}
          value={settings.hijriOffset}
          limit={MAX_HIJRI_OFFSET_DAYS}
          onChange={(hijriOffset) => dispatch(settingsChanged({ hijriOffset }))}
        />
      </Section>
    </Screen>
  );
}
