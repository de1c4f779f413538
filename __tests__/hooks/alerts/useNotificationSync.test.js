import { screen } from '@testing-library/react-native';
import { STARTUP_SYNC_DELAY_MS } from '../../../constants/alerts';
import { createReturningUser } from '../../../dev/seeds';
import { serializeBackup } from '../../../redux/backup/backupFile';
import { DAY_MS, MINUTE_MS } from '../../../utils/dates';
import {
  advanceTimers,
  launchApp,
  pressButton,
  pressTestId,
  relaunchApp,
  runAndFlush,
} from '../../support/renderApp';
import { TODAY } from '../../support/testServices';
import {
  ALL_PRAYERS,
  createNotificationServices,
  cycleForeground,
  DEFAULT_REMINDERS,
  launchAndSync,
  listReminders,
  pressSwitch,
} from './notificationHarness';

const DHUHR_TIMESTAMP = Date.parse(`${TODAY}T12:01:00+02:00`);
const DHUHR_RECORDS = { alerts: { prayers: { dhuhr: true } } };
const FAILURE_MESSAGE = 'تعذّر ضبط التذكيرات والتنبيهات، وقد لا يصلك بعضها.';

const listAlertIds = ({ alertScheduler }) => alertScheduler.getEntries().map(({ id }) => id);
const listDeliveredKinds = ({ notificationCenter }) =>
  notificationCenter.getState().delivered.map(({ kind }) => kind);

test('the reminders are scheduled after the first screen, not before it', async () => {
  const services = await launchApp({ services: createNotificationServices() });
  expect(screen.getByTestId('home-hijri')).toBeOnTheScreen();
  expect(listReminders(services)).toEqual([]);
  await advanceTimers(STARTUP_SYNC_DELAY_MS);
  expect(listReminders(services)).toEqual(DEFAULT_REMINDERS);
});

test('five quick changes and three relaunches leave one entry per set, at the last time', async () => {
  const services = await launchAndSync({ path: '/settings/reminders' });
  const { schedule } = services.reminderScheduler;
  // The first write is slow, so it would finish last if writes could overlap.
  jest.spyOn(services.reminderScheduler, 'schedule').mockImplementationOnce(async (kind, time) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await schedule(kind, time);
  });

  for (let count = 0; count < 5; count += 1) await pressButton('زيادة الدقيقة: أذكار الصباح');
  await advanceTimers(1000);
  expect(listReminders(services)).toEqual(['evening 17:00', 'morning 05:35']);

  for (let count = 0; count < 3; count += 1) {
    await relaunchApp(services);
    await advanceTimers(STARTUP_SYNC_DELAY_MS);
  }
  expect(listReminders(services)).toEqual(['evening 17:00', 'morning 05:35']);
});

test('a reminder is delivered although its set is done', async () => {
  const services = await launchAndSync({ records: { [`log:${TODAY}`]: { eveningDone: true } } });
  await runAndFlush(() => services.clock.setTime(Date.parse(`${TODAY}T17:00:00+02:00`)));
  expect(listDeliveredKinds(services)).toEqual(['evening']);
});

test('a change writes only the entry that it affects', async () => {
  const { alertScheduler } = await launchAndSync({
    path: '/settings/reminders',
    records: { alerts: { kahf: { on: true } } },
  });
  jest.spyOn(alertScheduler, 'schedule');
  await pressSwitch('أذكار النوم');
  expect(alertScheduler.schedule.mock.calls).toMatchObject([[{ id: 'bedtime' }]]);
});

test('a foreground moves the fixed-time reminders to a new zone', async () => {
  const services = await launchAndSync();
  await runAndFlush(() => services.clock.setTimeZone('Asia/Jakarta'));
  await cycleForeground(services);
  const { dueAt } = services.notificationCenter.getState().pending.find(({ kind }) => kind === 'evening');
  expect(dueAt).toBe(Date.parse(`${TODAY}T17:00:00+07:00`));
});

test('a foreground restores the entries that the system dropped', async () => {
  const services = await launchAndSync({ records: DHUHR_RECORDS });
  await cycleForeground(services, { pending: [] });
  expect(services.notificationCenter.getState().pending).toHaveLength(64);
});

