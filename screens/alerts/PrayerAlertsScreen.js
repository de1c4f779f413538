import { useDispatch, useSelector } from 'react-redux';
import LeadAlertSection from '../../components/alerts/LeadAlertSection';
import NotificationStatus from '../../components/alerts/NotificationStatus';
import NotificationSwitch from '../../components/alerts/NotificationSwitch';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import LocationPrompt from '../../components/prayer/LocationPrompt';
import { OBLIGATORY_PRAYERS } from '../../constants/prayerMethods';
import { useCurrentPrayerDay } from '../../hooks/prayer/useCurrentPrayerDay';
import { formatZonedTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import { alertsChanged, selectAlerts } from '../../redux/alerts/alertsSlice';
import { selectLocation } from '../../redux/prayer/locationSlice';

function AlertSettings({ tz }) {
  const dispatch = useDispatch();
  const { prayers, leadMinutes } = useSelector(selectAlerts);
  const { times } = useCurrentPrayerDay();

  return (
    <>
      <NotificationStatus channelId="prayers" />
      <Section title={translate('prayerAlerts.atPrayer')} note={translate('prayerAlerts.renewalNote')}>
        {OBLIGATORY_PRAYERS.map((name) => (
          <NotificationSwitch
            key={name}
            title={translate(`prayerNames.${name}`)}
            subtitle={translate('prayerAlerts.today', { time: formatZonedTime(times[name], tz) })}
            value={prayers[name]}
            onChange={(isOn) => dispatch(alertsChanged({ prayers: { ...prayers, [name]: isOn } }))}
          />
        ))}
      </Section>
      <LeadAlertSection
        leadMinutes={leadMinutes}
        hasChosenPrayer={OBLIGATORY_PRAYERS.some((name) => prayers[name])}
        onChange={(minutes) => dispatch(alertsChanged({ leadMinutes: minutes }))}
      />
    </>
  );
}

export default function PrayerAlertsScreen({ navigation }) {
  const location = useSelector(selectLocation);
  return (
    <Screen
      title={translate('settings.pages.PrayerAlerts.title')}
      subtitle={location?.name}
      onBack={navigation.goBack}
    >
      {location ? (
        <AlertSettings tz={location.tz} />
      ) : (
        <LocationPrompt onChoose={() => navigation.navigate('Location')} />
      )}
    </Screen>
  );
}
