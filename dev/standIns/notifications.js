import { createNotificationCenter } from './notificationCenter';

const listEntries = (center, source) => center.getState().pending.filter((entry) => entry.source === source);

/** `fire(kind)` simulates a tap on a notification of `source`. */
const createTapMethods = (center, source) => ({
  onOpen: (handler) => center.subscribeToTaps(source, handler),
  fire: (kind) => center.tapNotification({ source, kind }),
});

function createReminderStandIn(center) {
  return {
    schedule: async (kind, time) =>
      center.addEntry({ source: 'reminder', id: `reminder:${kind}`, kind, time }),
    cancel: async (kind) => center.removeEntry(`reminder:${kind}`),
    async requestPermission() {
      // As on iOS, the dialog appears only once.
      const { permission, permissionAnswer } = center.getState();
      if (permission === 'undetermined') center.updateState({ permission: permissionAnswer });
      return center.getState().permission;
    },
    ...createTapMethods(center, 'reminder'),
    getEntries: () => listEntries(center, 'reminder').map(({ kind, time }) => ({ kind, time })),
  };
}

function createAlertStandIn(center) {
  return {
    schedule: async (alert) => center.addEntry({ source: 'alert', ...alert }),
    cancel: async (id) => center.removeEntry(id),
    listPending: async () => listEntries(center, 'alert').map(({ id, timestamp }) => ({ id, timestamp })),
    ...createTapMethods(center, 'alert'),
    getEntries: () => listEntries(center, 'alert').map(({ source, dueAt, ...alert }) => alert),
  };
}

function createAccessStandIn(center) {
  return {
    getPermission: async () => center.getState().permission,
    isChannelDisabled: async (channelId) => center.getState().disabledChannelIds.includes(channelId),
    openSettings: async () => center.updateState({ lastOpenedPage: 'app settings' }),
    hasAlarmSettings: () => center.getState().hasAlarmSettings,
    openAlarmSettings: async () => center.updateState({ lastOpenedPage: 'alarm settings' }),
  };
}

/** Returns the three notification services, and the `notificationCenter` behind them for tests and the panel. */
export function createNotificationStandIns({ storage, clock }) {
  const notificationCenter = createNotificationCenter({ storage, clock });
  return {
    notificationCenter,
    reminderScheduler: createReminderStandIn(notificationCenter),
    alertScheduler: createAlertStandIn(notificationCenter),
    notificationAccess: createAccessStandIn(notificationCenter),
  };
}
