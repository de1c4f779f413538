import { screen } from '@testing-library/react-native';
import {
  cycleForeground,
  DEFAULT_REMINDERS,
  launchAndSync,
  listReminders,
} from '../../hooks/alerts/notificationHarness';
import { advanceTimers, pressButton } from '../../support/renderApp';

async function openRemindersStep(system) {
  const services = await launchAndSync({
    records: { settings: { onboarded: false }, location: null },
    system: { permission: 'undetermined', ...system },
  });
  await pressButton('استخدام موقعي');
  return services;
}

async function finishOnboarding(buttonName) {
  await pressButton(buttonName);
  await advanceTimers(200);
  expect(screen.getByTestId('tab-home')).toBeSelected();
}

test('the step states both default times', async () => {
  await openRemindersStep();
  expect(screen.getByText('5:30 ص')).toBeOnTheScreen();
  expect(screen.getByText('5:00 م')).toBeOnTheScreen();
});

test('allowing notifications schedules both reminders', async () => {
  const services = await openRemindersStep();
  await finishOnboarding('تفعيل التذكيرات');
  expect(listReminders(services)).toEqual(DEFAULT_REMINDERS);
});

test('refusing finishes onboarding with nothing scheduled', async () => {
  const services = await openRemindersStep({ permissionAnswer: 'denied' });
  await finishOnboarding('تفعيل التذكيرات');
  expect(listReminders(services)).toEqual([]);
});

test('skipping does not ask for permission', async () => {
  const { notificationCenter } = await openRemindersStep();
  await finishOnboarding('ليس الآن');
  expect(notificationCenter.getState().permission).toBe('undetermined');
});

test('a permission request that fails is reported and does not block onboarding', async () => {
  const { reminderScheduler } = await openRemindersStep();
  jest.spyOn(reminderScheduler, 'requestPermission').mockRejectedValue(new Error('The request failed.'));
  await finishOnboarding('تفعيل التذكيرات');
  expect(screen.getByTestId('notice')).toHaveTextContent(/تعذّر طلب الإذن/);
});

test('with permission already granted, nothing is scheduled until onboarding ends', async () => {
  const services = await openRemindersStep({ permission: 'granted' });
  await cycleForeground(services);
  expect(listReminders(services)).toEqual([]);
  await finishOnboarding('ابدأ');
  expect(listReminders(services)).toEqual(DEFAULT_REMINDERS);
});

test('a phone with an exact-alarm page is offered it once notifications are allowed', async () => {
  const { notificationCenter } = await openRemindersStep({ hasAlarmSettings: true });
  await pressButton('تفعيل التذكيرات');
  await finishOnboarding('فتح «المنبّهات والتذكيرات»');
  expect(notificationCenter.getState().lastOpenedPage).toBe('alarm settings');
});

test('skipping the exact-alarm page still schedules both reminders', async () => {
  const services = await openRemindersStep({ hasAlarmSettings: true });
  await pressButton('تفعيل التذكيرات');
  await finishOnboarding('ليس الآن');
  expect(listReminders(services)).toEqual(DEFAULT_REMINDERS);
});

test('on the web the step says that reminders need the phone app', async () => {
  await openRemindersStep({ permission: 'unsupported' });
  expect(screen.getByText(/تحتاج إلى تطبيق الهاتف/)).toBeOnTheScreen();
  await finishOnboarding('ابدأ');
});
