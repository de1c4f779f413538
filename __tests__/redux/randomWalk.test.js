import * as fc from 'fast-check';
import { DAILY_CATEGORIES, LOG_FIELD_BY_CATEGORY } from '../../constants/adhkarCategories';
import { BADGE_DAYS, BADGE_IDS } from '../../constants/badges';
import { createHistory } from '../../dev/seeds';
import { selectSetSummary } from '../../redux/adhkar/adhkarSelectors';
import { syncClock } from '../../redux/clockSync';
import { selectCurrentPhrase } from '../../redux/counter/counterSlice';
import { openStore } from '../../redux/store';
import { addDays, listDates, MINUTE_MS } from '../../utils/dates';
import { isCountedDay, listCompletedCategories } from '../../utils/streak';
import { createTestServices, flushPromises, TODAY } from '../support/testServices';
import { runUserAction, userActionArbitrary } from '../support/userActions';

const stepArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.record({ action: userActionArbitrary }) },
  { weight: 2, arbitrary: fc.record({ minutes: fc.constantFrom(1, 10, 29, 240, 1430) }) },
  {
    weight: 1,
    arbitrary: fc.record({ timeZone: fc.constantFrom('Pacific/Honolulu', 'Africa/Cairo', 'Pacific/Apia') }),
  },
  { weight: 1, arbitrary: fc.constant({ isRestart: true }) },
);

/** Calls `checkStep({ step, previousState, state, storage })` after each step of many seeded random walks. */
function checkRandomWalks(checkStep) {
  async function runWalk(steps) {
    const services = createTestServices({ records: createHistory(TODAY, 2), now: `${TODAY}T23:45:00+02:00` });
    let store = await openStore(services);
    for (const step of steps) {
      const previousState = store.getState();
      if (step.action) runUserAction(store, step.action);
      if (step.minutes) services.clock.advanceTime(step.minutes * MINUTE_MS);
      if (step.timeZone) services.clock.setTimeZone(step.timeZone);
      if (step.isRestart) store = await openStore(services);
      await store.dispatch(syncClock());
      await flushPromises();
      checkStep({ step, previousState, state: store.getState(), storage: services.storage });
    }
  }
  return fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 150, size: 'max' }), runWalk), {
    numRuns: 25,
  });
}

test('a restart loses nothing', () =>
  checkRandomWalks(({ step, previousState, state }) => {
    if (!step.isRestart) return;
    const { session, log, ...records } = previousState;
    expect(state).toMatchObject({ ...records, log: { [session.today]: log[session.today] } });
  }));

test('every day of the streak is logged', () =>
  checkRandomWalks(({ state: { streak }, storage }) => {
    const dates = listDates(addDays(streak.lastCountedDate, 1 - streak.current), streak.current);
    expect(dates.filter((date) => isCountedDay(storage.readRecord(`log:${date}`)))).toEqual(dates);
  }));

test('the best streak is the largest current streak so far', () =>
  checkRandomWalks(({ previousState, state }) => {
    expect(state.streak.best).toBe(Math.max(previousState.streak.best, state.streak.current));
  }));

test('the badges are exactly those that the best streak has earned', () =>
  checkRandomWalks(({ state }) => {
    expect(state.badges.map(({ id }) => id)).toEqual(
      BADGE_IDS.filter((id) => BADGE_DAYS[id] <= state.streak.best),
    );
  }));

test('a logged set is never taken back', () =>
  checkRandomWalks(({ previousState, storage }) => {
    for (const log of Object.values(previousState.log)) {
      const storedCategories = listCompletedCategories(storage.readRecord(`log:${log.date}`) ?? {});
      expect(storedCategories).toEqual(expect.arrayContaining(listCompletedCategories(log)));
    }
  }));

test('a complete daily set is logged on the day that it began', () =>
  checkRandomWalks(({ state }) => {
    for (const category of DAILY_CATEGORIES.filter((name) => selectSetSummary(state, name).isComplete)) {
      expect(state.log[state.progress[category].date][LOG_FIELD_BY_CATEGORY[category]]).toBe(true);
    }
  }));

test("the counter's count stays below its target", () =>
  checkRandomWalks(({ state }) => {
    expect(state.counter.count).toBeLessThan(selectCurrentPhrase(state).target);
  }));
