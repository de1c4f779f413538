import { screen } from '@testing-library/react-native';
import { getSwitch, launchAndSync, pressSwitch } from '../../hooks/alerts/notificationHarness';
import { pressButton } from '../../support/renderApp';
import { TODAY } from '../../support/testServices';

const launchAlerts = (records, options) => launchAndSync({ path: '/settings/alerts', records, ...options });

test('every alert is off until chosen', async () => {
  await launchAlerts();
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(6);
});

test('a chosen prayer is scheduled at the time that its row shows', async () => {
  const { alertScheduler } = await launchAlerts();
  await pressSwitch('المغرب');
  expect(getSwitch('المغرب')).toHaveTextContent(/اليوم 5:11 م/);
  expect(alertScheduler.getEntries()[0]).toEqual({
    id: `prayer:maghrib:${TODAY}`,
    kind: 'prayer',
    timestamp: Date.parse(`${TODAY}T17:11:00+02:00`),
    title: 'حان وقت صلاة المغرب',
    body: 'الساعة 5:11 م بتوقيت القاهرة',
  });
});

test("an alert follows the city's clock when the phone is in another zone", async () => {
  const { alertScheduler } = await launchAlerts(
    { alerts: { prayers: { maghrib: true } } },
    { timeZone: 'America/New_York' },
  );
  expect(alertScheduler.getEntries()[0]).toMatchObject({
    timestamp: Date.parse(`${TODAY}T17:11:00+02:00`),
    body: 'الساعة 5:11 م بتوقيت القاهرة',
  });
});

test('an alert for an estimated time says so', async () => {
  const location = { lat: 69.65, lon: 18.96, source: 'gps', tz: 'Europe/Oslo' };
  const { alertScheduler } = await launchAlerts({ location, alerts: { prayers: { maghrib: true } } });
  expect(alertScheduler.getEntries()[0].body).toMatch(/حسب آخر موقع حدّدته، وقت تقديري$/);
});

test('turning the last prayer off cancels its alerts and the renewal', async () => {
  const { alertScheduler } = await launchAlerts({ alerts: { prayers: { asr: true }, leadMinutes: 10 } });
  await pressSwitch('العصر');
  expect(alertScheduler.getEntries()).toEqual([]);
});

test('the lead alert comes the chosen minutes before the prayer', async () => {
  const { alertScheduler } = await launchAlerts({ alerts: { prayers: { dhuhr: true } } });
  await pressSwitch('تنبيه مسبق');
  await pressButton('زيادة الدقائق قبل الأذان');
  expect(alertScheduler.getEntries().find(({ kind }) => kind === 'lead')).toMatchObject({
    timestamp: Date.parse(`${TODAY}T11:46:00+02:00`),
    title: 'صلاة الظهر بعد 15 دقيقة',
    body: 'الساعة 12:01 م بتوقيت القاهرة',
  });
});

test.each([
  [5, 'إنقاص الدقائق قبل الأذان'],
  [60, 'زيادة الدقائق قبل الأذان'],
])('the lead stepper stops at %i minutes', async (leadMinutes, name) => {
  await launchAlerts({ alerts: { leadMinutes } });
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the lead switch says that it needs a chosen prayer', async () => {
  await launchAlerts({ alerts: { leadMinutes: 10 } });
  expect(getSwitch('تنبيه مسبق')).toHaveTextContent(/اختر صلاة/);
});

test('a disabled prayer channel shows the system-settings prompt', async () => {
  await launchAlerts({}, { system: { disabledChannelIds: ['prayers'] } });
  expect(screen.getByTestId('disabled-channel')).toHaveTextContent(/«تنبيهات الصلاة» متوقفة/);
});

test('without a location the screen asks for one', async () => {
  await launchAlerts({ location: null });
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.getByRole('button', { name: 'تحديد الموقع' })).toBeOnTheScreen();
});
