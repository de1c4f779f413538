import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createHistory, createNearlyDoneSet } from '../../../dev/seeds';
import * as dhikrState from '../../../hooks/adhkar/useDhikrState';
import { addDays, MINUTE_MS } from '../../../utils/dates';
import {
  advanceTimers,
  launchApp,
  pressButton,
  pressElement,
  pressTestId,
  relaunchApp,
  runAndFlush,
} from '../../support/renderApp';
import { TODAY } from '../../support/testServices';

const THREEFOLD_ID = 'morning-al-ikhlas';
const NEXT_ID = 'morning-al-falaq';
const TOUCH = { pageX: 80, pageY: 400 };

const getCard = (id) => within(screen.getByTestId(`dhikr-card-${id}`));
const pressCardButton = (id, name) => pressElement(getCard(id).getByRole('button', { name }));
const expectRemaining = (id, count) =>
  expect(screen.getByTestId(`dhikr-tap-${id}`)).toHaveTextContent(String(count));
const advanceMinutes = ({ clock }, minutes) => runAndFlush(() => clock.advanceTime(minutes * MINUTE_MS));

async function launchSet(category, options) {
  const services = await launchApp({ path: `/adhkar/${category}`, ...options });
  // Cards mount in batches, one batch per timer.
  for (let batch = 0; batch < 10; batch += 1) await advanceTimers(50);
  return services;
}

/** Opens `category` at `time` with one tap left, on its first card. */
function launchNearlyDone(category, { time = '08:00', records } = {}) {
  const now = `${TODAY}T${time}:00+02:00`;
  return launchSet(category, { now, records: { ...createNearlyDoneSet(category, now), ...records } });
}
const pressFirstCard = () => pressElement(screen.getAllByTestId(/^dhikr-tap-/)[0]);

describe('counting', () => {
  test('a tap anywhere on a card takes one off and survives a restart', async () => {
    const services = await launchSet('morning');
    await pressTestId(`dhikr-card-${THREEFOLD_ID}`);
    await relaunchApp(services, '/adhkar/morning');
    expectRemaining(THREEFOLD_ID, 2);
  });

  test('undo takes back one tap', async () => {
    await launchSet('morning');
    await pressTestId(`dhikr-tap-${THREEFOLD_ID}`);
    await pressCardButton(THREEFOLD_ID, 'تراجع');
    expectRemaining(THREEFOLD_ID, 3);
  });

  test('undo takes back the whole of the finish button', async () => {
    await launchSet('morning');
    await pressTestId(`dhikr-tap-${THREEFOLD_ID}`);
    await pressCardButton(THREEFOLD_ID, 'أتممتُه');
    expect(screen.getByTestId('adhkar-progress')).toHaveTextContent(/^1 من/);
    await pressCardButton(THREEFOLD_ID, 'تراجع');
    expectRemaining(THREEFOLD_ID, 2);
  });

  test.each([
    ['at once at the same point is ignored', 0, TOUCH, 3],
    ['at once at another point counts', 0, { pageX: 80, pageY: 600 }, 2],
    ['after a pause counts', 600, TOUCH, 2],
  ])(
    "after a card's last tap, a tap on the next card %s",
    async (description, delayMs, touch, expectedCount) => {
      await launchSet('morning');
      for (let tap = 0; tap < 3; tap += 1) await pressTestId(`dhikr-tap-${THREEFOLD_ID}`, TOUCH);
      await advanceTimers(delayMs);
      await pressTestId(`dhikr-card-${NEXT_ID}`, touch);
      expectRemaining(NEXT_ID, expectedCount);
    },
  );

  test('a tap re-renders only its own card', async () => {
    await launchSet('morning');
    const cardHook = jest.spyOn(dhikrState, 'useDhikrState');
    for (let tap = 0; tap < 3; tap += 1) await pressTestId(`dhikr-tap-${THREEFOLD_ID}`);
    expect(cardHook.mock.calls.map(([, entry]) => entry.id)).toEqual(Array(3).fill(THREEFOLD_ID));
  });

  test('a screen reader hears the remaining count', async () => {
    await launchSet('morning');
    await pressCardButton(THREEFOLD_ID, 'عُدّ مرة، بقي 3 من 3');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('بقي 2');
  });

  test('unfolding the hadith shows its grade and counts nothing', async () => {
    await launchSet('morning');
    await pressCardButton(THREEFOLD_ID, 'نص الحديث');
    expect(getCard(THREEFOLD_ID).getByText('سنن أبي داود 5082، حسن عند الألباني')).toBeOnTheScreen();
    expectRemaining(THREEFOLD_ID, 3);
  });

  test('the screen stays awake until the reader is left', async () => {
    const { wakeLock } = await launchSet('morning');
    const releaseLock = wakeLock.acquire.mock.results[0].value;
    expect(releaseLock).not.toHaveBeenCalled();
    await pressButton('رجوع');
    expect(releaseLock).toHaveBeenCalledTimes(1);
  });
});

