import { screen } from '@testing-library/react-native';
import {
  cycleForeground,
  DEFAULT_REMINDERS,
  getSwitch,
  launchAndSync,
  listReminders,
  pressSwitch,
} from '../../hooks/alerts/notificationHarness';
import { pressButton, pressElement } from '../../support/renderApp';

const launchReminders = (options) => launchAndSync({ path: '/settings/reminders', ...options });
const pressRadio = (name) => pressElement(screen.getByRole('radio', { name }));

describe('schedules', () => {
  test('turning a reminder off cancels it and stores the choice', async () => {
    const services = await launchReminders();
    await pressSwitch('أذكار الصباح');
    expect(listReminders(services)).toEqual(['evening 17:00']);
    expect(services.storage.readRecord('settings').morningReminder).toEqual({ on: false, time: '05:30' });
  });

  test("following Fajr replaces the fixed reminder and shows today's time", async () => {
    const services = await launchReminders();
    await pressRadio('بعد الفجر');
    expect(getSwitch('أذكار الصباح')).toHaveTextContent(/بعد الفجر، اليوم 5:50 ص/);
    expect(listReminders(services)).toEqual(['evening 17:00']);
    expect(services.alertScheduler.getEntries()[0]).toMatchObject({ kind: 'morning', title: 'أذكار الصباح' });
  });

  test('returning to a fixed time cancels the alerts that followed the prayer', async () => {
    const services = await launchReminders({ records: { alerts: { followsPrayer: { morning: true } } } });
    await pressElement(screen.getByRole('radio', { name: 'وقت ثابت', checked: false }));
    expect(listReminders(services)).toEqual(DEFAULT_REMINDERS);
    expect(services.alertScheduler.getEntries()).toEqual([]);
  });

  test('following a prayer without a location keeps the fixed time and asks for one', async () => {
    const services = await launchReminders({ records: { location: null } });
    await pressRadio('بعد الفجر');
    expect(listReminders(services)).toEqual(DEFAULT_REMINDERS);
    expect(screen.getByRole('button', { name: 'تحديد الموقع' })).toBeOnTheScreen();
  });

  test('a fixed time is pointed out once it precedes Fajr', async () => {
    await launchReminders();
    expect(screen.queryByText(/يسبق أذان/)).toBeNull();
    await pressButton('إنقاص الساعة: أذكار الصباح');
    expect(screen.getByText('هذا الوقت يسبق أذان الفجر اليوم (5:20 ص).')).toBeOnTheScreen();
  });

  test.each([
    ['أذكار النوم', { kind: 'bedtime', time: '23:00' }, /كل يوم، 11:00 م/],
    ['ورد القرآن', { kind: 'reading', time: '21:00' }, /كل يوم، 9:00 م/],
    ['سورة الكهف', { kind: 'kahf', time: '10:00', weekday: 5 }, /كل جمعة، 10:00 ص/],
  ])('%s is scheduled at the chosen time', async (title, expectedAlert, expectedText) => {
    const { alertScheduler } = await launchReminders();
    await pressSwitch(title);
    await pressButton(`زيادة الساعة: ${title}`);
    expect(alertScheduler.getEntries()).toMatchObject([{ ...expectedAlert, title }]);
    expect(getSwitch(title)).toHaveTextContent(expectedText);
  });
});

describe('permission', () => {
  test('turning a switch on asks for it', async () => {
    const services = await launchReminders({ system: { permission: 'undetermined' } });
    await pressSwitch('أذكار النوم');
    expect(services.alertScheduler.getEntries()).toMatchObject([{ kind: 'bedtime' }]);
  });

  test('a refusal schedules nothing and puts the system-settings prompt on the switch', async () => {
    const services = await launchReminders({
      system: { permission: 'undetermined', permissionAnswer: 'denied' },
    });
    await pressButton('السماح بالإشعارات');
    expect(listReminders(services)).toEqual([]);
    expect(getSwitch('أذكار الصباح')).toHaveTextContent(/فعّل من إعدادات النظام/);
  });

  test('withdrawing it later cancels everything and shows the prompt', async () => {
    const services = await launchReminders({ records: { alerts: { prayers: { fajr: true } } } });
    await cycleForeground(services, { permission: 'denied' });
    expect(services.notificationCenter.getState().pending).toEqual([]);
    expect(getSwitch('أذكار المساء')).toHaveTextContent(/فعّل من إعدادات النظام/);
  });

  test('granting it in the system settings schedules the reminders on return', async () => {
    const services = await launchReminders({ system: { permission: 'denied' } });
    await pressButton('فتح إعدادات النظام');
    expect(services.notificationCenter.getState().lastOpenedPage).toBe('app settings');
    await cycleForeground(services, { permission: 'granted' });
    expect(listReminders(services)).toEqual(DEFAULT_REMINDERS);
    expect(screen.queryByTestId('notification-permission')).toBeNull();
  });

  test('system settings that fail to open are reported', async () => {
    const { notificationAccess } = await launchReminders({ system: { permission: 'denied' } });
    jest.spyOn(notificationAccess, 'openSettings').mockRejectedValue(new Error('No activity found.'));
    await pressButton('فتح إعدادات النظام');
    expect(screen.getByTestId('notice')).toHaveTextContent(/تعذّر فتح إعدادات النظام/);
  });
});

describe("Android's channels", () => {
  const queryBanner = () => screen.queryByTestId('disabled-channel');

  test('disabling the reminders channel shows the system-settings prompt on return', async () => {
    const services = await launchReminders();
    await cycleForeground(services, { disabledChannelIds: ['reminders'] });
    expect(queryBanner()).toHaveTextContent(/«تذكيرات الأذكار والقراءة» متوقفة.*فتح إعدادات النظام/);
  });

  test('enabling it again removes the prompt', async () => {
    const services = await launchReminders({ system: { disabledChannelIds: ['reminders'] } });
    expect(queryBanner()).toBeOnTheScreen();
    await cycleForeground(services, { disabledChannelIds: [] });
    expect(queryBanner()).toBeNull();
  });

  test('a disabled prayer channel shows no prompt here', async () => {
    await launchReminders({ system: { disabledChannelIds: ['prayers'] } });
    expect(queryBanner()).toBeNull();
  });
});

test('the exact-alarm row opens the system page', async () => {
  const { notificationCenter } = await launchReminders({ system: { hasAlarmSettings: true } });
  await pressButton(/التنبيه دون تأخير/);
  expect(notificationCenter.getState().lastOpenedPage).toBe('alarm settings');
});

test('a phone without an exact-alarm page has no row for it', async () => {
  await launchReminders();
  expect(screen.queryByText('التنبيه دون تأخير')).toBeNull();
});

test('a scheduling failure stays on screen until a retry succeeds', async () => {
  const services = await launchReminders({ system: { isFailing: true } });
  await pressButton('إعادة المحاولة');
  expect(screen.getByTestId('scheduling-failure')).toBeOnTheScreen();

  services.notificationCenter.updateState({ isFailing: false });
  await pressButton('إعادة المحاولة');
  expect(screen.queryByTestId('scheduling-failure')).toBeNull();
  expect(listReminders(services)).toEqual(DEFAULT_REMINDERS);
});
