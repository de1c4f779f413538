import { screen } from '@testing-library/react-native';
import { addDays } from '../../../utils/dates';
import { advanceTimers, relaunchApp, runAndFlush } from '../../support/renderApp';
import { TODAY } from '../../support/testServices';
import { launchReader, scrollBy, scrollToVerse, settleReader } from './nativeReader';

const readVerseCount = ({ storage }, date = TODAY) => storage.readRecord(`log:${date}`)?.quranVerses ?? 0;

async function readKahfTo(ayah) {
  await scrollToVerse(18, ayah);
  await advanceTimers(1000);
}

test('a verse counts once a day across restarts, scopes and look-ups', async () => {
  const services = await launchReader('/quran/kahf');
  await readKahfTo(10);
  expect(readVerseCount(services)).toBe(9);

  await relaunchApp(services, '/quran/18/5');
  await settleReader();
  await readKahfTo(14);
  await relaunchApp(services);
  expect(screen.getByText('آيات اليوم: 13')).toBeOnTheScreen();
});

test('the same verses count again after midnight', async () => {
  const tomorrow = addDays(TODAY, 1);
  const services = await launchReader('/quran/kahf');
  await readKahfTo(10);
  await runAndFlush(() => services.clock.setTime(Date.parse(`${tomorrow}T00:01:00+02:00`)));
  await scrollToVerse(18, 7);
  await readKahfTo(10);
  expect([readVerseCount(services), readVerseCount(services, tomorrow)]).toEqual([9, 3]);
});

test('scrolling back passes no verse', async () => {
  const services = await launchReader('/quran/kahf', { 'scope:kahf': { surah: 18, ayah: 14 } });
  await readKahfTo(7);
  expect(services.storage.readRecord('scope:kahf').ayah).toBe(7);
  expect(readVerseCount(services)).toBe(0);
});

test('a jump passes no verse', async () => {
  const services = await launchReader('/quran/kahf');
  await scrollBy(8000);
  await advanceTimers(1000);
  expect(services.storage.readRecord('scope:kahf').ayah).toBeGreaterThan(30);
  expect(readVerseCount(services)).toBe(0);
});
