import { useNotificationAccess } from '../../hooks/alerts/useNotificationAccess';
import { translate } from '../../locales/translate';
import ListRow from '../layout/ListRow';
import Section from '../layout/Section';

/** Links to Android's exact-alarm page, once notifications are allowed on a phone that has it. */
export default function ExactAlarmSection() {
  const { permission, hasAlarmSettings, openAlarmSettings } = useNotificationAccess();
  if (!hasAlarmSettings || permission !== 'granted') return null;

  return (
    <Section>
      <ListRow
        icon="clock"
        title={translate('notificationAccess.exactAlarms.title')}
        subtitle={translate('notificationAccess.exactAlarms.subtitle')}
        onPress={openAlarmSettings}
      />
    </Section>
  );
}
