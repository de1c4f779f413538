import { CAIRO_LOCATION } from '../../../dev/seeds';
import { parseRecord } from '../../../redux/records';
import { planNotifications } from '../../../utils/alerts/plan';
import { getZonedTime, MINUTE_MS } from '../../../utils/dates';
import { createPrayerConfig } from '../../../utils/prayer/config';
import { getPrayerDay } from '../../../utils/prayer/prayerDay';
import { getZone } from '../../../utils/timeZones';

const ALGIERS = { lat: 36.75, lon: 3.06, tz: 'Africa/Algiers' };
const BRUSSELS = { lat: 50.85, lon: 4.35, tz: 'Europe/Brussels' };
const MAKKAH = { lat: 21.42, lon: 39.83, tz: 'Asia/Riyadh' };
const TORONTO = { lat: 43.65, lon: -79.38, tz: 'America/Toronto' };
const DEFAULT_REMINDERS = [
  { kind: 'morning', time: '05:30' },
  { kind: 'evening', time: '17:00' },
];

function createPlan({ location = CAIRO_LOCATION, now = '2027-01-07T08:00:00+02:00', ...records } = {}) {
  const settings = parseRecord('settings', records.settings);
  const config = location && createPrayerConfig(location, settings);
  const inputs = { settings, alerts: parseRecord('alerts', records.alerts), config };
  return { config, ...planNotifications(inputs, Date.parse(now)) };
}

const getTimestamp = (alerts, id) => alerts.find((alert) => alert.id === id).timestamp;

test('the defaults plan the two daily reminders and no alerts', () => {
  expect(createPlan()).toMatchObject({ reminders: DEFAULT_REMINDERS, alerts: [] });
});

test('only the chosen prayers get alerts', () => {
  const { alerts } = createPlan({ alerts: { prayers: { fajr: true, maghrib: true } } });
  expect(alerts.slice(0, 3).map(({ id }) => id)).toEqual([
    'prayer:maghrib:2027-01-07',
    'prayer:fajr:2027-01-08',
    'prayer:maghrib:2027-01-08',
  ]);
});

test('a lead alert comes in addition to the alert at the prayer', () => {
  const { alerts, config } = createPlan({ alerts: { prayers: { dhuhr: true }, leadMinutes: 15 } });
  const { dhuhr } = getPrayerDay(config, '2027-01-07').times;
  expect(alerts.slice(0, 2)).toMatchObject([
    { kind: 'lead', timestamp: dhuhr - 15 * MINUTE_MS },
    { kind: 'prayer', timestamp: dhuhr },
  ]);
});

test('in an Algiers winter, following Fajr replaces the 05:30 reminder with one after Fajr', () => {
  const { reminders, alerts, config } = createPlan({
    location: ALGIERS,
    alerts: { followsPrayer: { morning: true } },
  });
  expect(reminders).toEqual([{ kind: 'evening', time: '17:00' }]);
  expect(getTimestamp(alerts, 'morning:fajr:2027-01-08')).toBe(
    getPrayerDay(config, '2027-01-08').times.fajr + 30 * MINUTE_MS,
  );
});

test('the evening reminder follows Asr', () => {
  const { alerts, config } = createPlan({ alerts: { followsPrayer: { evening: true } } });
  const timestamp = getPrayerDay(config, '2027-01-07').times.asr + 30 * MINUTE_MS;
  expect(alerts[0]).toMatchObject({ kind: 'evening', timestamp });
});

test('without a location, a reminder that follows a prayer keeps its fixed time', () => {
  const alerts = { followsPrayer: { morning: true, evening: true }, prayers: { fajr: true } };
  expect(createPlan({ location: null, alerts })).toMatchObject({ reminders: DEFAULT_REMINDERS, alerts: [] });
});

test('fixed-time alerts repeat, so they need no renewal', () => {
  const { alerts } = createPlan({
    alerts: { bedtime: { on: true }, kahf: { on: true }, reading: { on: true } },
  });
  expect(alerts).toEqual([
    { id: 'bedtime', kind: 'bedtime', time: '22:00' },
    { id: 'kahf', kind: 'kahf', time: '09:00', weekday: 5 },
    { id: 'reading', kind: 'reading', time: '20:00' },
  ]);
});

test("yesterday's Isha is planned while it is still ahead after midnight", () => {
  const { alerts } = createPlan({
    location: BRUSSELS,
    now: '2027-05-21T00:10:00+02:00',
    alerts: { prayers: { isha: true } },
  });
  expect(alerts[0].id).toBe('prayer:isha:2027-05-20');
});

test('an alert planned before a clock change fires at the prayer time after it', () => {
  const { alerts } = createPlan({
    location: TORONTO,
    now: '2027-03-10T12:00:00-05:00',
    alerts: { prayers: { fajr: true } },
  });
  expect(getZonedTime(getTimestamp(alerts, 'prayer:fajr:2027-03-14'), getZone(TORONTO.tz))).toBe('06:13');
});

test("Umm al-Qura's Isha alert moves from 90 to 120 minutes after Maghrib on 1 Ramadan", () => {
  const { alerts } = createPlan({
    location: MAKKAH,
    now: '2027-02-05T12:00:00+03:00',
    alerts: { prayers: { maghrib: true, isha: true } },
  });
  const getIntervalMinutes = (date) =>
    (getTimestamp(alerts, `prayer:isha:${date}`) - getTimestamp(alerts, `prayer:maghrib:${date}`)) /
    MINUTE_MS;
  expect(['2027-02-07', '2027-02-08'].map(getIntervalMinutes)).toEqual([90, 120]);
});
