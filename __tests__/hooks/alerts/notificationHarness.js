import { screen } from '@testing-library/react-native';
import { STARTUP_SYNC_DELAY_MS } from '../../../constants/alerts';
import { advanceTimers, launchApp, pressElement, runAndFlush } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

export const DEFAULT_REMINDERS = ['evening 17:00', 'morning 05:30'];
export const ALL_PRAYERS = { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true };

/** `system` is laid over the state of the notification stand-in, whose permission is granted. */
export function createNotificationServices({ system, ...options } = {}) {
  const services = createTestServices(options);
  services.notificationCenter.updateState({ permission: 'granted', ...system });
  return services;
}

export async function launchAndSync({ path, ...options } = {}) {
  const services = await launchApp({ path, services: createNotificationServices(options) });
  await advanceTimers(STARTUP_SYNC_DELAY_MS);
  return services;
}

/** Sends the app to the background, applies `systemChanges` to the stand-in, and brings the app back. */
export async function cycleForeground({ appLifecycle, notificationCenter }, systemChanges) {
  await runAndFlush(() => appLifecycle.setActive(false));
  notificationCenter.updateState(systemChanges);
  await runAndFlush(() => appLifecycle.setActive(true));
}

export function listReminders({ reminderScheduler }) {
  return reminderScheduler
    .getEntries()
    .map(({ kind, time }) => `${kind} ${time}`)
    .sort();
}

export const getSwitch = (title) => screen.getByRole('switch', { name: new RegExp(title) });
export const pressSwitch = (title) => pressElement(getSwitch(title));
