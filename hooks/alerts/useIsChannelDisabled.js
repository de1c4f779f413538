import { useEffect, useState } from 'react';
import { useServices } from '../useServices';

/** Reads Android's switch for `channelId` on mount, and again when the user returns from the system settings. */
export function useIsChannelDisabled(channelId) {
  const { appLifecycle, notificationAccess } = useServices();
  const [isDisabled, setIsDisabled] = useState(false);

  useEffect(() => {
    // The notification sync reports a library that fails to load.
    const readChannel = () => notificationAccess.isChannelDisabled(channelId).then(setIsDisabled, () => {});
    readChannel();
    return appLifecycle.subscribe(readChannel);
  }, [appLifecycle, channelId, notificationAccess]);
  return isDisabled;
}