describe('finishing a set', () => {
  test('the seventh day celebrates its badge', async () => {
    await launchNearlyDone('morning', { records: createHistory(TODAY, 6) });
    await pressFirstCard();
    expect(screen.getByTestId('adhkar-complete')).toHaveTextContent(/المداومة: 7 أيام.*نلت وسام 7 أيام/);
  });

  test('bedtime is logged and leaves the streak alone', async () => {
    const { storage } = await launchNearlyDone('bedtime', { records: createHistory(TODAY, 4) });
    await pressFirstCard();
    expect(storage.readRecord(`log:${TODAY}`).bedtimeDone).toBe(true);
    expect(storage.readRecord('streak').current).toBe(4);
  });

  test('a reset clears the counts and keeps the logged day', async () => {
    const { storage } = await launchNearlyDone('morning');
    await pressFirstCard();
    await pressButton('إعادة العدّ');
    await pressTestId('dialog-confirm');
    expect(screen.getByTestId('adhkar-progress')).toHaveTextContent(/^0 من/);
    expect(storage.readRecord(`log:${TODAY}`).morningDone).toBe(true);
  });
});

describe('at midnight', () => {
  test('a set being read finishes on the day that it began', async () => {
    const services = await launchNearlyDone('evening', { time: '23:55' });
    await advanceMinutes(services, 10);
    await pressFirstCard();
    expect(services.storage.readRecord(`log:${TODAY}`).eveningDone).toBe(true);
    expect(services.storage.readRecord(`log:${addDays(TODAY, 1)}`)).toBeNull();
  });

  test('a set left for 30 minutes starts afresh', async () => {
    await advanceMinutes(await launchNearlyDone('evening', { time: '23:55' }), 30);
    expect(screen.getByTestId('adhkar-progress')).toHaveTextContent(/^0 من/);
  });

  test('a set finished just before starts afresh', async () => {
    const services = await launchNearlyDone('evening', { time: '23:55' });
    await pressFirstCard();
    await advanceMinutes(services, 6);
    expect(screen.getByTestId('adhkar-progress')).toHaveTextContent(/^0 من/);
  });
});

describe('the after-prayer set', () => {
  const listPrayerLabels = () =>
    screen.queryAllByText(/^بعد الفجر( والمغرب)?$/).map((label) => label.props.children);

  test.each([
    ['06:00', ['بعد الفجر والمغرب', 'بعد الفجر']],
    ['13:00', []],
    ['17:30', ['بعد الفجر والمغرب']],
  ])('at %s in Cairo shows the items %j', async (time, expectedLabels) => {
    await launchSet('after_prayer', { now: `${TODAY}T${time}:00+02:00` });
    expect(listPrayerLabels()).toEqual(expectedLabels);
  });

  test('shows every item, labelled, with no location', async () => {
    await launchSet('after_prayer', { now: `${TODAY}T13:00:00+02:00`, records: { location: null } });
    expect(listPrayerLabels()).toEqual(['بعد الفجر والمغرب', 'بعد الفجر']);
  });

  test('starts afresh at the next prayer', async () => {
    await advanceMinutes(await launchNearlyDone('after_prayer', { time: '11:55' }), 10);
    expect(screen.getByTestId('adhkar-progress')).toHaveTextContent(/^0 من/);
  });
});

test('the setting for weak items leaves them out of a set', async () => {
  await launchSet('morning', { records: { settings: { hideWeakAdhkar: true } } });
  expect(screen.getByTestId('dhikr-card-morning-salat-ala-al-nabi')).toBeOnTheScreen();
  expect(screen.queryByTestId('dhikr-card-morning-hasbiyallah')).toBeNull();
});

test('a long surah of the bedtime set opens in the Quran reader', async () => {
  await launchSet('bedtime');
  await pressElement(screen.getAllByRole('button', { name: 'اقرأها في المصحف' })[0]);
  expect(await screen.findByRole('heading', { name: 'السجدة' })).toBeOnTheScreen();
});
