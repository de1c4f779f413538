import { createReturningUser } from '../../dev/seeds';
import { devTest, expect, getButton, openApp, test, TODAY } from '../support/fixtures';
import {
  getHeading,
  getSwitch,
  listNotifications,
  openWithPermission,
  pressPanelButton,
  setStandInTime,
} from './notificationHelpers';

const DEFAULT_REMINDERS = ['evening 17:00', 'morning 05:30'];
const SYSTEM_SETTINGS_PROMPT = 'فعّل من إعدادات النظام';

const pollPending = (page) => expect.poll(() => listNotifications(page, 'pending'));

devTest(
  'a morning reminder set one minute ahead arrives, and a tap opens the Morning reader',
  async ({ page }) => {
    // A fixed Date, so that only setStandInTime moves the clock.
    await page.clock.setFixedTime(`${TODAY}T05:30:00+02:00`);
    await openWithPermission(page, '/settings/reminders', { now: null });
    await getButton(page, 'زيادة الدقيقة: أذكار الصباح').tap();
    await pollPending(page).toEqual(['evening 17:00', 'morning 05:31']);

    await setStandInTime(page, `${TODAY}T05:30:59+02:00`);
    expect(await listNotifications(page, 'delivered')).toEqual([]);
    await setStandInTime(page, `${TODAY}T05:31:00+02:00`);
    expect(await listNotifications(page, 'delivered')).toEqual(['morning 05:31']);

    await pressPanelButton(page, `Open morning ${TODAY} 05:31`);
    await expect(getHeading(page, 'أذكار الصباح')).toBeVisible();
    await expect(page.getByTestId('adhkar-progress')).toBeVisible();
  },
);

devTest('a refused request schedules nothing and points to the system settings', async ({ page }) => {
  await openApp(page, '/settings/reminders');
  await pressPanelButton(page, 'Refuse next request');
  await getButton(page, 'السماح بالإشعارات').tap();
  await expect(getSwitch(page, 'أذكار الصباح')).toContainText(SYSTEM_SETTINGS_PROMPT);
  expect(await listNotifications(page, 'pending')).toEqual([]);
});

devTest(
  'a withdrawn permission shows the system-settings prompt until it is granted again',
  async ({ page }) => {
    await openWithPermission(page, '/settings/reminders');
    await pressPanelButton(page, 'Withdraw permission');
    await expect(getSwitch(page, 'أذكار المساء')).toContainText(SYSTEM_SETTINGS_PROMPT);
    await expect(getButton(page, 'فتح إعدادات النظام')).toBeVisible();
    await pollPending(page).toEqual([]);

    await pressPanelButton(page, 'Grant permission');
    await expect(page.getByTestId('notification-permission')).toHaveCount(0);
    await pollPending(page).toEqual(DEFAULT_REMINDERS);
  },
);

devTest('a reminder that follows Fajr arrives once, half an hour after the adhan', async ({ page }) => {
  await openWithPermission(page, '/settings/reminders', { now: `${TODAY}T04:00:00+02:00` });
  await page.getByRole('radio', { name: 'بعد الفجر' }).tap();
  await pollPending(page).toContain('morning');
  await pressPanelButton(page, `Advance to morning ${TODAY} 05:50`);
  expect(await listNotifications(page, 'delivered')).toEqual(['morning']);
});

devTest("a restore schedules the backup's reminders in place of the current ones", async ({ page }) => {
  const { format, ...records } = createReturningUser({
    settings: { morningReminder: { on: true, time: '06:15' }, eveningReminder: { on: false } },
    alerts: { kahf: { on: true, time: '10:00' } },
  });
  const backup = { app: 'aasal', format, exportedAt: '2027-01-01T00:00:00.000Z', records };
  await openWithPermission(page, '/backup');

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('backup-import').tap(),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(backup)),
  });
  await page.getByTestId('backup-confirm').tap();
  await pollPending(page).toEqual(['kahf 10:00', 'morning 06:15']);
});

for (const path of ['/settings/reminders', '/settings/alerts']) {
  test(`the production web build says at ${path} that reminders need the phone app`, async ({ page }) => {
    await openApp(page, path);
    await expect(page.getByTestId('notification-permission')).toContainText('تحتاج إلى تطبيق الهاتف');
  });
}
