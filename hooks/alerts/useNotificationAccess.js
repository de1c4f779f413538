import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { translate } from '../../locales/translate';
import {
  refreshNotificationPermission,
  requestNotificationPermission,
} from '../../redux/alerts/permissionThunks';
import { noticeShown, selectNotificationPermission } from '../../redux/sessionSlice';
import { useServices } from '../useServices';

/** Returns the notification permission and the ways to change it. */
export function useNotificationAccess() {
  const dispatch = useDispatch();
  const { notificationAccess } = useServices();
  const permission = useSelector(selectNotificationPermission);
  const showOpenFailure = () => dispatch(noticeShown(translate('notificationAccess.openFailed')));

  return {
    permission,
    isBlocked: permission !== null && permission !== 'granted',
    hasAlarmSettings: notificationAccess.hasAlarmSettings(),
    requestPermission: () => dispatch(requestNotificationPermission()),
    openSettings: () => notificationAccess.openSettings().catch(showOpenFailure),
    openAlarmSettings: () => notificationAccess.openAlarmSettings().catch(showOpenFailure),
  };
}

/** Reads the permission on mount, for a screen that can open before the first notification sync. */
export function usePermissionRefresh() {
  const dispatch = useDispatch();
  useEffect(() => {
    // The notification sync repeats a read that fails here, and reports the failure.
    dispatch(refreshNotificationPermission()).catch(() => {});
  }, [dispatch]);
}
