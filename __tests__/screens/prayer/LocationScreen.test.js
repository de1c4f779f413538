import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { NO_ADJUSTMENTS } from '../../../constants/prayerMethods';
import { CAIRO, CAIRO_FIX } from '../../support/prayer';
import { enterText, launchApp, pressButton, pressElement, runAndFlush } from '../../support/renderApp';

const MAKKAH_POSITION = { lat: 21.42, lon: 39.83 };
const ADJUSTED_SETTINGS = { adjustments: { ...NO_ADJUSTMENTS, fajr: 3 } };

const launchPicker = (options) => launchApp({ path: '/prayer/location', ...options });
const pressLocate = () => pressButton('استخدام موقعي');

async function chooseCity(query) {
  await enterText('ابحث عن مدينتك', query);
  await pressElement(screen.getAllByTestId('city-result')[0]);
}

describe('search', () => {
  test('a chosen city is stored with its zone and country', async () => {
    const { storage } = await launchPicker();
    await chooseCity('دبى');
    expect(storage.readRecord('location')).toMatchObject({
      name: 'دبي',
      source: 'manual',
      tz: 'Asia/Dubai',
      country: 'AE',
    });
  });

  test("choosing a city returns to the times, with its country's method", async () => {
    await launchPicker();
    await chooseCity('Dubai');
    expect(screen.getByText('تقويم الإمارات')).toBeOnTheScreen();
  });

  test('an empty result is shown and announced', async () => {
    await launchPicker();
    await enterText('ابحث عن مدينتك', 'zzzz');
    expect(screen.getByText('لم نجد هذه المدينة')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('لم نجد هذه المدينة');
  });
});

describe('a position fix', () => {
  test("is stored with the phone's zone and the nearest city's country", async () => {
    const { storage } = await launchPicker();
    await pressLocate();
    expect(storage.readRecord('location')).toEqual(CAIRO_FIX);
  });

  test("takes the nearest city's zone if the phone's is not an IANA zone", async () => {
    const { clock, storage } = await launchPicker();
    jest.spyOn(clock, 'getTimeZone').mockReturnValue('GMT+02:00');
    await pressLocate();
    expect(storage.readRecord('location')).toEqual(CAIRO_FIX);
  });

  test.each([
    ['denied', /لم يُسمح للتطبيق/],
    ['unavailable', /تعذّر تحديد موقعك/],
    ['timeout', /وقتًا طويلًا/],
  ])('that ends as %s names the cause and keeps the location', async (refusal, message) => {
    const { locationProvider, storage } = await launchPicker();
    locationProvider.setResult({ refusal });
    await pressLocate();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(storage.readRecord('location')).toEqual(CAIRO);
  });

  test('that arrives late does not replace a city chosen meanwhile', async () => {
    const { locationProvider, storage } = await launchPicker();
    let resolvePosition;
    locationProvider.setResult(new Promise((resolve) => (resolvePosition = resolve)));
    await pressLocate();
    await chooseCity('Dubai');
    await runAndFlush(() => resolvePosition(MAKKAH_POSITION));
    expect(storage.readRecord('location').name).toBe('دبي');
  });
});

describe('moving to another city', () => {
  test('drops the adjustments and says so', async () => {
    const { storage } = await launchPicker({ records: { settings: ADJUSTED_SETTINGS } });
    await chooseCity('Giza');
    expect(storage.readRecord('settings').adjustments).toEqual(NO_ADJUSTMENTS);
    expect(screen.getByText(/فأُلغيت تعديلات المواقيت/)).toBeOnTheScreen();
  });

  test('keeps the rules that the user chose', async () => {
    const rules = { method: 'isna', asr: 'hanafi' };
    const { storage } = await launchPicker({ records: { settings: { ...ADJUSTED_SETTINGS, ...rules } } });
    await chooseCity('Dubai');
    expect(storage.readRecord('settings')).toMatchObject(rules);
  });

  test('drops the rules that were fitted to a mosque', async () => {
    const { storage } = await launchPicker({
      records: { settings: { method: 'isna', asr: 'hanafi', mosqueMatched: true } },
    });
    await chooseCity('Dubai');
    expect(storage.readRecord('settings')).toMatchObject({
      method: 'auto',
      asr: 'auto',
      mosqueMatched: false,
    });
  });
});

test('a new fix in the same city keeps the adjustments', async () => {
  const { locationProvider, storage } = await launchPicker({ records: { settings: ADJUSTED_SETTINGS } });
  locationProvider.setResult({ lat: 30.1, lon: 31.3 });
  await pressLocate();
  expect(storage.readRecord('location').lat).toBe(30.1);
  expect(storage.readRecord('settings')).toMatchObject(ADJUSTED_SETTINGS);
});

describe("when the phone's zone changes", () => {
  async function launchAndChangeZone(path, location = CAIRO_FIX) {
    const services = await launchApp({ path, records: { location } });
    await runAndFlush(() => services.clock.setTimeZone('Asia/Riyadh'));
    return services;
  }
  const queryOffer = () => screen.queryByRole('button', { name: 'تحديث موقعي' });

  test.each(['/', '/prayer', '/qibla'])('%s offers to update a fix', async (path) => {
    await launchAndChangeZone(path);
    expect(queryOffer()).toBeOnTheScreen();
  });

  test('a chosen city gets no offer', async () => {
    await launchAndChangeZone('/', CAIRO);
    expect(queryOffer()).toBeNull();
  });

  test('accepting stores the new fix and ends the offer', async () => {
    const { locationProvider, storage } = await launchAndChangeZone('/');
    locationProvider.setResult(MAKKAH_POSITION);
    await pressElement(queryOffer());
    expect(storage.readRecord('location')).toMatchObject({
      ...MAKKAH_POSITION,
      tz: 'Asia/Riyadh',
      country: 'SA',
    });
    expect(queryOffer()).toBeNull();
  });

  test('a failed update opens the picker with the cause', async () => {
    const { locationProvider } = await launchAndChangeZone('/');
    locationProvider.setResult({ refusal: 'timeout' });
    await pressElement(queryOffer());
    expect(screen.getByText(/وقتًا طويلًا/)).toBeOnTheScreen();
  });
});
