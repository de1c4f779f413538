import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, relaunchApp, runAndFlush } from '../../support/renderApp';
import { advanceFrame, getList, getVerseOffset, launchReader } from './nativeReader';

const START_LABEL = 'تمرير تلقائي';
const STOP_LABEL = 'إيقاف التمرير';
const SCROLL_EVENT_INTERVAL_MS = 250;

async function advanceSeconds(seconds) {
  for (let elapsedMs = 0; elapsedMs < seconds * 1000; elapsedMs += SCROLL_EVENT_INTERVAL_MS) {
    await advanceFrame(SCROLL_EVENT_INTERVAL_MS);
  }
}

async function startAutoScroll(ayah, autoScrollSpeed = 10) {
  const services = await launchReader('/quran/kahf', {
    settings: { autoScrollSpeed },
    'scope:kahf': { surah: 18, ayah },
  });
  await pressButton(START_LABEL);
  await advanceSeconds(1);
  return services;
}

async function measureDistanceInOneSecond() {
  const startOffset = getVerseOffset(18, 11);
  await advanceSeconds(1);
  return startOffset - getVerseOffset(18, 11);
}

test('speed 10 moves five times as far as speed 1', async () => {
  await startAutoScroll(11, 1);
  const slowDistance = await measureDistanceInOneSecond();
  screen.unmount();
  await startAutoScroll(11, 10);
  expect((await measureDistanceInOneSecond()) / slowDistance).toBeCloseTo(5, 0);
});

test('the position is saved while the text keeps scrolling', async () => {
  const { storage } = await startAutoScroll(11);
  await advanceSeconds(6);
  expect(storage.readRecord('scope:kahf').ayah).toBeGreaterThan(11);
  expect(screen.getByRole('button', { name: STOP_LABEL })).toBeOnTheScreen();
});

test('a touch pauses, and one tap resumes', async () => {
  await startAutoScroll(11);
  await runAndFlush(() => fireEvent(getList(), 'touchStart'));
  expect(await measureDistanceInOneSecond()).toBe(0);
  await pressButton(START_LABEL);
  expect(await measureDistanceInOneSecond()).toBeGreaterThan(0);
});

test('it pauses in the background and stays paused on return', async () => {
  const { appLifecycle } = await startAutoScroll(11);
  await runAndFlush(() => appLifecycle.setActive(false));
  await runAndFlush(() => appLifecycle.setActive(true));
  expect(await measureDistanceInOneSecond()).toBe(0);
});

test("it stops at the scope's end without counting a completion", async () => {
  const { storage } = await startAutoScroll(109);
  await advanceSeconds(10);
  expect(screen.getByRole('button', { name: START_LABEL })).toBeOnTheScreen();
  expect(screen.getByTestId('completion-accept')).toBeOnTheScreen();
  expect(storage.readRecord('scope:kahf').completions).toBe(0);
});

test('the speed is remembered after a restart', async () => {
  const services = await launchReader('/quran/kahf');
  await pressButton('زيادة السرعة');
  await relaunchApp(services, '/quran/kahf');
  expect(screen.getByText('السرعة 5')).toBeOnTheScreen();
});

test('the time left in the surah follows the speed', async () => {
  await launchReader('/quran/kahf');
  expect(screen.getByText('بقي من السورة: 23 دقيقة')).toBeOnTheScreen();
  await pressButton('زيادة السرعة');
  expect(screen.getByText('بقي من السورة: 19 دقيقة')).toBeOnTheScreen();
});
