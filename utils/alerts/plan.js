import {
  FOLLOW_DELAY_MINUTES,
  MAX_PENDING_NOTIFICATIONS,
  PRAYER_BY_REMINDER_KIND,
  REMINDER_KINDS,
} from '../../constants/alerts';
import { addDays, FRIDAY, listDates, MINUTE_MS } from '../dates';
import { getLocationDate, listPrayerEvents } from '../prayer/timeline';

/** The fixed-time alerts. One without a `weekday` repeats daily. */
const RECURRENCE_BY_ALERT_KIND = { bedtime: {}, kahf: { weekday: FRIDAY }, reading: {} };

export const EMPTY_PLAN = { reminders: [], alerts: [] };

/** Yesterday, today and tomorrow may each be partly past, and the last day may overlap the one after it. */
const EXTRA_DAY_COUNT = 4;

export const getFollowingTimestamp = (prayerTimestamp) => prayerTimestamp + FOLLOW_DELAY_MINUTES * MINUTE_MS;

function listRepeatingAlerts(alerts) {
  return Object.entries(RECURRENCE_BY_ALERT_KIND)
    .filter(([kind]) => alerts[kind].on)
    .map(([kind, recurrence]) => ({ id: kind, kind, time: alerts[kind].time, ...recurrence }));
}

function listEventAlerts(event, { prayers, leadMinutes }, followingKinds) {
  const timestampByKind = {};
  if (prayers[event.name]) {
    timestampByKind.prayer = event.timestamp;
    if (leadMinutes > 0) timestampByKind.lead = event.timestamp - leadMinutes * MINUTE_MS;
  }
  const followingKind = followingKinds.find((kind) => PRAYER_BY_REMINDER_KIND[kind] === event.name);
  if (followingKind) timestampByKind[followingKind] = getFollowingTimestamp(event.timestamp);

  return Object.entries(timestampByKind).map(([kind, timestamp]) => ({
    id: `${kind}:${event.name}:${event.date}`,
    kind,
    timestamp,
    event,
  }));
}

/** Returns at most `slotCount` alerts in time order: the next ones of `listDayAlerts(date)`, then the renewal. */
function listDatedAlerts(listDayAlerts, today, now, slotCount) {
  const countPerDay = listDayAlerts(today).length;
  if (countPerDay === 0) return [];

  // Yesterday's Isha can fall after midnight.
  const upcoming = listDates(addDays(today, -1), Math.ceil(slotCount / countPerDay) + EXTRA_DAY_COUNT)
    .flatMap(listDayAlerts)
    .filter(({ timestamp }) => timestamp > now)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, slotCount - 1);
  // A lead alert at the end would announce a prayer whose own alert is not scheduled.
  while (upcoming.at(-1).kind === 'lead') upcoming.pop();

  return [...upcoming, { id: 'renewal', kind: 'renewal', timestamp: upcoming.at(-1).timestamp + MINUTE_MS }];
}

/**
 * Returns `{ reminders, alerts }`, everything that should be pending at `now`. `config` is null without a location.
 * A reminder is `{ kind, time }`. An alert repeats, as `{ id, kind, time, weekday? }`, or is dated, as
 * `{ id, kind, timestamp, event }`. Dated alerts run out, so the last one asks the user to open the app.
 */
export function planNotifications({ settings, alerts, config }, now) {
  const enabledKinds = REMINDER_KINDS.filter((kind) => settings[`${kind}Reminder`].on);
  const followingKinds = config ? enabledKinds.filter((kind) => alerts.followsPrayer[kind]) : [];
  const reminders = enabledKinds
    .filter((kind) => !followingKinds.includes(kind))
    .map((kind) => ({ kind, time: settings[`${kind}Reminder`].time }));

  const repeatingAlerts = listRepeatingAlerts(alerts);
  if (!config) return { reminders, alerts: repeatingAlerts };

  const listDayAlerts = (date) =>
    listPrayerEvents(config, date).flatMap((event) => listEventAlerts(event, alerts, followingKinds));
  const slotCount = MAX_PENDING_NOTIFICATIONS - reminders.length - repeatingAlerts.length;
  const datedAlerts = listDatedAlerts(listDayAlerts, getLocationDate(config, now), now, slotCount);
  return { reminders, alerts: [...repeatingAlerts, ...datedAlerts] };
}
