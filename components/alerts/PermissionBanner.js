import { useNotificationAccess } from '../../hooks/alerts/useNotificationAccess';
import { translate } from '../../locales/translate';
import Banner from '../layout/Banner';

/** Says why notifications cannot arrive, and offers the next step where there is one. */
export default function PermissionBanner() {
  const { permission, isBlocked, requestPermission, openSettings } = useNotificationAccess();
  if (!isBlocked) return null;

  const actionByPermission = {
    undetermined: { label: translate('notificationAccess.allow'), onPress: requestPermission },
    denied: { label: translate('notificationAccess.openSettings'), onPress: openSettings },
  };
  return (
    <Banner
      testID="notification-permission"
      message={translate(`notificationAccess.messages.${permission}`)}
      action={actionByPermission[permission]}
    />
  );
}
