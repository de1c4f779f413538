import { devTest, expect, TODAY } from '../support/fixtures';
import { getSwitch, listNotifications, openWithPermission, pressPanelButton } from './notificationHelpers';

devTest('a prayer alert arrives at the time that the Prayer tab shows', async ({ page }) => {
  await openWithPermission(page, '/settings/alerts');
  await getSwitch(page, 'الظهر').tap();
  await pressPanelButton(page, `Advance to prayer ${TODAY} 12:01`);
  await pressPanelButton(page, `Open prayer ${TODAY} 12:01 حان وقت صلاة الظهر`);
  await expect(page.getByTestId('prayer-time-dhuhr')).toContainText('12:01');
});

devTest('a lead alert arrives ten minutes before the prayer', async ({ page }) => {
  await openWithPermission(page, '/settings/alerts', { records: { alerts: { prayers: { dhuhr: true } } } });
  await getSwitch(page, 'تنبيه مسبق').tap();
  await pressPanelButton(page, `Advance to lead ${TODAY} 11:51`);
  expect(await listNotifications(page, 'delivered')).toEqual(['lead']);
});
