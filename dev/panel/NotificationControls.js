import { useSyncExternalStore } from 'react';
import { CHANNEL_IDS, PATH_BY_NOTIFICATION_KIND, REMINDER_KINDS } from '../../constants/alerts';
import { getZonedDate, getZonedTime } from '../../utils/dates';
import ControlGroup from './ControlGroup';

const VISIBLE_DELIVERED_COUNT = 5;

/** The app reads the permission when it returns from the system settings; AppState listens for this event. */
const simulateForeground = () => document.dispatchEvent(new Event('visibilitychange'));

function createKindActions(labelPrefix, onTap) {
  return Object.fromEntries(
    Object.keys(PATH_BY_NOTIFICATION_KIND).map((kind) => [
      `${labelPrefix} ${kind}`,
      () => onTap({ source: REMINDER_KINDS.includes(kind) ? 'reminder' : 'alert', kind }),
    ]),
  );
}

export default function NotificationControls({ services: { clock, notificationCenter: center }, onRestart }) {
  const state = useSyncExternalStore(center.subscribe, center.getState);
  const [nextEntry] = [...state.pending].sort((first, second) => first.dueAt - second.dueAt);
  const describeEntry = ({ kind, dueAt }) =>
    `${kind} ${getZonedDate(dueAt, clock)} ${getZonedTime(dueAt, clock)}`;

  function changeSystemState(changes) {
    center.updateState(changes);
    simulateForeground();
  }

  function launchFromTap(notification) {
    center.storeTap(notification);
    onRestart();
  }

  function toggleAlarmSettings() {
    center.updateState({ hasAlarmSettings: !state.hasAlarmSettings });
    onRestart();
  }

  const systemActions = {
    'Grant permission': () => changeSystemState({ permission: 'granted', disabledChannelIds: [] }),
    'Withdraw permission': () => changeSystemState({ permission: 'denied' }),
    'Disable channels': () => changeSystemState({ disabledChannelIds: CHANNEL_IDS }),
    'Accept next request': () =>
      changeSystemState({ permission: 'undetermined', permissionAnswer: 'granted' }),
    'Refuse next request': () =>
      changeSystemState({ permission: 'undetermined', permissionAnswer: 'denied' }),
    [state.isFailing ? 'Restore scheduling' : 'Fail scheduling']: () =>
      changeSystemState({ isFailing: !state.isFailing }),
    [state.hasAlarmSettings ? 'Remove exact-alarm page' : 'Add exact-alarm page']: toggleAlarmSettings,
  };
  const deliveredActions = state.delivered
    .slice(-VISIBLE_DELIVERED_COUNT)
    .map((entry) => [
      `Open ${describeEntry(entry)} ${entry.title ?? ''}`.trim(),
      () => center.tapNotification(entry),
    ]);
  const openedPageText = state.lastOpenedPage ? ` (opened ${state.lastOpenedPage})` : '';

  return (
    <>
      <ControlGroup title={`Notifications: ${state.permission}${openedPageText}`} actions={systemActions} />
      <ControlGroup
        title={`Pending: ${state.pending.length}`}
        actions={
          nextEntry
            ? { [`Advance to ${describeEntry(nextEntry)}`]: () => clock.setTime(nextEntry.dueAt) }
            : {}
        }
      />
      <ControlGroup
        title={`Delivered: ${state.delivered.length}`}
        actions={Object.fromEntries(deliveredActions)}
      />
      <ControlGroup title="Tap while running" actions={createKindActions('Fire', center.tapNotification)} />
      <ControlGroup title="Cold start from a tap" actions={createKindActions('Launch', launchFromTap)} />
    </>
  );
}
