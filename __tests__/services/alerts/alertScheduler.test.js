import { FRIDAY } from '../../../utils/dates';
import { flushPromises } from '../../support/testServices';
import { loadServices } from './nativeModules';

const TEXT = { title: 'عنوان', body: 'نص' };
const PRAYER_ALERT = {
  ...TEXT,
  id: 'prayer:asr:2027-01-07',
  kind: 'prayer',
  timestamp: Date.parse('2027-01-07T12:52:00Z'),
};
const KAHF_ALERT = { ...TEXT, id: 'kahf', kind: 'kahf', time: '09:00', weekday: FRIDAY };

describe.each(['ios', 'android'])('on %s', (platform) => {
  async function scheduleAlerts(...alerts) {
    const services = loadServices(platform);
    await Promise.all(alerts.map((alert) => services.alertScheduler.schedule(alert)));
    return services;
  }

  test('a prayer alert is a time-sensitive date trigger on the prayer channel', async () => {
    const { listRequests } = await scheduleAlerts(PRAYER_ALERT);
    expect(listRequests()).toMatchObject([
      {
        content: { ...TEXT, interruptionLevel: 'timeSensitive' },
        trigger: { type: 'date', timestamp: PRAYER_ALERT.timestamp, channelId: 'prayers' },
      },
    ]);
  });

  test('the renewal is on the prayer channel', async () => {
    const { listRequests } = await scheduleAlerts({ ...PRAYER_ALERT, id: 'renewal', kind: 'renewal' });
    expect(listRequests()[0].trigger.channelId).toBe('prayers');
  });

  test("Friday is the native calendars' weekday 6", async () => {
    const { listRequests } = await scheduleAlerts(KAHF_ALERT);
    expect(listRequests()[0].trigger).toEqual({
      type: 'weekly',
      weekday: 6,
      hour: 9,
      minute: 0,
      channelId: 'reminders',
    });
  });

  test('the pending list holds the alerts and not the reminders', async () => {
    const { alertScheduler, reminderScheduler } = await scheduleAlerts(PRAYER_ALERT, KAHF_ALERT);
    await reminderScheduler.schedule('morning', '05:30');
    expect(await alertScheduler.listPending()).toEqual([
      { id: PRAYER_ALERT.id, timestamp: PRAYER_ALERT.timestamp },
      { id: 'kahf' },
    ]);
  });

  test('an alert is cancelled by its id', async () => {
    const { alertScheduler } = await scheduleAlerts(PRAYER_ALERT, KAHF_ALERT);
    await alertScheduler.cancel(PRAYER_ALERT.id);
    expect(await alertScheduler.listPending()).toEqual([{ id: 'kahf' }]);
  });

  test("a tap reports the alert's kind", async () => {
    const { alertScheduler, listRequests, storeTap } = await scheduleAlerts(PRAYER_ALERT);
    const handler = jest.fn();
    storeTap(listRequests()[0]);
    alertScheduler.onOpen(handler);
    await flushPromises();
    expect(handler.mock.calls).toEqual([['prayer']]);
  });
});
