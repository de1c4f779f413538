// A plan divides the unread pages of the whole-Quran scope among the days up to `endDate`:
//   startDate, endDate  the first and last day of reading
//   nextPage            the first page not yet read to its end
//   dailyPageCount      the pace at creation, which applies again after `endDate`
//   dayStart            { date, page }: `nextPage` as it was when the latest day of reading began
import { PAGE_COUNT } from '../../constants/quranMetadata';
import { addDays, countDaysBetween } from '../dates';
import { getHijriDate, RAMADAN } from '../hijri';
import { clampNumber } from '../numbers';

/** One page a day is the slowest pace. */
export const MAX_PLAN_DAY_COUNT = PAGE_COUNT;

/** Counts the days from `startDate` to `endDate`, including both. */
export function countPlanDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getDailyPageCount(firstPage, period) {
  return Math.ceil((PAGE_COUNT - firstPage + 1) / countPlanDays(period));
}

export function getPeriodOfDays(today, dayCount) {
  return { startDate: today, endDate: addDays(today, dayCount - 1) };
}

/** Returns the rest of the current Ramadan or the whole of the next; null outside the Hijri table. */
export function getRamadanPeriod(today, hijriOffsetDays) {
  const hijriDate = getHijriDate(today, hijriOffsetDays);
  if (!hijriDate) return null;

  const restOfMonth = getPeriodOfDays(today, hijriDate.monthLength - hijriDate.day + 1);
  return hijriDate.month === RAMADAN
    ? restOfMonth
    : getRamadanPeriod(addDays(restOfMonth.endDate, 1), hijriOffsetDays);
}

export function createPlan(period, nextPage, today) {
  return {
    ...period,
    nextPage,
    dailyPageCount: getDailyPageCount(nextPage, period),
    dayStart: { date: today, page: nextPage },
  };
}

function getFirstPage(plan, date) {
  return plan.dayStart.date === date ? plan.dayStart.page : plan.nextPage;
}

/** Records reading in the app. The portion of `today` keeps its bounds. */
export function advancePlan(plan, nextPage, today) {
  return { ...plan, nextPage, dayStart: { date: today, page: getFirstPage(plan, today) } };
}

/** Records a page chosen by the user. A page before the portion of `today` restarts the portion there. */
export function relocatePlan(plan, nextPage, today) {
  return {
    ...plan,
    nextPage,
    dayStart: { date: today, page: Math.min(nextPage, getFirstPage(plan, today)) },
  };
}

/** Returns { firstPage, lastPage, pageCount, readPageCount, isDone }, or null before the plan starts. */
export function getPortion(plan, date) {
  if (date < plan.startDate) return null;

  const firstPage = getFirstPage(plan, date);
  const pageCount =
    date > plan.endDate
      ? Math.min(plan.dailyPageCount, PAGE_COUNT - firstPage + 1)
      : getDailyPageCount(firstPage, { startDate: date, endDate: plan.endDate });
  const readPageCount = clampNumber(plan.nextPage - firstPage, 0, pageCount);
  return {
    firstPage,
    lastPage: firstPage + pageCount - 1,
    pageCount,
    readPageCount,
    isDone: readPageCount === pageCount,
  };
}
