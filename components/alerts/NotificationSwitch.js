import { useNotificationAccess } from '../../hooks/alerts/useNotificationAccess';
import { translate } from '../../locales/translate';
import SwitchRow from '../controls/SwitchRow';

/** A SwitchRow that asks for permission when turned on, and says so while it is on without permission. */
export default function NotificationSwitch({ value, subtitle, onChange, ...rowProps }) {
  const { permission, isBlocked, requestPermission } = useNotificationAccess();

  function handleChange(isOn) {
    onChange(isOn);
    // Also when "denied", which Android 13 and later report even before the first request.
    if (isOn && isBlocked) requestPermission();
  }

  return (
    <SwitchRow
      value={value}
      subtitle={value && isBlocked ? translate(`notificationAccess.prompts.${permission}`) : subtitle}
      onChange={handleChange}
      {...rowProps}
    />
  );
}
