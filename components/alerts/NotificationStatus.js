import { usePermissionRefresh } from '../../hooks/alerts/useNotificationAccess';
import { useSchedulingFailure } from '../../hooks/alerts/useSchedulingFailure';
import { translate } from '../../locales/translate';
import Banner from '../layout/Banner';
import DisabledChannelBanner from './DisabledChannelBanner';
import ExactAlarmSection from './ExactAlarmSection';
import PermissionBanner from './PermissionBanner';

/** Everything that can stop or delay a notification of `channelId`, each with its remedy. */
export default function NotificationStatus({ channelId }) {
  const { isFailing, retryScheduling } = useSchedulingFailure();
  usePermissionRefresh();

  return (
    <>
      <PermissionBanner />
      <DisabledChannelBanner channelId={channelId} />
      {isFailing && (
        <Banner
          isError
          testID="scheduling-failure"
          message={translate('notificationAccess.schedulingFailed')}
          action={{ label: translate('common.retry'), onPress: retryScheduling }}
        />
      )}
      <ExactAlarmSection />
    </>
  );
}
