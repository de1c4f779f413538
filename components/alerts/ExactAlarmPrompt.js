import { useNotificationAccess } from '../../hooks/alerts/useNotificationAccess';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { translate } from '../../locales/translate';
import Button from '../controls/Button';
import EmptyState from '../layout/EmptyState';

/** Onboarding's request for exact alarms, which Android 14 and later deny by default. */
export default function ExactAlarmPrompt({ onDone }) {
  const { openAlarmSettings } = useNotificationAccess();
  const title = translate('notificationAccess.exactAlarms.title');
  useAnnouncement(title);

  function openSettingsAndFinish() {
    openAlarmSettings();
    onDone();
  }

  return (
    <>
      <EmptyState icon="clock" title={title} message={translate('notificationAccess.exactAlarms.message')} />
      <Button label={translate('notificationAccess.exactAlarms.open')} onPress={openSettingsAndFinish} />
      <Button label={translate('reminders.onboarding.skip')} variant="secondary" onPress={onDone} />
    </>
  );
}
