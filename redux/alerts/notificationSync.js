import { translate } from '../../locales/translate';
import { EMPTY_PLAN, planNotifications } from '../../utils/alerts/plan';
import { selectLocation } from '../prayer/locationSlice';
import { selectPrayerConfig } from '../prayer/prayerSelectors';
import {
  noticeShown,
  schedulingFailingChanged,
  selectNotificationPermission,
  selectSchedulingRetryCount,
  selectToday,
} from '../sessionSlice';
import { selectSettings } from '../settingsSlice';
import { addAlertContent } from './alertContent';
import { selectAlerts } from './alertsSlice';
import { applyPlan } from './applyPlan';
import { refreshNotificationPermission } from './permissionThunks';

/** Returns the values whose change requires a sync. The date renews the plan of an app that stays open. */
export function listSyncDependencies(state) {
  const { onboarded, morningReminder, eveningReminder } = selectSettings(state);
  return [
    onboarded,
    morningReminder,
    eveningReminder,
    selectAlerts(state),
    selectPrayerConfig(state),
    selectNotificationPermission(state),
    selectSchedulingRetryCount(state),
    selectToday(state),
  ];
}

function createPlan(state, now) {
  if (selectNotificationPermission(state) !== 'granted') return EMPTY_PLAN;

  const inputs = {
    settings: selectSettings(state),
    alerts: selectAlerts(state),
    config: selectPrayerConfig(state),
  };
  const { reminders, alerts } = planNotifications(inputs, now);
  return { reminders, alerts: alerts.map((alert) => addAlertContent(alert, selectLocation(state))) };
}

/**
 * Returns the functions that bring the phone's notifications in line with the store. Runs never overlap, and
 * all the requests that arrive during one are served by a single further run.
 */
export function createNotificationSync({ dispatch, getState }, services) {
  let appliedPlan = EMPTY_PLAN;
  let isRunning = false;
  let isRequested = false;
  let needsRewrite = false;

  async function runSync() {
    const knownPlan = needsRewrite ? EMPTY_PLAN : appliedPlan;
    needsRewrite = false;
    try {
      if ((await dispatch(refreshNotificationPermission())) === 'unsupported') return;
      const plan = createPlan(getState(), services.clock.now());
      await applyPlan(plan, knownPlan, services);
      appliedPlan = plan;
      dispatch(schedulingFailingChanged(false));
    } catch {
      needsRewrite = true;
      dispatch(schedulingFailingChanged(true));
      dispatch(noticeShown(translate('notificationAccess.schedulingFailed')));
    }
  }

  /** Writes the entries that differ from the last applied plan. */
  async function syncChanges() {
    if (!selectSettings(getState()).onboarded) return;
    isRequested = true;
    if (isRunning) return;

    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await runSync();
    }
    isRunning = false;
  }

  /**
   * Writes every entry. Android still lists an entry as pending after a force stop has removed its alarm, and does
   * not update an alarm for a change of zone or of the exact-alarm permission.
   */
  function syncAll() {
    needsRewrite = true;
    syncChanges();
  }

  return { syncChanges, syncAll };
}
