import { SET_SUMMARIES } from '../constants/adhkarContent';
import { BADGE_DAYS, BADGE_IDS } from '../constants/badges';
import { addDays, listDates } from '../utils/dates';
import { CAIRO_POSITION } from './standIns/locationProvider';

// A seed is `{ [record name]: value }`.

export const CAIRO_LOCATION = { ...CAIRO_POSITION, name: 'القاهرة', source: 'manual', tz: 'Africa/Cairo' };

/** A user in Cairo who has finished onboarding, with `records` laid over that. */
export function createReturningUser({ settings, ...records } = {}) {
  return { format: 1, settings: { onboarded: true, ...settings }, location: CAIRO_LOCATION, ...records };
}

/** The streak, badges and logs of `dayCount` consecutive days that end on the day before `today`. */
export function createHistory(today, dayCount) {
  const dates = listDates(addDays(today, -dayCount), dayCount);
  const logs = dates.map((date, index) => ({
    date,
    morningDone: true,
    eveningDone: index % 3 > 0,
    bedtimeDone: index % 2 > 0,
    quranVerses: (index * 37) % 120,
    beads: (index % 4) * 100,
  }));
  const earnedIds = BADGE_IDS.filter((id) => BADGE_DAYS[id] <= dayCount);

  return {
    streak: { current: dayCount, best: dayCount, lastCountedDate: dates.at(-1) },
    badges: earnedIds.map((id) => ({ id, earnedAt: `${dates[BADGE_DAYS[id] - 1]}T08:00:00.000Z` })),
    ...Object.fromEntries(logs.map((log) => [`log:${log.date}`, log])),
  };
}

/** The progress of a set with one tap left, on its first card. `lastTapAt` is an ISO time in the phone's zone. */
export function createNearlyDoneSet(category, lastTapAt) {
  const counts = SET_SUMMARIES[category].map(({ id }, index) => [id, index === 0 ? 1 : 0]);
  return {
    [`progress:${category}`]: {
      date: lastTapAt.slice(0, 10),
      remaining: Object.fromEntries(counts),
      lastTapAt,
    },
  };
}

/** Returns the `[key, text]` pairs under which `records` are stored. */
export function toStorageEntries(records) {
  return Object.entries(records).map(([name, value]) => [`aasal:${name}`, JSON.stringify(value)]);
}
