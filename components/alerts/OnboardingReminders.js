import { StyleSheet } from 'react-native';
import { ICON_BY_NOTIFICATION_KIND, REMINDER_KINDS } from '../../constants/alerts';
import { useNotificationAccess, usePermissionRefresh } from '../../hooks/alerts/useNotificationAccess';
import { useSetting } from '../../hooks/useSetting';
import { formatTime } from '../../locales/formats';
import { translate } from '../../locales/translate';
import Button from '../controls/Button';
import EmptyState from '../layout/EmptyState';
import ListRow from '../layout/ListRow';
import Row from '../layout/Row';
import Section from '../layout/Section';
import AppText from '../text/AppText';
import ExactAlarmPrompt from './ExactAlarmPrompt';

function ReminderTimeRow({ kind }) {
  const { time } = useSetting(`${kind}Reminder`);
  return (
    <ListRow icon={ICON_BY_NOTIFICATION_KIND[kind]} title={translate(`notifications.${kind}.title`)}>
      <AppText variant="bodyBold">{formatTime(time)}</AppText>
    </ListRow>
  );
}

/** Onboarding's last step. Calls `onDone` whether the user allows notifications, refuses them or skips. */
export default function OnboardingReminders({ onDone }) {
  const { permission, hasAlarmSettings, requestPermission } = useNotificationAccess();
  const isSupported = permission !== 'unsupported';
  const needsPermission = isSupported && permission !== 'granted';
  usePermissionRefresh();

  async function enableReminders() {
    const isGranted = await requestPermission();
    const shouldOfferExactAlarms = isGranted && hasAlarmSettings;
    if (!shouldOfferExactAlarms) onDone();
  }

  if (permission === 'granted' && hasAlarmSettings) return <ExactAlarmPrompt onDone={onDone} />;

  return (
    <>
      <EmptyState
        icon="bell"
        title={translate('reminders.onboarding.title')}
        message={translate(
          isSupported ? 'reminders.onboarding.message' : 'notificationAccess.messages.unsupported',
        )}
      />
      <Section>
        {REMINDER_KINDS.map((kind) => (
          <ReminderTimeRow key={kind} kind={kind} />
        ))}
      </Section>
      {needsPermission ? (
        <Row canWrap>
          <Button
            label={translate('reminders.onboarding.enable')}
            onPress={enableReminders}
            style={styles.button}
          />
          <Button
            label={translate('reminders.onboarding.skip')}
            variant="secondary"
            onPress={onDone}
            style={styles.button}
          />
        </Row>
      ) : (
        <Button label={translate('reminders.onboarding.start')} onPress={onDone} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
