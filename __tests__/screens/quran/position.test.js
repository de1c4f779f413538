import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  chooseSheetAction,
  enterText,
  pressButton,
  pressTestId,
  relaunchApp,
  runAndFlush,
} from '../../support/renderApp';
import {
  expectVerseAtTop,
  launchReader,
  LINE_HEIGHT,
  scrollBy,
  scrollToVerse,
  settleReader,
} from './nativeReader';

describe('opening', () => {
  test.each([
    ['in the middle of a page', 2, 255],
    ['under a surah heading', 18, 3],
    ['in the last paragraph', 114, 4],
  ])('a verse %s has its first line at the top', async (_, surah, ayah) => {
    await launchReader(`/quran/${surah}/${ayah}`);
    expectVerseAtTop(surah, ayah);
  });

  test('a verse that shares its line with an earlier one stays the position after a nudge', async () => {
    const { storage } = await launchReader('/quran/full', { 'scope:full': { surah: 55, ayah: 3 } });
    expectVerseAtTop(55, 2);
    await scrollBy(5);
    await pressButton('رجوع');
    expect(storage.readRecord('scope:full')).toMatchObject({
      surah: 55,
      ayah: 3,
      updatedAt: expect.any(String),
    });
  });

  test('the screen stays awake until the reader is left', async () => {
    const { wakeLock } = await launchReader('/quran/kahf');
    const releaseLock = wakeLock.acquire.mock.results[0].value;
    expect(releaseLock).not.toHaveBeenCalled();
    await pressButton('رجوع');
    expect(releaseLock).toHaveBeenCalled();
  });
});

describe('saving', () => {
  test('waits until scrolling has rested for a second', async () => {
    const { storage } = await launchReader('/quran/kahf');
    await scrollToVerse(18, 7);
    await advanceTimers(900);
    expect(storage.readRecord('scope:kahf')).toBeNull();
    await advanceTimers(100);
    expect(storage.readRecord('scope:kahf')).toMatchObject({ surah: 18, ayah: 7 });
  });

  test('happens at once when the app goes to the background', async () => {
    const { storage, appLifecycle } = await launchReader('/quran/kahf');
    await scrollToVerse(18, 7);
    await runAndFlush(() => appLifecycle.setActive(false));
    expect(storage.readRecord('scope:kahf').ayah).toBe(7);
  });

  test('happens at once when the reader is left, and the index shows it', async () => {
    const { storage } = await launchReader('/quran/kahf');
    await scrollToVerse(18, 7);
    await pressButton('رجوع');
    expect(storage.readRecord('scope:kahf').ayah).toBe(7);
    expect(screen.getByText('الكهف، الآية 7')).toBeOnTheScreen();
  });

  test('keeps a long verse while its later lines are at the top', async () => {
    const { storage } = await launchReader('/quran/baqarah', { 'scope:baqarah': { surah: 2, ayah: 281 } });
    await scrollToVerse(2, 282);
    await scrollBy(10 * LINE_HEIGHT);
    await advanceTimers(1000);
    expect(storage.readRecord('scope:baqarah').ayah).toBe(282);
  });
});

test('Continue reopens Al-Kahf at verse 45 after a restart', async () => {
  const services = await launchReader('/quran/kahf', { 'scope:kahf': { surah: 18, ayah: 33 } });
  await scrollToVerse(18, 45);
  await advanceTimers(1000);
  await relaunchApp(services);
  await pressTestId('home-continue');
  await settleReader();
  expectVerseAtTop(18, 45);
});

test('the header follows the surah, juz and page of the top verse', async () => {
  await launchReader('/quran/77/48');
  await scrollToVerse(78, 1);
  expect(screen.getByRole('heading', { name: 'النبأ' })).toBeOnTheScreen();
  expect(screen.getByText('الجزء 30، الصفحة 582')).toBeOnTheScreen();
});

test('a change of font size returns to the verse that was reached', async () => {
  await launchReader('/quran/2/253');
  await scrollToVerse(2, 255);
  await pressButton('حجم الخط');
  await pressButton('زيادة حجم الخط');
  await settleReader();
  expect(screen.getAllByTestId('quran-paragraph')[0]).toHaveStyle({ fontSize: 29 });
  expectVerseAtTop(2, 255);
});

test('a covered reader follows the position that a reader above it left', async () => {
  await launchReader('/quran/full');
  await pressButton('خيارات الآية');
  await chooseSheetAction('البحث والانتقال');
  await enterText(/^كلمة/, '67:2');
  await pressButton(/سورة الملك/);
  await pressButton('تابع ختمتي من هنا');
  await settleReader();
  await scrollToVerse(67, 5);
  await pressButton('رجوع');
  await pressButton('رجوع');
  await settleReader();
  expectVerseAtTop(67, 5);
});
