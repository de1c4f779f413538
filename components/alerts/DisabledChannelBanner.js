import { useIsChannelDisabled } from '../../hooks/alerts/useIsChannelDisabled';
import { useNotificationAccess } from '../../hooks/alerts/useNotificationAccess';
import { translate } from '../../locales/translate';
import Banner from '../layout/Banner';

/** Shown while notifications are allowed but the user has disabled `channelId` in Android's settings. */
export default function DisabledChannelBanner({ channelId }) {
  const { permission, openSettings } = useNotificationAccess();
  const isDisabled = useIsChannelDisabled(channelId);
  if (!isDisabled || permission !== 'granted') return null;

  const channel = translate(`notifications.channels.${channelId}`);
  return (
    <Banner
      testID="disabled-channel"
      message={translate('notificationAccess.channelDisabled', { channel })}
      action={{ label: translate('notificationAccess.openSettings'), onPress: openSettings }}
    />
  );
}
