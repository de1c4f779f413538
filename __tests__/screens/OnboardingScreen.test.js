import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { CAIRO_FIX } from '../support/prayer';
import {
  advanceTimers,
  launchApp,
  pressButton,
  pressElement,
  relaunchApp,
  runAndFlush,
} from '../support/renderApp';

const SKIP_LABEL = 'تخطّي هذه الخطوة';

const launchOnboarding = () => launchApp({ records: { settings: { onboarded: false }, location: null } });

test('nothing is requested before the explanation has been answered', async () => {
  const { notificationAccess, storage } = await launchOnboarding();
  expect(screen.getByText(/نحتاج إلى موقعك/)).toBeOnTheScreen();
  expect(storage.readRecord('location')).toBeNull();
  expect(await notificationAccess.getPermission()).toBe('undetermined');
});

test('allowing everything stores the fix and schedules the default reminders', async () => {
  const { reminderScheduler, storage } = await launchOnboarding();
  await pressButton('استخدام موقعي');
  await pressButton('تفعيل التذكيرات');
  await advanceTimers(2000);
  expect(storage.readRecord('location')).toEqual(CAIRO_FIX);
  expect(reminderScheduler.getEntries()).toEqual([
    { kind: 'morning', time: '05:30' },
    { kind: 'evening', time: '17:00' },
  ]);
});

test.each(['denied', 'unavailable', 'timeout'])(
  'a fix that ends as %s leads to the city picker',
  async (refusal) => {
    const { locationProvider } = await launchOnboarding();
    locationProvider.setResult({ refusal });
    await pressButton('استخدام موقعي');
    expect(screen.getByTestId('city-search-input')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('اختر مدينتك، أو'),
    );
  },
);

test('a city chosen by hand is shown on Home', async () => {
  await launchOnboarding();
  await pressButton('اختيار المدينة يدويًا');
  await pressElement(screen.getByText('الإسكندرية'));
  await pressButton('ليس الآن');
  expect(await screen.findByTestId('home-next-prayer')).toBeOnTheScreen();
  expect(screen.getByText('الإسكندرية')).toBeOnTheScreen();
});

test('refusing everything still finishes onboarding for good', async () => {
  const services = await launchOnboarding();
  services.locationProvider.setResult({ refusal: 'denied' });
  services.notificationCenter.updateState({ permissionAnswer: 'denied' });
  for (const label of ['استخدام موقعي', SKIP_LABEL, 'تفعيل التذكيرات']) await pressButton(label);
  await relaunchApp(services);
  expect(screen.getByTestId('home-hijri')).toBeOnTheScreen();
});

test('a new step is announced', async () => {
  await launchOnboarding();
  await pressButton(SKIP_LABEL);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('التذكيرات');
});

describe('on Android', () => {
  let platformOverride;
  afterEach(() => platformOverride.restore());

  test('the back button returns to the previous step', async () => {
    await launchOnboarding();
    platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton(SKIP_LABEL);
    const [, onBackPress] = addListener.mock.lastCall;
    await runAndFlush(onBackPress);
    expect(screen.getByTestId('onboarding-welcome')).toBeOnTheScreen();
  });
});
