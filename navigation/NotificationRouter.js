import { useEffect } from 'react';
import { PATH_BY_NOTIFICATION_KIND } from '../constants/alerts';
import { useServices } from '../hooks/useServices';
import { getStateForPath } from './linking';

/** Opens the screen of a tapped notification. Must be rendered after the root navigator, which it resets. */
export default function NotificationRouter({ navigationRef }) {
  const { alertScheduler, reminderScheduler } = useServices();

  useEffect(() => {
    // A reset emits `beforeRemove`, so a form with unsaved text asks before it is discarded.
    const openScreen = (kind) =>
      navigationRef.resetRoot(getStateForPath(PATH_BY_NOTIFICATION_KIND[kind] ?? '/'));
    const unsubscribeFromReminders = reminderScheduler.onOpen(openScreen);
    const unsubscribeFromAlerts = alertScheduler.onOpen(openScreen);
    return () => {
      unsubscribeFromReminders();
      unsubscribeFromAlerts();
    };
  }, [alertScheduler, navigationRef, reminderScheduler]);
  return null;
}
