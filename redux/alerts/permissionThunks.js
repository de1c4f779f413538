import { translate } from '../../locales/translate';
import { noticeShown, notificationPermissionChanged } from '../sessionSlice';

/** Reads the system's permission into the session, and resolves to it. */
export const refreshNotificationPermission =
  () =>
  async (dispatch, getState, { notificationAccess }) => {
    const permission = await notificationAccess.getPermission();
    dispatch(notificationPermissionChanged(permission));
    return permission;
  };

/** Asks the user, if the system still allows that. Resolves to whether the permission is granted. */
export const requestNotificationPermission =
  () =>
  async (dispatch, getState, { reminderScheduler }) => {
    try {
      const permission = await reminderScheduler.requestPermission();
      dispatch(notificationPermissionChanged(permission));
      return permission === 'granted';
    } catch {
      dispatch(noticeShown(translate('notificationAccess.requestFailed')));
      return false;
    }
  };