test('an app that stays open renews its alerts when the date changes', async () => {
  const { clock, notificationCenter } = await launchAndSync({
    records: { alerts: { prayers: ALL_PRAYERS } },
  });
  await runAndFlush(() => clock.advanceTime(DAY_MS));
  expect(notificationCenter.getState().pending).toHaveLength(64);
});

test('the pending count stays within 64 while a full plan is replaced', async () => {
  const { notificationCenter } = await launchAndSync({ path: '/settings/alerts', records: DHUHR_RECORDS });
  const pendingCounts = [];
  notificationCenter.subscribe(() => pendingCounts.push(notificationCenter.getState().pending.length));
  await pressSwitch('الفجر');
  expect(Math.max(...pendingCounts)).toBe(64);
});

describe('after a month without opening the app', () => {
  async function closeForMonth() {
    const alerts = { prayers: ALL_PRAYERS, bedtime: { on: true }, kahf: { on: true } };
    const services = await launchAndSync({ records: { alerts } });
    await runAndFlush(() => screen.unmount());
    services.clock.advanceTime(30 * DAY_MS);
    return services;
  }

  test('the fixed-time reminders and alerts are still pending', async () => {
    const services = await closeForMonth();
    expect(listReminders(services)).toEqual(DEFAULT_REMINDERS);
    expect(listAlertIds(services).sort()).toEqual(['bedtime', 'kahf']);
  });

  test('the last dated alert has asked the user to open the app', async () => {
    const { notificationCenter } = await closeForMonth();
    expect(notificationCenter.getState().delivered.at(-1).title).toBe('افتح آصال لتستمر التنبيهات');
  });
});

test.each([
  [10, []],
  [90, [['late']]],
])(
  'for an alert that is still pending %i minutes late, the cancel calls are %j',
  async (lateMinutes, expectedCalls) => {
    const services = await launchAndSync();
    const timestamp = services.clock.now() - lateMinutes * MINUTE_MS;
    jest.spyOn(services.alertScheduler, 'listPending').mockResolvedValue([{ id: 'late', timestamp }]);
    jest.spyOn(services.alertScheduler, 'cancel');
    await cycleForeground(services);
    expect(services.alertScheduler.cancel.mock.calls).toEqual(expectedCalls);
  },
);

test('an alert that becomes due during a sync is delivered once and is not a failure', async () => {
  const services = await launchAndSync({ now: `${TODAY}T12:00:59+02:00`, records: DHUHR_RECORDS });
  jest
    .spyOn(services.reminderScheduler, 'schedule')
    .mockImplementationOnce(async () => services.clock.setTime(DHUHR_TIMESTAMP));
  await cycleForeground(services);
  expect(listDeliveredKinds(services)).toEqual(['prayer']);
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('a scheduling failure is shown on whichever screen is open', async () => {
  await launchAndSync({ system: { isFailing: true } });
  expect(screen.getByTestId('notice')).toHaveTextContent(FAILURE_MESSAGE);
});

test('one failed entry does not stop the others', async () => {
  const services = await launchAndSync({ records: DHUHR_RECORDS });
  jest.spyOn(services.reminderScheduler, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed.'));
  await cycleForeground(services, { pending: [] });
  expect(services.notificationCenter.getState().pending).toHaveLength(63);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Storage is full.'))],
  ['hangs', () => new Promise(() => {})],
])('a change is scheduled while storage %s', async (description, beforeWrite) => {
  const services = await launchAndSync({ path: '/settings/reminders' });
  services.storage.beforeWrite = beforeWrite;
  await pressButton('زيادة الساعة: أذكار المساء');
  expect(listReminders(services)).toEqual(['evening 18:00', 'morning 05:30']);
});

test("a restore replaces the schedule with the backup's", async () => {
  const services = await launchAndSync({ path: '/backup', records: DHUHR_RECORDS });
  const records = createReturningUser({
    settings: { morningReminder: { on: true, time: '06:15' }, eveningReminder: { on: false } },
    alerts: { kahf: { on: true } },
  });
  const { format, ...backupRecords } = records;
  const text = serializeBackup(backupRecords, '2027-01-01T00:00:00.000Z');
  services.files.pickFile.mockResolvedValue({ size: text.length, readText: async () => text });

  await pressTestId('backup-import');
  await pressTestId('backup-confirm');
  expect(listReminders(services)).toEqual(['morning 06:15']);
  expect(listAlertIds(services)).toEqual(['kahf']);
});
