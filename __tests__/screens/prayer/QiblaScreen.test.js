import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import * as translateModule from '../../../locales/translate';
import { createRange } from '../../../utils/numbers';
import { advanceTimers, launchApp, pressButton, runAndFlush } from '../../support/renderApp';

const MOMBASA = { lat: -4.04, lon: 39.67, name: 'مومباسا', source: 'manual', tz: 'Africa/Nairobi' };
const MAKKAH = { lat: 21.4266, lon: 39.8256, name: 'مكة المكرمة', source: 'manual', tz: 'Asia/Riyadh' };
const CAIRO_BEARING = 136.1;
const ALIGNED_TEXT = 'أنت باتجاه القبلة';
const SETTLE_MS = 1500;

const launchQibla = (records) => launchApp({ path: '/qibla', records });
const expectStatus = (text) => expect(screen.getByTestId('qibla-status')).toHaveTextContent(text);
const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

async function emitSample(compass, changes, durationMs = SETTLE_MS) {
  await runAndFlush(() => compass.updateSample(changes));
  await advanceTimers(durationMs);
}

async function turnThrough(compass, headings, intervalMs) {
  for (const trueHeading of headings) await emitSample(compass, { trueHeading }, intervalMs);
}

function getNeedleAngle() {
  const needle = screen.getByTestId('qibla-needle', { includeHiddenElements: true });
  return parseFloat(getAnimatedStyle(needle).transform[0].rotate);
}

describe('bearing', () => {
  test('is shown in whole degrees with the name of the place', async () => {
    await launchQibla();
    expect(screen.getByTestId('qibla-bearing')).toHaveTextContent('136°');
    expect(screen.getByText('من الشمال الحقيقي، القاهرة')).toBeOnTheScreen();
  });

  test('just west of north reads 0°, not 360°', async () => {
    await launchQibla({ location: { ...MOMBASA, lon: 39.9 } });
    expect(screen.getByTestId('qibla-bearing')).toHaveTextContent('0°');
  });

  test('comes with a warning when Makkah is the chosen city', async () => {
    await launchQibla({ location: MAKKAH });
    expect(screen.getByTestId('qibla-bearing')).toHaveTextContent('172°');
    expect(screen.getByText(/لا يكون دقيقًا إلا بموقعك الفعلي/)).toBeOnTheScreen();
  });

  test('comes with advice to refresh a GPS fix in Makkah', async () => {
    await launchQibla({ location: { ...MAKKAH, source: 'gps' } });
    expect(screen.getByText(/حدّث موقعك كلما انتقلت/)).toBeOnTheScreen();
  });

  test('is not guessed without a location', async () => {
    await launchQibla({ location: null });
    expect(screen.queryByTestId('qibla-bearing')).toBeNull();
    expect(screen.getByRole('button', { name: 'تحديد الموقع' })).toBeOnTheScreen();
  });
});

describe('needle', () => {
  test('points at the bearing minus the heading', async () => {
    const { compass } = await launchQibla();
    await turnThrough(compass, [100]);
    expect(getNeedleAngle()).toBeCloseTo(CAIRO_BEARING - 100, 0);
  });

  test('corrects a magnetic heading for the declination of the chosen city', async () => {
    const { compass } = await launchQibla();
    await emitSample(compass, { trueHeading: null, magneticHeading: CAIRO_BEARING - 4.8 });
    expect(getNeedleAngle()).toBeCloseTo(0, 0);
  });

  test('moves gradually', async () => {
    const { compass } = await launchQibla();
    await turnThrough(compass, [100], 150);
    expect(getNeedleAngle()).toBeGreaterThan(CAIRO_BEARING - 90);
    expect(getNeedleAngle()).toBeLessThan(CAIRO_BEARING - 10);
  });

  test('moves without rendering the screen again', async () => {
    const { compass } = await launchQibla();
    await turnThrough(compass, [1]);
    // Every component of the screen that depends on the compass looks up a string when it renders.
    const translate = jest.spyOn(translateModule, 'translate');
    await turnThrough(compass, createRange(60), 20);
    expect(translate).not.toHaveBeenCalled();

    await turnThrough(compass, [CAIRO_BEARING]);
    expect(translate).toHaveBeenCalled();
  });
});

