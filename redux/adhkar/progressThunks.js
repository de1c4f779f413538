import { DAILY_CATEGORIES, SET_CATEGORIES } from '../../constants/adhkarCategories';
import {
  createProgress,
  decrementEntry,
  finishEntry,
  getRemainingCount,
  resetEntries,
  undoEntry,
} from '../../utils/adhkar/progress';
import { toIsoString } from '../../utils/dates';
import { countStreakDay, findNewBadgeIds, isStreakCategory } from '../../utils/streak';
import { setCompleted } from '../actions';
import { selectToday } from '../sessionSlice';
import { playHaptic, settingsChanged } from '../settingsSlice';
import { selectBadges } from '../streak/badgesSlice';
import { selectStreak } from '../streak/streakSlice';
import { selectSetSummary } from './adhkarSelectors';
import { progressChanged, progressCleared, selectProgress } from './progressSlice';

function createCompletionAction(state, category, progress) {
  if (!isStreakCategory(category)) {
    return setCompleted({ category, progress, streak: selectStreak(state), newBadges: [] });
  }
  const streak = countStreakDay(selectStreak(state), progress.date);
  const newBadgeIds = findNewBadgeIds(selectBadges(state), streak.current);
  const newBadges = newBadgeIds.map((id) => ({ id, earnedAt: progress.lastTapAt }));
  return setCompleted({ category, progress, streak, newBadges });
}

/** Stores `transform(progress)` for `category`, and logs the day if that completes a daily set. */
const updateProgress =
  (category, transform) =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const today = selectToday(state);
    const counts = transform(selectProgress(state, category) ?? createProgress(today));
    const isComplete =
      SET_CATEGORIES.includes(category) && selectSetSummary(state, category, counts).isComplete;
    const progress = {
      ...counts,
      lastTapAt: toIsoString(clock.now()),
      completedOn: isComplete ? today : null,
    };

    const isLogged = isComplete && DAILY_CATEGORIES.includes(category);
    dispatch(
      isLogged ? createCompletionAction(state, category, progress) : progressChanged({ category, progress }),
    );
  };

/** Returns true if this call finished the entry. */
const reduceRemainingCount = (category, entry, reduceEntry) => (dispatch, getState) => {
  const isFinished = () => getRemainingCount(entry, selectProgress(getState(), category)) === 0;
  if (isFinished()) return false;

  dispatch(updateProgress(category, (progress) => reduceEntry(progress, entry)));
  dispatch(playHaptic(isFinished() ? 'target' : 'tap'));
  return isFinished();
};

export const countDhikr = (category, entry) => reduceRemainingCount(category, entry, decrementEntry);
export const finishDhikr = (category, entry) => reduceRemainingCount(category, entry, finishEntry);
export const undoDhikr = (category, entry) =>
  updateProgress(category, (progress) => undoEntry(progress, entry));

/** All supplication lists share one progress record, so only the listed `entries` reset there. */
export function resetAdhkar(category, entries) {
  if (SET_CATEGORIES.includes(category)) return progressCleared(category);
  return updateProgress(category, (progress) => resetEntries(progress, entries));
}

/** A set finished after midnight stays on screen until its reader closes, and then makes way for today's. */
export const closeReader = (category) => (dispatch, getState) => {
  const progress = selectProgress(getState(), category);
  if (progress?.completedOn && progress.date !== selectToday(getState())) dispatch(progressCleared(category));
};

export const setHideWeakAdhkar = (hideWeakAdhkar) => (dispatch, getState) => {
  dispatch(settingsChanged({ hideWeakAdhkar }));

  // Hiding the only unfinished entries completes a set without a tap.
  for (const category of DAILY_CATEGORIES) {
    const state = getState();
    if (selectSetSummary(state, category).isComplete && !selectProgress(state, category).completedOn) {
      dispatch(updateProgress(category, (progress) => progress));
    }
  }
};
