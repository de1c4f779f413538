import { fireEvent, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { SET_SUMMARIES } from '../../constants/adhkarContent';
import PALETTES from '../../constants/palettes.json';
import { advanceTimers, launchApp, pressButton, pressElement, runAndFlush } from '../support/renderApp';
import { TODAY } from '../support/testServices';

const launchSettings = (records) => launchApp({ path: '/settings', records });
const toggleSwitch = (name) => pressElement(screen.getByRole('switch', { name }));

test('the night theme applies at once', async () => {
  await launchSettings();
  await pressElement(screen.getByRole('radio', { name: 'ليلي' }));
  expect(screen.getByText('حجم الخط')).toHaveStyle({ color: PALETTES.night.ink });
});

test("the theme sets the colour scheme of the system's own views", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchSettings({ settings: { theme: 'night' } });
  await pressElement(screen.getByRole('radio', { name: 'حسب النظام' }));
  expect(setColorScheme.mock.calls.flat()).toEqual(['dark', 'unspecified']);
});

test('a font size step resizes the sample', async () => {
  await launchSettings();
  await pressButton('إنقاص حجم الخط');
  expect(screen.getByText('سُبْحَانَ اللَّهِ وَبِحَمْدِهِ')).toHaveStyle({ fontSize: 23 });
});

test('holding the stepper runs to the largest font size and stops', async () => {
  const { storage } = await launchSettings();
  await runAndFlush(() => fireEvent(screen.getByRole('button', { name: 'زيادة حجم الخط' }), 'longPress'));
  await advanceTimers(2000);
  expect(storage.readRecord('settings').fontScale).toBe(1.6);
});

test('haptics can be switched off', async () => {
  const { storage } = await launchSettings();
  await toggleSwitch(/الاهتزاز/);
  expect(storage.readRecord('settings').haptics).toBe(false);
});

describe('with only weak morning items left', () => {
  const soundEntries = SET_SUMMARIES.morning.filter(({ isWeak }) => !isWeak);
  const progress = { date: TODAY, remaining: Object.fromEntries(soundEntries.map(({ id }) => [id, 0])) };

  test.each([
    ['hiding them logs the day', 1],
    ['showing them again keeps it logged', 2],
  ])('%s', async (description, toggleCount) => {
    const { storage } = await launchSettings({ 'progress:morning': progress });
    for (let toggle = 0; toggle < toggleCount; toggle += 1) await toggleSwitch(/الألباني/);
    expect(storage.readRecord(`log:${TODAY}`).morningDone).toBe(true);
  });
});

test('the About screen says that no scholar reviewed the texts', async () => {
  await launchSettings();
  await pressButton(/عن آصال/);
  expect(screen.getByText(/لم يراجعها عالِم/)).toBeOnTheScreen();
});
