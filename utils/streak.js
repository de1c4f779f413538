import { LOG_FIELD_BY_CATEGORY } from '../constants/adhkarCategories';
import { BADGE_DAYS, BADGE_IDS } from '../constants/badges';
import { addDays, countDaysBetween, getWeekStart, listDates } from './dates';
import { createRange, sumNumbers } from './numbers';

export function isStreakCategory(category) {
  return category === 'morning' || category === 'evening';
}

export function listCompletedCategories(log) {
  return Object.keys(LOG_FIELD_BY_CATEGORY).filter((category) => log[LOG_FIELD_BY_CATEGORY[category]]);
}

export function isCountedDay(log) {
  return listCompletedCategories(log).some(isStreakCategory);
}

/** A `date` on or before `lastCountedDate` (a second set, or a flight west) changes nothing. */
export function countStreakDay(streak, date) {
  const gapDays = streak.lastCountedDate ? countDaysBetween(streak.lastCountedDate, date) : Infinity;
  if (gapDays <= 0) return streak;

  const current = gapDays === 1 ? streak.current + 1 : 1;
  return { current, best: Math.max(streak.best, streak.current, current), lastCountedDate: date };
}

export function getDisplayedStreak({ current, lastCountedDate }, today) {
  return lastCountedDate && countDaysBetween(lastCountedDate, today) <= 1 ? current : 0;
}

/** Returns the ids of the unearned badges that a streak of `dayCount` days earns. */
export function findNewBadgeIds(earnedBadges, dayCount) {
  return BADGE_IDS.filter(
    (id) => dayCount >= BADGE_DAYS[id] && !earnedBadges.some((badge) => badge.id === id),
  );
}

/** Returns `{ startDate, sets, verses, beads }` for the last `weekCount` weeks, oldest first. */
export function summarizeWeeks(logsByDate, today, weekCount) {
  return createRange(weekCount).map((index) => {
    const startDate = addDays(getWeekStart(today), (index + 1 - weekCount) * 7);
    const logs = listDates(startDate, 7).flatMap((date) => logsByDate[date] ?? []);
    return {
      startDate,
      sets: logs.flatMap(listCompletedCategories).length,
      verses: sumNumbers(logs.map((log) => log.quranVerses)),
      beads: sumNumbers(logs.map((log) => log.beads)),
    };
  });
}
