import { expect, getButton, openApp, waitForScreen } from '../support/fixtures';

export const getSwitch = (page, title) => page.getByRole('switch', { name: title });

export const getHeading = (page, name) => page.getByRole('heading', { name }).first();

/** Opens the developer panel, presses the button `name` and closes the panel. */
export async function pressPanelButton(page, name) {
  await getButton(page, 'Developer panel').tap();
  await getButton(page, name).tap();
  await getButton(page, 'Developer panel').tap();
}

/** Returns the stand-in's `listName`, "pending" or "delivered", as sorted "kind HH:mm" or "kind" strings. */
export function listNotifications(page, listName) {
  return page.evaluate((name) => {
    const entries = window.standIns.notificationCenter.getState()[name];
    return entries.map(({ kind, time }) => (time ? `${kind} ${time}` : kind)).sort();
  }, listName);
}

/** Opens the dev entry, grants the notification permission and waits for the first sync. */
export async function openWithPermission(page, path, options) {
  await openApp(page, path, options);
  await waitForScreen(page);
  await pressPanelButton(page, 'Grant permission');
  await expect.poll(() => listNotifications(page, 'pending')).not.toEqual([]);
}

export function setStandInTime(page, isoTime) {
  return page.evaluate((timestamp) => window.standIns.clock.setTime(timestamp), Date.parse(isoTime));
}
