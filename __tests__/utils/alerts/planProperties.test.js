import * as fc from 'fast-check';
import { OBLIGATORY_PRAYERS } from '../../../constants/prayerMethods';
import { parseRecord } from '../../../redux/records';
import { planNotifications } from '../../../utils/alerts/plan';
import { DAY_MS, MINUTES_PER_DAY, toTime } from '../../../utils/dates';
import { createPrayerConfig } from '../../../utils/prayer/config';
import { findPrayerPeriod } from '../../../utils/prayer/timeline';

/** Each location with the dates of its clock changes, of Ramadan's ends, or of extreme daylight. */
const SCENARIOS = [
  [{ lat: 21.42, lon: 39.83, tz: 'Asia/Riyadh' }, ['2027-02-08', '2027-03-09']],
  [{ lat: 30.04, lon: 31.24, tz: 'Africa/Cairo' }, ['2027-04-30', '2027-10-29']],
  [{ lat: 33.57, lon: -7.59, tz: 'Africa/Casablanca' }, ['2026-02-15', '2026-03-22']],
  [{ lat: 43.65, lon: -79.38, tz: 'America/Toronto' }, ['2027-03-14', '2027-11-07']],
  [{ lat: 50.85, lon: 4.35, tz: 'Europe/Brussels' }, ['2027-03-28', '2027-05-21']],
  [{ lat: 69.65, lon: 18.96, tz: 'Europe/Oslo' }, ['2027-03-28', '2027-06-21', '2027-12-21']],
  [{ lat: -13.83, lon: -171.76, tz: 'Pacific/Apia' }, ['2027-02-08']],
].flatMap(([location, dates]) => {
  const config = createPrayerConfig(location, parseRecord('settings'));
  return dates.map((date) => ({ config, baseTimestamp: Date.parse(date) }));
});

const createFlagsArbitrary = (keys) => fc.record(Object.fromEntries(keys.map((key) => [key, fc.boolean()])));
const reminderArbitrary = fc.record({ on: fc.boolean(), time: fc.nat(MINUTES_PER_DAY - 1).map(toTime) });

const caseArbitrary = fc
  .record({
    scenario: fc.constantFrom(...SCENARIOS),
    offsetMs: fc.integer({ min: -5 * DAY_MS, max: 2 * DAY_MS }),
    isAtPrayer: fc.boolean(),
    settings: fc.record({ morningReminder: reminderArbitrary, eveningReminder: reminderArbitrary }),
    alerts: fc.record({
      prayers: createFlagsArbitrary(OBLIGATORY_PRAYERS),
      leadMinutes: fc.nat(60),
      followsPrayer: createFlagsArbitrary(['morning', 'evening']),
      bedtime: reminderArbitrary,
      kahf: reminderArbitrary,
      reading: reminderArbitrary,
    }),
  })
  .map(({ scenario: { config, baseTimestamp }, offsetMs, isAtPrayer, settings, alerts }) => {
    const timestamp = baseTimestamp + offsetMs;
    const now = isAtPrayer ? findPrayerPeriod(config, timestamp).next.timestamp : timestamp;
    return { inputs: { settings, alerts, config }, now };
  });

const listDatedAlerts = (plan) => plan.alerts.filter((alert) => 'timestamp' in alert);

function assertForEveryPlan(checkPlan) {
  const property = fc.property(caseArbitrary, ({ inputs, now }) => {
    checkPlan(planNotifications(inputs, now), inputs, now);
  });
  fc.assert(property, { numRuns: 300 });
}

test('no id occurs twice', () => {
  assertForEveryPlan(({ alerts }) => expect(new Set(alerts.map(({ id }) => id)).size).toBe(alerts.length));
});

test('no two alerts of one kind share a time', () => {
  assertForEveryPlan(({ alerts }) =>
    expect(new Set(alerts.map(({ kind, timestamp }) => `${kind} ${timestamp}`)).size).toBe(alerts.length),
  );
});

test('no alert is in the past', () => {
  assertForEveryPlan((plan, inputs, now) =>
    expect(listDatedAlerts(plan).filter(({ timestamp }) => !(timestamp > now))).toEqual([]),
  );
});

test('there are at most 64 entries, daily reminders included', () => {
  assertForEveryPlan(({ reminders, alerts }) =>
    expect(reminders.length + alerts.length).toBeLessThanOrEqual(64),
  );
});

test('a plan that can run out ends with the renewal, after every other alert', () => {
  assertForEveryPlan((plan) => {
    const timestamps = listDatedAlerts(plan).map(({ timestamp }) => timestamp);
    fc.pre(timestamps.length > 0);
    expect(plan.alerts.at(-1).kind).toBe('renewal');
    expect(timestamps.at(-1)).toBeGreaterThan(Math.max(...timestamps.slice(0, -1)));
  });
});

test('a plan never stops between a lead alert and the next alert', () => {
  assertForEveryPlan(({ alerts }) => expect(alerts.at(-2)?.kind).not.toBe('lead'));
});

test.each(['morning', 'evening'])('the %s set has one schedule when on and none when off', (kind) => {
  assertForEveryPlan(({ reminders, alerts }, { settings }) => {
    const schedules = [reminders, alerts].filter((entries) => entries.some((entry) => entry.kind === kind));
    expect(schedules).toHaveLength(settings[`${kind}Reminder`].on ? 1 : 0);
  });
});

test('up to the last prayer alert, every chosen prayer has one at the time that the countdown uses', () => {
  assertForEveryPlan((plan, { alerts, config }, now) => {
    fc.pre(Object.values(alerts.prayers).includes(true));
    const timestamps = plan.alerts.filter(({ kind }) => kind === 'prayer').map(({ timestamp }) => timestamp);

    const expectedTimestamps = [];
    let { next } = findPrayerPeriod(config, now);
    while (next.timestamp <= timestamps.at(-1)) {
      if (alerts.prayers[next.name]) expectedTimestamps.push(next.timestamp);
      next = findPrayerPeriod(config, next.timestamp).next;
    }
    expect(timestamps).not.toEqual([]);
    expect(timestamps).toEqual(expectedTimestamps);
  });
});

test('an alert keeps its id and time in the plan of the next day', () => {
  assertForEveryPlan((plan, inputs, now) => {
    const remainingAlerts = listDatedAlerts(plan).filter(
      ({ kind, timestamp }) => kind !== 'renewal' && timestamp > now + DAY_MS,
    );
    const laterAlerts = listDatedAlerts(planNotifications(inputs, now + DAY_MS));
    expect(laterAlerts.slice(0, remainingAlerts.length)).toEqual(remainingAlerts);
  });
});
