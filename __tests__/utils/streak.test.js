import * as fc from 'fast-check';
import { addDays } from '../../utils/dates';
import { countStreakDay, findNewBadgeIds, getDisplayedStreak } from '../../utils/streak';

const STREAK = { current: 4, best: 9, lastCountedDate: '2027-01-06' };

test.each([
  ['the next day extends it', '2027-01-07', { current: 5, best: 9, lastCountedDate: '2027-01-07' }],
  ['the same day changes nothing', '2027-01-06', STREAK],
  ['an earlier day changes nothing', '2027-01-05', STREAK],
  ['a gap restarts it', '2027-01-08', { current: 1, best: 9, lastCountedDate: '2027-01-08' }],
])('counting a streak: %s', (description, date, expectedStreak) => {
  expect(countStreakDay(STREAK, date)).toEqual(expectedStreak);
});

test.each([
  ['2027-01-05', 4],
  ['2027-01-07', 4],
  ['2027-01-08', 0],
])('on %s the streak is displayed as %i', (today, expectedCount) => {
  expect(getDisplayedStreak(STREAK, today)).toBe(expectedCount);
});

test('current is the last run of consecutive days and best is the longest', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[x ]{0,60}x$/), (calendar) => {
      const dates = [...calendar].flatMap((mark, index) =>
        mark === 'x' ? addDays('2027-02-20', index) : [],
      );
      const runLengths = calendar.split(' ').map((run) => run.length);
      const streak = dates.reduce(countStreakDay, { current: 0, best: 0, lastCountedDate: null });
      expect(streak).toMatchObject({ current: runLengths.at(-1), best: Math.max(...runLengths) });
    }),
  );
});

test.each([
  [6, []],
  [7, ['d7']],
  [100, ['d7', 'd30', 'd100']],
])('with the first badge earned, %i days add %j', (dayCount, expectedIds) => {
  expect(findNewBadgeIds([{ id: 'd3' }], dayCount)).toEqual(expectedIds);
});
