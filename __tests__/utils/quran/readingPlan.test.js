import * as fc from 'fast-check';
import { PAGE_COUNT } from '../../../constants/quranMetadata';
import { addDays, listDates } from '../../../utils/dates';
import { createRange } from '../../../utils/numbers';
import {
  advancePlan,
  createPlan,
  getPeriodOfDays,
  getPortion,
  getRamadanPeriod,
  MAX_PLAN_DAY_COUNT,
  relocatePlan,
} from '../../../utils/quran/readingPlan';

const TODAY = '2027-01-08';

const startPlan = (dayCount, nextPage = 1) => createPlan(getPeriodOfDays(TODAY, dayCount), nextPage, TODAY);
const listPages = (firstPage, lastPage) => createRange(lastPage + 1).slice(firstPage);

describe('getPortion', () => {
  test('covers each remaining page once by the end date, whichever days are missed', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: MAX_PLAN_DAY_COUNT }),
        fc.integer({ min: 1, max: PAGE_COUNT }),
        fc.func(fc.boolean()),
        (dayCount, startPage, isMissed) => {
          let plan = startPlan(dayCount, startPage);
          const readingDates = listDates(TODAY, dayCount).filter(
            (date) => date === plan.endDate || !isMissed(date),
          );
          const readPages = readingDates.flatMap((date) => {
            const { firstPage, lastPage } = getPortion(plan, date);
            plan = advancePlan(plan, lastPage + 1, date);
            return listPages(firstPage, lastPage);
          });

          expect(readPages).toEqual(listPages(startPage, PAGE_COUNT));
        },
      ),
    );
  });

  test('keeps the bounds of the portion while it is read', () => {
    const plan = advancePlan(advancePlan(startPlan(30), 5, TODAY), 11, TODAY);
    expect(getPortion(plan, TODAY)).toEqual({
      firstPage: 1,
      lastPage: 21,
      pageCount: 21,
      readPageCount: 10,
      isDone: false,
    });
  });

  test('spreads missed days over the remaining days', () => {
    expect(getPortion(startPlan(30), addDays(TODAY, 10)).pageCount).toBe(31);
  });

  test('shortens later portions after reading ahead', () => {
    const plan = advancePlan(startPlan(30), 315, TODAY);
    expect(getPortion(plan, addDays(TODAY, 1))).toMatchObject({ firstPage: 315, pageCount: 10 });
  });

  test('returns to the original pace after the end date', () => {
    expect(getPortion(startPlan(30), addDays(TODAY, 45)).pageCount).toBe(21);
  });

  test('returns null before the start date', () => {
    expect(getPortion(startPlan(30), addDays(TODAY, -1))).toBeNull();
  });
});

describe('relocatePlan', () => {
  test('counts a later page towards the portion', () => {
    expect(getPortion(relocatePlan(startPlan(30), 22, TODAY), TODAY)).toMatchObject({
      firstPage: 1,
      isDone: true,
    });
  });

  test('restarts the portion at an earlier page', () => {
    expect(getPortion(relocatePlan(startPlan(30, 300), 5, TODAY), TODAY)).toMatchObject({
      firstPage: 5,
      lastPage: 24,
    });
  });
});

describe('getRamadanPeriod', () => {
  test.each([
    ['the next Ramadan', TODAY, 0, '2027-02-08', '2027-03-08'],
    ['the rest of the current Ramadan', '2027-02-20', 0, '2027-02-20', '2027-03-08'],
    ['dates moved by the Hijri offset', TODAY, -1, '2027-02-09', '2027-03-09'],
  ])('returns %s', (_, today, hijriOffsetDays, startDate, endDate) => {
    expect(getRamadanPeriod(today, hijriOffsetDays)).toEqual({ startDate, endDate });
  });

  test('returns null outside the Hijri table', () => {
    expect(getRamadanPeriod('2200-01-01', 0)).toBeNull();
  });
});
