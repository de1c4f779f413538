import { screen } from '@testing-library/react-native';
import { createNotificationServices } from '../../hooks/alerts/notificationHarness';
import {
  advanceTimers,
  enterText,
  launchApp,
  pressButton,
  relaunchApp,
  runAndFlush,
} from '../../support/renderApp';

const queryHeading = (name) => screen.queryByRole('heading', { name });

async function fireNotification(scheduler, kind) {
  await runAndFlush(() => scheduler.fire(kind));
  await advanceTimers(100);
}

test('Back from a reader opened by a reminder leads to its tab', async () => {
  const { reminderScheduler } = await launchApp({ path: '/settings' });
  await fireNotification(reminderScheduler, 'morning');
  expect(queryHeading('أذكار الصباح')).toBeOnTheScreen();
  await pressButton('رجوع');
  expect(screen.getByTestId('tab-adhkar')).toBeSelected();
});

test('the tap that launched the app opens its reader, and the next launch opens Home', async () => {
  const services = createNotificationServices();
  services.reminderScheduler.fire('evening');
  await launchApp({ services });
  expect(queryHeading('أذكار المساء')).toBeOnTheScreen();
  await relaunchApp(services);
  expect(screen.getByTestId('tab-home')).toBeSelected();
});

test('an unknown kind opens Home', async () => {
  const { alertScheduler } = await launchApp({ path: '/counter' });
  await fireNotification(alertScheduler, 'unknown');
  expect(screen.getByTestId('tab-home')).toBeSelected();
});

describe('a tap over a form with unsaved text', () => {
  async function fireOverForm() {
    const { reminderScheduler } = await launchApp({ path: '/adhkar/custom/edit' });
    await enterText('نص الدعاء', 'رب اغفر لي');
    await fireNotification(reminderScheduler, 'evening');
  }

  test('keeps the text if the user goes on editing', async () => {
    await fireOverForm();
    await pressButton('متابعة التعديل');
    expect(screen.getByLabelText('نص الدعاء')).toHaveDisplayValue('رب اغفر لي');
  });

  test('opens the reader if the user discards the text', async () => {
    await fireOverForm();
    await pressButton('الخروج دون حفظ');
    expect(queryHeading('أذكار المساء')).toBeOnTheScreen();
  });
});
