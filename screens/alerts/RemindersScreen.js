import { useDispatch, useSelector } from 'react-redux';
import AdhkarReminderRow from '../../components/alerts/AdhkarReminderRow';
import NotificationStatus from '../../components/alerts/NotificationStatus';
import ReminderRow from '../../components/alerts/ReminderRow';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import { REMINDER_KINDS } from '../../constants/alerts';
import { translate } from '../../locales/translate';
import { alertsChanged, selectAlerts } from '../../redux/alerts/alertsSlice';

export default function RemindersScreen({ navigation }) {
  const dispatch = useDispatch();
  const alerts = useSelector(selectAlerts);

  const renderAlertRow = (kind) => (
    <ReminderRow
      kind={kind}
      reminder={alerts[kind]}
      onChange={(reminder) => dispatch(alertsChanged({ [kind]: reminder }))}
    />
  );

  return (
    <Screen title={translate('settings.pages.Reminders.title')} onBack={navigation.goBack}>
      <NotificationStatus channelId="reminders" />
      <Section title={translate('reminders.adhkar')}>
        {REMINDER_KINDS.map((kind) => (
          <AdhkarReminderRow
            key={kind}
            kind={kind}
            onChooseLocation={() => navigation.navigate('Location')}
          />
        ))}
        {renderAlertRow('bedtime')}
      </Section>
      <Section title={translate('reminders.quran')}>
        {renderAlertRow('reading')}
        {renderAlertRow('kahf')}
      </Section>
    </Screen>
  );
}
