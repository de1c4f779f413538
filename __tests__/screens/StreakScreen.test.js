import { screen } from '@testing-library/react-native';
import { createHistory } from '../../dev/seeds';
import { openStore } from '../../redux/store';
import { DAY_MS } from '../../utils/dates';
import { finishSet } from '../support/adhkar';
import { rejectAccess } from '../support/memoryStorage';
import { launchApp, pressButton, pressElement, pressTestId, runAndFlush } from '../support/renderApp';
import { createTestServices, flushPromises, TODAY } from '../support/testServices';

const LOGS = {
  'log:2026-12-31': { eveningDone: true, beads: 5 },
  'log:2027-01-03': { morningDone: true, bedtimeDone: true, quranVerses: 20, beads: 100 },
  'log:2027-01-04': { bedtimeDone: true, quranVerses: 7 },
};

const pressRadio = (name) => pressElement(screen.getByRole('radio', { name }));

test('a broken streak shows 0 beside the best one', async () => {
  await launchApp({ path: '/streak', records: createHistory('2027-01-05', 12) });
  expect(screen.getByTestId('streak-current')).toHaveTextContent('0 يوم');
  expect(screen.getByTestId('streak-best')).toHaveTextContent('12 يومًا');
});

test('the streak lapses on Home when a day passes while the app is open', async () => {
  const { clock } = await launchApp({ records: createHistory(TODAY, 4) });
  await runAndFlush(() => clock.advanceTime(DAY_MS));
  expect(screen.getByTestId('home-streak')).toHaveTextContent('0 يوم');
});

test('the streak grows across a clock change and survives a flight west', async () => {
  const services = createTestServices({ timeZone: 'Europe/London' });
  for (const now of ['2027-03-27T23:30:00Z', '2027-03-28T06:00:00+01:00', '2027-03-29T00:30:00+01:00']) {
    services.clock.setTime(Date.parse(now));
    finishSet(await openStore(services), 'morning');
    await flushPromises();
  }
  services.clock.setTimeZone('America/Los_Angeles');
  finishSet(await openStore(services), 'evening');
  await flushPromises();

  await launchApp({ services });
  expect(screen.getByTestId('home-streak')).toHaveTextContent('3 أيام');
});

test('the calendar marks the days that count', async () => {
  await launchApp({ path: '/streak', records: LOGS });
  expect(screen.getByRole('radio', { name: /يوم محتسب/ })).toHaveTextContent('3');
});

test('the calendar pages back by month', async () => {
  await launchApp({ path: '/streak', records: { 'log:2026-10-09': { morningDone: true } } });
  for (let page = 0; page < 3; page += 1) await pressButton('الشهر السابق');
  expect(screen.getByRole('radio', { name: '9 أكتوبر 2026، يوم محتسب' })).toBeOnTheScreen();
});

test('a calendar day shows what was done', async () => {
  await launchApp({ path: '/streak', records: LOGS });
  await pressRadio(/^3 يناير/);
  expect(screen.getByTestId('day-details')).toHaveTextContent(
    /أذكار الصباح، أذكار النوم، 20 آية، 100 تسبيحة/,
  );
});

test.each([
  ['الأذكار', 1, 3],
  ['الآيات', 0, 27],
  ['التسبيح', 5, 100],
])('the chart totals %s by week', async (metric, lastWeekTotal, thisWeekTotal) => {
  await launchApp({ path: '/streak', records: LOGS });
  await pressRadio(metric);
  expect(screen.getByLabelText(`أسبوع 26 ديسمبر 2026: ${lastWeekTotal}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`أسبوع 2 يناير 2027: ${thisWeekTotal}`)).toBeOnTheScreen();
});

test('a failure to read old logs is shown', async () => {
  const { storage } = await launchApp();
  storage.beforeRead = rejectAccess;
  await pressTestId('home-streak');
  expect(await screen.findByText('تعذّرت قراءة سجل الأيام السابقة.')).toBeOnTheScreen();
});
