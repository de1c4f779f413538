import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  launchApp,
  pressButton,
  pressElement,
  pressTestId,
  runAndFlush,
} from '../../support/renderApp';
import { launchReader, scrollToVerse, settleReader } from './nativeReader';

const FULL_POSITION = { surah: 5, ayah: 20 };
const RELOCATE_LABEL = 'تابع ختمتي من هنا';

describe('the index', () => {
  test.each([
    ['scope-full', 'full', 5, 20],
    ['scope-kahf', 'kahf', 18, 45],
    ['surah-2', 'baqarah', 2, 255],
    ['surah-5', 'full', 5, 20],
    ['surah-4', null, 4, 1],
  ])('%s opens the scope %s at %i:%i', async (testID, scopeId, surah, ayah) => {
    const records = {
      'scope:full': FULL_POSITION,
      'scope:kahf': { surah: 18, ayah: 45 },
      'scope:baqarah': { surah: 2, ayah: 255 },
    };
    const { storage } = await launchApp({ path: '/quran', records });
    await pressTestId(testID);
    expect(storage.readRecord('lastRead')).toEqual({ scopeId, surah, ayah });
  });

  test('a juz opens as a look-up', async () => {
    const { storage } = await launchApp({ path: '/quran' });
    await pressElement(screen.getByText('الأجزاء'));
    await pressTestId('juz-2');
    expect(storage.readRecord('lastRead')).toEqual({ scopeId: null, surah: 2, ayah: 142 });
  });
});

describe('a look-up', () => {
  test('that reaches the end of the Quran moves no scope and offers no completion', async () => {
    const { storage } = await launchReader('/quran/113/1', { 'scope:full': FULL_POSITION });
    await scrollToVerse(114, 6);
    await advanceTimers(1000);
    expect(screen.queryByTestId('completion-accept')).toBeNull();
    expect(storage.readRecord('scope:full')).toEqual(FULL_POSITION);
    expect(storage.readRecord('lastRead')).toMatchObject({ scopeId: null, surah: 114 });
  });

  test('becomes the whole-Quran position and the last reading, although its own save was pending', async () => {
    const { storage } = await launchReader('/quran/67/1');
    await scrollToVerse(67, 5);
    await pressButton(RELOCATE_LABEL);
    await advanceTimers(5000);
    expect(storage.readRecord('scope:full')).toMatchObject({ surah: 67, ayah: 5 });
    expect(storage.readRecord('lastRead').scopeId).toBe('full');
  });

  test.each([
    ['انقل الموضع', { surah: 67, ayah: 3 }],
    ['إلغاء', FULL_POSITION],
  ])('asks before replacing a position, and %s gives %j', async (answer, expected) => {
    const { storage } = await launchReader('/quran/67/3', { 'scope:full': FULL_POSITION });
    await pressButton(RELOCATE_LABEL);
    await pressButton(answer);
    expect(storage.readRecord('scope:full')).toMatchObject(expected);
  });
});

describe('a completion', () => {
  async function readToEndOfKahf() {
    const services = await launchReader('/quran/kahf', { 'scope:kahf': { surah: 18, ayah: 99 } });
    await scrollToVerse(18, 110);
    return services;
  }

  test('is not offered on the last page before the last verse appears', async () => {
    await launchReader('/quran/kahf', { 'scope:kahf': { surah: 18, ayah: 99 } });
    expect(screen.queryByTestId('completion-accept')).toBeNull();
  });

  test('resets the position, which the pending save does not undo', async () => {
    const { storage } = await readToEndOfKahf();
    await pressTestId('completion-accept');
    await settleReader();
    await advanceTimers(5000);
    await pressButton('رجوع');
    expect(storage.readRecord('scope:kahf')).toMatchObject({ surah: 18, ayah: 1, completions: 1 });
    expect(screen.getByTestId('scope-kahf')).toHaveTextContent(/مرات الإتمام: 1/);
  });

  test('counts once for a double tap', async () => {
    const { storage } = await readToEndOfKahf();
    const acceptButton = screen.getByTestId('completion-accept');
    await runAndFlush(() => {
      fireEvent.press(acceptButton);
      fireEvent.press(acceptButton);
    });
    expect(storage.readRecord('scope:kahf').completions).toBe(1);
  });

  test('can still be counted after No', async () => {
    const { storage } = await readToEndOfKahf();
    await pressButton('لا');
    await advanceTimers(1000);
    expect(storage.readRecord('scope:kahf')).toMatchObject({ ayah: 110, completions: 0 });
    await pressButton('احتسبها قراءة تامة');
    expect(storage.readRecord('scope:kahf')).toMatchObject({ ayah: 1, completions: 1 });
  });

  test('of Al-Kahf is not offered in the whole-Quran scope', async () => {
    await launchReader('/quran/full', { 'scope:full': { surah: 18, ayah: 110 } });
    expect(screen.queryByTestId('completion-accept')).toBeNull();
  });

  test('of the whole Quran returns to Al-Fatiha', async () => {
    const { storage } = await launchReader('/quran/full', {
      'scope:full': { surah: 114, ayah: 1, completions: 2 },
    });
    await pressTestId('completion-accept');
    expect(storage.readRecord('scope:full')).toMatchObject({ surah: 1, ayah: 1, completions: 3 });
  });
});