describe('in Mombasa, where headings cross north', () => {
  const HEADINGS = [359, 1, 361, 358.5];

  test('the screen stays aligned and vibrates once', async () => {
    const { compass, haptics } = await launchQibla({ location: MOMBASA });
    for (const heading of HEADINGS) {
      await turnThrough(compass, [heading]);
      expectStatus(ALIGNED_TEXT);
    }
    expect(haptics.play.mock.calls).toEqual([['aligned']]);
  });

  test('the needle takes the short way', async () => {
    const { compass } = await launchQibla({ location: MOMBASA });
    for (const heading of HEADINGS) {
      await turnThrough(compass, [heading], 150);
      expect(Math.abs(getNeedleAngle())).toBeLessThan(3);
    }
  });
});

test('alignment does not vibrate with haptics off', async () => {
  const { compass, haptics } = await launchQibla({ settings: { haptics: false } });
  await turnThrough(compass, [CAIRO_BEARING]);
  expectStatus(ALIGNED_TEXT);
  expect(haptics.play).not.toHaveBeenCalled();
});

describe('screen reader', () => {
  test('is guided once per sector up to alignment', async () => {
    const { compass } = await launchQibla();
    await turnThrough(compass, [316, 250, 200, 150, 145, 136, 137]);
    expect(listAnnouncements()).toEqual([
      'القبلة خلفك، استدر',
      'استدر يسارًا',
      'استدر يسارًا قليلًا',
      ALIGNED_TEXT,
    ]);
  });

  test('does not speak the sectors of a fast turn', async () => {
    const { compass } = await launchQibla();
    await turnThrough(compass, [120, 136, 150, 200], 100);
    await advanceTimers(SETTLE_MS);
    expect(listAnnouncements()).toEqual(['استدر يسارًا']);
  });
});

describe('calibration hint', () => {
  const HINT = /دقة البوصلة منخفضة/;

  test('is shown and announced while accuracy is low', async () => {
    const { compass } = await launchQibla();
    await emitSample(compass, { isAccurate: false });
    expect(screen.getByText(HINT)).toBeOnTheScreen();
    expect(listAnnouncements()).toContainEqual(expect.stringMatching(HINT));
  });

  test('disappears when accuracy returns', async () => {
    const { compass } = await launchQibla();
    await emitSample(compass, { isAccurate: false });
    await emitSample(compass, { isAccurate: true });
    expect(screen.queryByText(HINT)).toBeNull();
  });

  test('ignores a momentary drop in accuracy', async () => {
    const { compass } = await launchQibla();
    await emitSample(compass, { isAccurate: false }, 100);
    expect(screen.queryByText(HINT)).toBeNull();
  });
});

test('a sample without a heading withdraws the alignment', async () => {
  const { compass } = await launchQibla({ location: MOMBASA });
  await emitSample(compass, { trueHeading: null });
  expectStatus('حرّك الهاتف قليلًا');
});

test('without a sensor the dial shows the static bearing from north', async () => {
  const { compass } = await launchQibla();
  await turnThrough(compass, [100]);
  await runAndFlush(() => compass.setAvailable(false));
  await advanceTimers(SETTLE_MS);
  expectStatus('البوصلة غير متاحة');
  expect(getNeedleAngle()).toBeCloseTo(CAIRO_BEARING, 0);
});

describe('sensors', () => {
  test('stop when the screen is closed', async () => {
    const { compass } = await launchQibla();
    await pressButton('رجوع');
    expect(compass.getWatcherCount()).toBe(0);
  });

  test('stop while another screen covers the compass', async () => {
    const { compass } = await launchQibla({ location: MAKKAH });
    await pressButton('تحديث الموقع');
    expect(compass.getWatcherCount()).toBe(0);
  });

  test('stop in the background and restart in the foreground', async () => {
    const { appLifecycle, compass } = await launchQibla();
    await runAndFlush(() => appLifecycle.setActive(false));
    expect(compass.getWatcherCount()).toBe(0);
    await runAndFlush(() => appLifecycle.setActive(true));
    expect(compass.getWatcherCount()).toBe(1);
  });
});
