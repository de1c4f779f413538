import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import SegmentedControl from '../components/controls/SegmentedControl';
import StepperRow from '../components/controls/StepperRow';
import SwitchRow from '../components/controls/SwitchRow';
import ListRow from '../components/layout/ListRow';
import Screen from '../components/layout/Screen';
import Section from '../components/layout/Section';
import ReadingText from '../components/text/ReadingText';
import { SPACE } from '../constants/scales';
import { THEME_NAMES } from '../constants/themeNames';
import { useFontScaleStepper } from '../hooks/useFontScale';
import { translate } from '../locales/translate';
import { setHideWeakAdhkar } from '../redux/adhkar/progressThunks';
import { selectLocation } from '../redux/prayer/locationSlice';
import { selectSettings, settingsChanged } from '../redux/settingsSlice';

export default function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const location = useSelector(selectLocation);
  const fontScaleStepper = useFontScaleStepper();

  const renderLink = (routeName, icon, subtitle = translate(`settings.pages.${routeName}.subtitle`)) => (
    <ListRow
      icon={icon}
      title={translate(`settings.pages.${routeName}.title`)}
      subtitle={subtitle}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <Screen title={translate('settings.title')} onBack={navigation.goBack}>
      <Section title={translate('settings.appearance')}>
        <SegmentedControl
          label={translate('settings.appearance')}
          options={THEME_NAMES.map((value) => ({ value, label: translate(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => dispatch(settingsChanged({ theme }))}
          style={styles.theme}
        />
        <View>
          <StepperRow {...fontScaleStepper} />
          <ReadingText align="center">{translate('settings.fontSample')}</ReadingText>
        </View>
      </Section>
      <Section title={translate('settings.prayerAndReminders')}>
        {renderLink('Location', 'map-pin', location?.name)}
        {renderLink('PrayerCalculation', 'sliders')}
        {renderLink('Reminders', 'bell')}
        {renderLink('PrayerAlerts', 'clock')}
      </Section>
      <Section title={translate('settings.adhkarAndCounter')}>
        <SwitchRow
          title={translate('settings.haptics')}
          subtitle={translate('settings.hapticsNote')}
          value={settings.haptics}
          onChange={(haptics) => dispatch(settingsChanged({ haptics }))}
        />
        <SwitchRow
          title={translate('settings.hideWeak')}
          subtitle={translate('settings.hideWeakNote')}
          value={settings.hideWeakAdhkar}
          onChange={(value) => dispatch(setHideWeakAdhkar(value))}
        />
      </Section>
      <Section>
        {renderLink('Backup', 'archive')}
        {renderLink('About', 'info')}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  theme: { marginVertical: SPACE.md },
});
